import { tidyNote } from '@/rules/note';
import type { Unit } from '@/rules/records';

import type { Columns } from './columns';
import { type DateCell, readDateColumnCell } from './dateCell';
import { readNoteCell } from './noteCell';
import { decimalMarkOf, readOdometerCell } from './odometerCell';
import type { Row } from './rows';
import { cellAt, type Table, valuesIn } from './tables';
import { isAboutCosts, isTripDistance, unitNamedIn } from './vocabulary';

/** A row of a log, read as far as it can be without the rest of the file. */
export interface Entry {
  line: number;
  car: string;
  dateText: string;
  date: DateCell | null;
  odometer: number | 'no odometer' | 'unreadable odometer';
  unit: Unit | null;
  note: string | null;
}

export function readEntries(table: Table, columns: Columns): Entry[] {
  const { title, header, rows } = table;
  const decimalMark = decimalMarkOf(valuesIn(table, columns.odometer));
  const zeroMeansNone = [title, ...header].some(isAboutCosts);
  const tableUnit =
    unitNamedIn(header[columns.odometer] ?? '') ?? unitNamedIn(header.find(isTripDistance) ?? '');

  /** More cells than headers: a separator inside one of them was not quoted. */
  const overflows = ({ cells }: Row): boolean =>
    header.length > 0 && cells.slice(header.length).some(Boolean);

  /** `12,345` without quotes falls into two cells, and must not be read as 12. */
  const isCutInTwo = (row: Row): boolean =>
    row.cells.length > header.length &&
    header.length > 0 &&
    /^\d{1,3},\d{3}\b/.test(row.cells.slice(columns.odometer, columns.odometer + 2).join());

  function noteOf(row: Row): string {
    if (!overflows(row)) return cellAt(row, columns.note);
    const isLast = columns.note === header.length - 1;
    const followsTheReading = columns.note === Math.max(columns.date, columns.odometer) + 1;
    return isLast && followsTheReading
      ? row.cells.slice(columns.note).filter(Boolean).join(', ')
      : '';
  }

  function odometerOf(row: Row, text: string, value: number | undefined): Entry['odometer'] {
    if (!/\d/.test(text) && value === undefined) return 'no odometer';
    if (value === undefined || isCutInTwo(row)) return 'unreadable odometer';
    return value === 0 && zeroMeansNone ? 'no odometer' : value;
  }

  return rows.map((row) => {
    const dateText = cellAt(row, columns.date);
    const odometerText = cellAt(row, columns.odometer);
    const unitText = cellAt(row, columns.unit);
    const cell = readOdometerCell(odometerText, decimalMark);
    return {
      line: row.line,
      car: cellAt(row, columns.car),
      dateText,
      date: readDateColumnCell(dateText),
      odometer: odometerOf(row, odometerText, cell?.value),
      unit: cell?.unit ?? (unitText ? unitNamedIn(unitText) : null) ?? tableUnit,
      note: tidyNote(readNoteCell(noteOf(row))),
    };
  });
}
