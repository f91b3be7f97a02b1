import { parse } from 'papaparse';

import { readDateColumnCell } from './dateCell';

export interface Row {
  /** The line of the file on which the row begins, from 1. */
  line: number;
  /** Trimmed. */
  cells: string[];
}

const SEPARATORS = [',', ';', '\t', '|'];
const SAMPLE_LENGTH = 8000;

/** The rows of a file that hold anything. */
export function readRows(fileText: string): Row[] {
  const text = fileText.replace(/\r\n?/g, '\n');
  return splitRows(text, findSeparator(text.slice(0, SAMPLE_LENGTH)));
}

/**
 * The separator that frees a date in the most rows. Papa's own guess needs rows of equal length,
 * which titles and sections defeat.
 */
function findSeparator(sample: string): string {
  const scores = SEPARATORS.map((separator) => {
    const split = splitRows(sample, separator).filter(({ cells }) => cells.length > 1);
    const dated = split.filter(({ cells }) => cells.some(readDateColumnCell));
    return { separator, dated: dated.length, split: split.length };
  });
  return scores.reduce((best, next) =>
    (next.dated - best.dated || next.split - best.split) > 0 ? next : best,
  ).separator;
}

function splitRows(text: string, delimiter: string): Row[] {
  const rows: Row[] = [];
  let line = 1;
  let cursor = 0;

  function add(cells: string[], offset: number): void {
    const trimmed = cells.map((cell) => cell.trim());
    if (trimmed.some(Boolean)) rows.push({ line: line + offset, cells: trimmed });
  }

  parse<string[]>(text, {
    delimiter,
    newline: '\n',
    step({ data, errors, meta }) {
      const lines = text.slice(cursor, meta.cursor).split('\n');
      // A stray quote swallows the cells or the lines after it, so those are read one by one.
      if (errors.length > 0 || data.some((cell) => /^ +"/.test(cell))) {
        lines.forEach((each, offset) => add(splitMisquoted(each, delimiter), offset));
      } else {
        add(data, 0);
      }
      line += lines.length - 1;
      cursor = meta.cursor;
    },
  });
  return rows;
}

/** Moves each cell's quotes to its ends, as in `"Full" 2` or `a, "b"`, and splits the line. */
function splitMisquoted(line: string, delimiter: string): string[] {
  const misquoted = new RegExp(
    `(^|[${delimiter}]) *"((?:[^"]|""){0,1000})"([^"${delimiter}]*)`,
    'g',
  );
  const mended = line.replace(misquoted, '$1"$2$3"');
  return parse<string[]>(mended, { delimiter, newline: '\n' }).data[0] ?? [];
}
