import { MAX_NOTE_LENGTH } from './limits';

/** A note as it is stored: trimmed, with one kind of line end and no control codes. Null if empty. */
export function tidyNote(text: string): string | null {
  return (
    text
      .replace(/\r\n?/g, '\n')
      .replace(/[\0-\x08\x0b-\x1f]/g, '')
      .trim() || null
  );
}

/** Cuts a note to the limit, never through the middle of an emoji. */
export function shortenNote(note: string): string {
  if (note.length <= MAX_NOTE_LENGTH) return note;
  return `${note.slice(0, MAX_NOTE_LENGTH - 1).replace(/[\ud800-\udbff]$/, '')}…`;
}
