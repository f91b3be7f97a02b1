import { addMonths as addMonthsToDate } from 'date-fns/addMonths';
import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';
import { formatISO } from 'date-fns/formatISO';

/** A calendar day, `YYYY-MM-DD`, never an instant. Days compare and sort as strings. */
export type Day = string;

export const DAYS_PER_WEEK = 7;
export const DAYS_PER_MONTH = 30.4375;

const MS_PER_DAY = 86_400_000;
const DAY_SHAPE = /^[12]\d{3}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/;

/** Days since 1970. Counted in UTC, where every day has 24 hours. */
export function dayNumber(day: Day): number {
  return Date.parse(day) / MS_PER_DAY;
}

export function isDay(text: string): boolean {
  if (!DAY_SHAPE.test(text)) return false;
  const dayOfMonth = Number(text.slice(8));
  return dayOfMonth <= 28 || new Date(text).getUTCDate() === dayOfMonth;
}

export function daysBetween(from: Day, to: Day): number {
  return dayNumber(to) - dayNumber(from);
}

export function addDays(day: Day, days: number): Day {
  return new Date((dayNumber(day) + days) * MS_PER_DAY).toISOString().slice(0, 10);
}

/** The day that an instant falls on, where the device is. */
export function localDay(instant: Date): Day {
  return formatISO(instant, { representation: 'date' });
}

/** A full hour on a day, where the device is. Noon exists on every day, unlike midnight. */
export function localTime(day: Day, hour = 12): Date {
  return new Date(Number(day.slice(0, 4)), Number(day.slice(5, 7)) - 1, Number(day.slice(8)), hour);
}

/** The same day of a later month, or that month's last day if it is shorter. */
export function addMonths(day: Day, months: number): Day {
  return localDay(addMonthsToDate(localTime(day), months));
}

/** How many times the calendar page turns between two days. */
export function monthsBetween(from: Day, to: Day): number {
  return differenceInCalendarMonths(localTime(to), localTime(from));
}

export function firstOfMonth(day: Day): Day {
  return `${day.slice(0, 8)}01`;
}

export function yearOf(day: Day): string {
  return day.slice(0, 4);
}
