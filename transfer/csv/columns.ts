import { accept, type Outcome, refuse } from '@/rules/outcome';
import { comparePoints } from '@/rules/timeline';

import { groupByCar } from './cars';
import { DATE_ORDERS, readDateCell, readDateColumnCell } from './dateCell';
import { longestRun } from './longestRun';
import { readOdometerCell } from './odometerCell';
import { type Answers, EXAMPLES_SHOWN, type Question, type Topic } from './question';
import { cellAt, type Table, valuesIn } from './tables';
import {
  CAR_NAMES,
  DATE_NAMES,
  isOtherDate,
  isOtherTable,
  type NameTest,
  NOTE_NAMES,
  ODOMETER_NAMES,
  UNIT_NAMES,
} from './vocabulary';

const MAX_COLUMNS = 100;
const SAMPLE_ROWS = 200;
/** Among several nameless columns of numbers, the odometer rises at least this steadily. */
const NAMELESS_RISING_SHARE = 0.75;

export interface Columns {
  date: number;
  odometer: number;
  note?: number;
  car?: number;
  unit?: number;
}

/** Refuses with a question if the user could tell, and with null if the table holds no log. */
export function findColumns(whole: Table, answers: Answers): Outcome<Columns, Question | null> {
  const table = { ...whole, rows: whole.rows.slice(0, SAMPLE_ROWS) };
  const [car] = columnsNamed(table, CAR_NAMES);
  const [unit] = columnsNamed(table, UNIT_NAMES);

  function choose(
    topic: Topic,
    likely: number[],
    possible: number[],
  ): Outcome<number, Question | null> {
    const answer = answers[topic];
    if (answer !== undefined) return accept(Number(answer));
    if (likely[0] !== undefined && likely.length === 1) return accept(likely[0]);

    const options = (likely.length > 1 ? likely : possible).map((column) => ({
      answer: String(column),
      label: table.header[column] || `Column ${column + 1}`,
      examples: valuesIn(table, column).slice(0, EXAMPLES_SHOWN),
    }));
    return refuse(options.length > 0 ? { kind: 'question', topic, options } : null);
  }

  const dates = columnsHolding(table, readDateCell);
  const date = choose('date column', likelyDates(table, dates), dates);
  if (!date.ok) return date;

  const numbers = columnsHolding(table, readOdometerCell).filter((each) => each !== date.value);
  const rises = (odometer: number): number =>
    risingShare(table, { date: date.value, odometer, car });
  const odometer = choose('odometer column', likelyOdometers(table, numbers, rises), numbers);
  if (!odometer.ok) return odometer;

  // Without a header, text is the note only where it can be nothing else.
  const rest = columnsHolding(table, Boolean).filter(
    (column) => column !== date.value && column !== odometer.value,
  );
  const [note] =
    table.header.length === 0 && rest.length === 1
      ? rest.filter((column) => !numbers.includes(column) && !dates.includes(column))
      : columnsNamed(table, NOTE_NAMES);

  return accept({ date: date.value, odometer: odometer.value, note, car, unit });
}

function likelyDates(table: Table, dates: number[]): number[] {
  const named = columnsNamed(table, DATE_NAMES).filter((column) =>
    valuesIn(table, column).some(readDateColumnCell),
  );
  return named.length > 0 ? named : dates.filter((each) => !isOtherDate(table.header[each] ?? ''));
}

function likelyOdometers(
  table: Table,
  numbers: number[],
  rises: (column: number) => number,
): number[] {
  if (isOtherTable(table.title)) return [];
  if (table.header.length === 0) {
    const moves = (column: number): boolean => new Set(valuesIn(table, column)).size > 1;
    return numbers.filter(
      (column) => numbers.length === 1 || (moves(column) && rises(column) >= NAMELESS_RISING_SHARE),
    );
  }
  for (const { matches, risingShare: needed } of ODOMETER_NAMES) {
    const named = columnsNamed(table, [matches]).filter((each) => !needed || rises(each) >= needed);
    if (named.length > 0) return named;
  }
  return [];
}

/** The columns that pass the first test which any column passes. */
function columnsNamed({ header }: Table, tests: NameTest[]): number[] {
  const names = header.slice(0, MAX_COLUMNS);
  const matches = tests.find((test) => names.some(test));
  return names.flatMap((name, column) => (matches?.(name) ? [column] : []));
}

/** The columns in which `read` understands most cells. */
function columnsHolding(table: Table, read: (cell: string) => unknown): number[] {
  const width = Math.min(MAX_COLUMNS, Math.max(0, ...table.rows.map(({ cells }) => cells.length)));
  return Array.from({ length: width }, (_, column) => column).filter((column) => {
    const cells = valuesIn(table, column);
    return cells.filter((cell) => read(cell)).length * 2 > cells.length;
  });
}

/** The share of a column's values that rise with the dates, car by car. */
function risingShare({ rows }: Table, columns: Columns): number {
  const cars = [...groupByCar(rows, (row) => cellAt(row, columns.car)).values()];
  const shares = DATE_ORDERS.map((order) => {
    const histories = cars.map((ofCar) =>
      ofCar.flatMap((row) => {
        const date = readDateColumnCell(cellAt(row, columns.date))?.[order];
        const odometer = readOdometerCell(cellAt(row, columns.odometer))?.value;
        return date && odometer ? [{ date, odometer }] : [];
      }),
    );
    const rising = histories.flatMap((points) => longestRun(points.sort(comparePoints)));
    return { rising: rising.length, all: histories.flat().length };
  });
  const all = Math.max(1, ...shares.map((share) => share.all));
  return Math.max(...shares.map((share) => share.rising)) / all;
}
