/** What a spreadsheet would run as a formula, or turn into a number or a date. */
const NOT_TEXT = /^'*([=+\-@]|\d[\d .,:/%eE+-]*$)/;

/** A leading apostrophe keeps a note text. One that already has some gets one more. */
export function writeNoteCell(note: string): string {
  return NOT_TEXT.test(note) ? `'${note}` : note;
}

export function readNoteCell(cell: string): string {
  return cell.startsWith("'") && NOT_TEXT.test(cell) ? cell.slice(1) : cell;
}
