import { MAX_VEHICLES } from '@/rules/limits';
import { accept, type Outcome, refuse } from '@/rules/outcome';
import type { ReadingEntry, Unit } from '@/rules/records';
import { decodeUtf8 } from '@/utils/text';

import { groupByCar } from './cars';
import { findColumns } from './columns';
import { findDateOrder } from './dateOrder';
import { type Entry, readEntries } from './entries';
import { type Answers, EXAMPLES_SHOWN, type Question } from './question';
import { readRows } from './rows';
import { findTables, type Table } from './tables';
import { isOtherTable } from './vocabulary';

export interface LogRow extends ReadingEntry {
  line: number;
  unit: Unit | null;
}

export type RowFault =
  'no date' | 'unreadable date' | 'no such date' | 'no odometer' | 'unreadable odometer';

/** One car's readings as a file gives them, in the file's order. */
export interface Log {
  rows: LogRow[];
  faults: { line: number; reason: RowFault }[];
}

export interface LogRefusal {
  kind: 'not-utf8' | 'not-csv' | 'no-log' | 'too-many-cars';
}

/** A zip archive, which is also what a spreadsheet's own file is. */
const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];

/** Reads any CSV file that holds dates and odometers. Call it again with each question answered. */
export function readLog(bytes: Uint8Array, answers: Answers): Outcome<Log, LogRefusal | Question> {
  if (ZIP_SIGNATURE.every((byte, index) => bytes[index] === byte))
    return refuse({ kind: 'not-csv' });
  const text = decodeUtf8(bytes);
  if (text === null) return refuse({ kind: 'not-utf8' });

  const tables = findTables(readRows(text));
  const all = entriesOf(tables, answers);
  if (!all.ok) return all;
  const entries = ofOneCar(all.value, answers);
  if (!entries.ok) return entries;
  const order = findDateOrder(all.value, tables, answers);
  if (!order.ok) return order;

  const log: Log = { rows: [], faults: [] };
  const fileUnit = entries.value.find(({ unit }) => unit)?.unit ?? null;
  for (const { line, dateText, date, odometer, note, unit } of entries.value) {
    const day = date?.[order.value];
    if (!date)
      log.faults.push({ line, reason: /\d/.test(dateText) ? 'unreadable date' : 'no date' });
    else if (!day) log.faults.push({ line, reason: 'no such date' });
    else if (typeof odometer === 'string') log.faults.push({ line, reason: odometer });
    else log.rows.push({ line, date: day, odometer, note, unit: unit ?? fileUnit });
  }
  return accept(log);
}

/** Every table that is plainly a log. If none is, the user is asked about the longest. */
function entriesOf(tables: Table[], answers: Answers): Outcome<Entry[], LogRefusal | Question> {
  const hasHeaders = tables.some(({ header, rows }) => header.length > 0 && rows.length > 0);
  const candidates = tables.filter(
    ({ title, header, rows }) =>
      rows.length > 0 &&
      // What stands above the first header is a preamble, not a log.
      (header.length > 0 || !hasHeaders) &&
      (tables.length === 1 || !isOtherTable(title)),
  );

  const plain = candidates.flatMap((table) => {
    const columns = findColumns(table, {});
    return columns.ok ? readEntries(table, columns.value) : [];
  });
  if (plain.length > 0) return accept(plain);

  for (const table of candidates.sort((a, b) => b.rows.length - a.rows.length)) {
    const columns = findColumns(table, answers);
    if (columns.ok) return accept(readEntries(table, columns.value));
    if (columns.refusal) return refuse(columns.refusal);
  }
  return refuse({ kind: 'no-log' });
}

function ofOneCar(entries: Entry[], answers: Answers): Outcome<Entry[], LogRefusal | Question> {
  const cars = groupByCar(entries, ({ car }) => car);
  const logged = [...cars].filter(([, rows]) => rows.some(({ date }) => date));
  if (logged.filter(([name]) => name).length <= 1) return accept(entries);
  if (logged.length > MAX_VEHICLES) return refuse({ kind: 'too-many-cars' });

  const chosen = answers.car === undefined ? undefined : cars.get(answers.car);
  if (chosen) return accept(chosen);

  const options = logged.map(([answer, rows]) => ({
    answer,
    label: rows[0]?.car || 'No name',
    examples: rows.slice(0, EXAMPLES_SHOWN).map((row) => `${row.dateText}: ${row.odometer}`),
  }));
  return refuse({ kind: 'question', topic: 'car', options });
}
