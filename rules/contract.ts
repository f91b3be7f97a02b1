import { addDays, addMonths, type Day, daysBetween, monthsBetween } from './calendar';

/**
 * A contract's length in calendar months, with a fraction for odd days. Contracts end either on
 * their anniversary or on the day before it, and both are a whole number of months.
 */
export function contractMonths(startDate: Day, endDate: Day): number {
  const dayAfter = addDays(endDate, 1);
  const pages = monthsBetween(startDate, dayAfter);
  const whole = addMonths(startDate, pages) <= dayAfter ? pages : pages - 1;

  const anniversary = addMonths(startDate, whole);
  const oddDays = Math.max(0, daysBetween(anniversary, endDate));
  return whole + oddDays / daysBetween(anniversary, addMonths(startDate, whole + 1));
}

export function capFromYearly(yearlyAllowance: number, startDate: Day, endDate: Day): number {
  return Math.round((yearlyAllowance * contractMonths(startDate, endDate)) / 12);
}
