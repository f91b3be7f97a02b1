import { type Day, daysBetween, yearOf } from '@/rules/calendar';

/** The month is always a word, so no date can be read the wrong way round. */
const MONTHS = ['Jan', 'Feb', 'Mar', 'Apr', 'May', 'Jun', 'Jul', 'Aug', 'Sep', 'Oct', 'Nov', 'Dec'];

const monthOf = (day: Day): string => MONTHS[Number(day.slice(5, 7)) - 1] ?? '';

/** 1 Jan */
export function formatDayAndMonth(day: Day): string {
  return `${Number(day.slice(8))} ${monthOf(day)}`;
}

/** 1 Jan 2026 */
export function formatDay(day: Day): string {
  return `${formatDayAndMonth(day)} ${yearOf(day)}`;
}

/** Jan 2026 */
export function formatMonth(day: Day): string {
  return `${monthOf(day)} ${yearOf(day)}`;
}

export function formatAge(day: Day, today: Day): string {
  const days = daysBetween(day, today);
  if (days <= 0) return 'today';
  return days === 1 ? 'yesterday' : `${days} days ago`;
}
