import { addMonths, type Day, daysBetween, firstOfMonth } from './calendar';
import type { Lease, Point } from './records';

export interface MonthDistance {
  /** The month's first day. */
  month: Day;
  distance: number;
  /** The readings cover only some of the month's days. */
  partial: boolean;
}

/**
 * Distance per calendar month, oldest first. The distance between two readings is shared evenly
 * over the days from the first up to, but not including, the second.
 */
export function distancePerMonth(readings: readonly Point[]): MonthDistance[] {
  const first = readings[0];
  const last = readings.at(-1);
  if (!first || !last || first === last) return [];

  const months: MonthDistance[] = [];
  let month = firstOfMonth(first.date);
  let nextMonth = addMonths(month, 1);
  let opening = first.odometer;
  let previous = first;

  for (const reading of readings) {
    while (reading.date >= nextMonth) {
      const closing = odometerBetween(previous, reading, nextMonth);
      months.push({ month, distance: closing - opening, partial: first.date > month });
      [month, nextMonth, opening] = [nextMonth, addMonths(nextMonth, 1), closing];
    }
    previous = reading;
  }

  if (last.date > month || last.odometer > opening) {
    months.push({ month, distance: last.odometer - opening, partial: true });
  }
  return months;
}

export function isLeaseMonth(month: Day, { startDate, endDate }: Lease): boolean {
  return month >= firstOfMonth(startDate) && month < endDate;
}

/** Rounded, so that the months add up to the distance driven. */
function odometerBetween(from: Point, to: Point, day: Day): number {
  const share = daysBetween(from.date, day) / daysBetween(from.date, to.date);
  return Math.round(from.odometer + (to.odometer - from.odometer) * share);
}
