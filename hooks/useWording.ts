import { useFormat } from '@/context/FormatContext';
import { useToday } from '@/context/TodayContext';
import { type Day, yearOf } from '@/rules/calendar';
import { formatDay, formatDayAndMonth } from '@/utils/dates';
import type { Format } from '@/utils/format';

/** All that a component needs to put figures and dates into words. */
export interface Wording extends Format {
  today: Day;
  /** Without its year if that is this year. */
  day(day: Day): string;
}

export function useWording(): Wording {
  const format = useFormat();
  const today = useToday();
  return {
    ...format,
    today,
    day: (day) => (yearOf(day) === yearOf(today) ? formatDayAndMonth(day) : formatDay(day)),
  };
}
