import type { Unit } from '@/rules/records';
import { parseWholeNumber, toAsciiNumber } from '@/utils/parse';

import { unitNamedIn } from './vocabulary';

export interface OdometerCell {
  /** Tenths are rounded down. */
  value: number;
  unit: Unit | null;
}

const MAX_LENGTH = 40;
const NUMBER_AND_UNIT = /^['+]?([a-z]*)\.? ?(\d(?:[\d .,']*\d)?)\.? ?([^\d\s]*)$/i;

/**
 * Null for a cell that is no distance.
 *
 * @param decimalMark Settles `950.000`, which is otherwise a grouped number.
 */
export function readOdometerCell(cell: string, decimalMark?: string): OdometerCell | null {
  const parts = cell.length > MAX_LENGTH ? null : NUMBER_AND_UNIT.exec(toAsciiNumber(cell));
  if (!parts) return null;

  const [, before = '', number = '', after = ''] = parts;
  const word = before + after;
  const unit = word && !word.includes('/') ? unitNamedIn(word) : null;
  if (word && !unit) return null;

  const [, whole = '', mark = ''] = /^(.*)([.,])\d+$/.exec(number) ?? [];
  const asDecimal = whole.includes(mark) ? null : parseWholeNumber(whole);
  const value = mark === decimalMark ? asDecimal : (parseWholeNumber(number) ?? asDecimal);
  return value === null ? null : { value, unit };
}

/** The mark that a column puts before three decimals, where one of its cells proves it. */
export function decimalMarkOf(cells: readonly string[]): string | undefined {
  return cells.find((cell) => /^(\d{4,}[.,]|\d+,\d{3}\.|\d+\.\d{3},)\d{3}$/.test(cell))?.at(-4);
}
