import { format } from 'date-fns/format';

import { type Day, daysBetween, localTime, yearOf } from '@/rules/calendar';

// The month is always a word, so no date can be read the wrong way round.

/** 1 Jan 2026 */
export function formatDay(day: Day): string {
  return format(localTime(day), 'd MMM yyyy');
}

/** 1 Jan, with the year only if it differs from the year of `near`. */
export function formatDayNear(day: Day, near: Day): string {
  return yearOf(day) === yearOf(near) ? format(localTime(day), 'd MMM') : formatDay(day);
}

/** Jan 2026 */
export function formatMonth(day: Day): string {
  return format(localTime(day), 'MMM yyyy');
}

export function formatAge(day: Day, today: Day): string {
  const days = daysBetween(day, today);
  if (days <= 0) return 'today';
  return days === 1 ? 'yesterday' : `${days} days ago`;
}
