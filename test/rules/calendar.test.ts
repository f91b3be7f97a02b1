import { addDays, addMonths, daysBetween, isDay, localDay, localTime } from '@/rules/calendar';
import { capFromYearly, contractMonths } from '@/rules/contract';
import { wantedReminders } from '@/rules/reminders';
import { formatDay } from '@/utils/dates';

import { aLease, aRecord } from '../support/builders';

describe.each([
  ['America/Chicago', 360, 300],
  ['Europe/Paris', -60, -120],
  ['Pacific/Auckland', -780, -720],
])('in %s', (zone, januaryOffset, julyOffset) => {
  const year = Array.from({ length: 365 }, (_, index) => addDays('2025-01-01', index));
  beforeAll(() => globalThis.setTimeZone(zone));

  test('the year under test crosses daylight saving', () => {
    const offsets = ['2025-01-15', '2025-07-15'].map((day) => localTime(day).getTimezoneOffset());
    expect(offsets).toEqual([januaryOffset, julyOffset]);
  });

  test('every day is one day long, and stays itself at any hour', () => {
    expect(year.map((day) => daysBetween('2025-01-01', day))).toEqual([...year.keys()]);
    for (const hour of [0, 12, 23])
      expect(year.map((day) => localDay(localTime(day, hour)))).toEqual(year);
  });

  test('a day is written and counted as it was entered', () => {
    expect(formatDay('2025-01-01')).toBe('1 Jan 2025');
    expect(addMonths('2025-01-31', 3)).toBe('2025-04-30');
  });

  test('reminders are at 09:00 all year', () => {
    const record = aRecord({ lease: aLease({ reminderEnabled: true }) });
    const hours = wantedReminders([record], localTime('2025-01-02')).map(({ at }) => at.getHours());
    expect(hours).toEqual(Array(24).fill(9));
  });
});

test.each([
  ['2024-02-29', true],
  ['2025-02-29', false],
  ['2025-04-31', false],
  ['2025-13-01', false],
  ['2025-1-1', false],
  ['0025-01-01', false],
])('is %s a day? %s', (text, expected) => {
  expect(isDay(text)).toBe(expected);
});

describe('a contract’s length', () => {
  test.each([
    ['2025-03-15', '2028-03-15', 36],
    ['2025-03-15', '2028-03-14', 36],
    ['2025-01-01', '2027-12-31', 36],
    ['2024-02-29', '2026-02-28', 24],
    ['2025-01-31', '2025-02-28', 1],
    ['2025-03-01', '2025-04-16', 1.5],
  ])('%s to %s is %d months', (start, end, months) => {
    expect(contractMonths(start, end)).toBe(months);
  });

  test('gives the total of a yearly allowance exactly', () => {
    expect(capFromYearly(10000, '2025-03-15', '2028-03-14')).toBe(30000);
    expect(capFromYearly(10000, '2025-03-15', '2028-09-15')).toBe(35000);
  });
});
