import * as fc from 'fast-check';

import { addDays } from '@/rules/calendar';

import { aLease, aRecord } from '../support/builders';
import { imported } from '../support/importing';

/** One row a week from 1 January 2025, starting on line 2. */
const weekly = (...odometers) =>
  [
    'Date,Odometer',
    ...odometers.map((odometer, week) => `${addDays('2025-01-01', 7 * week)},${odometer}`),
  ].join('\n');

test.each([
  ['an extra digit early on', [1000, 13000, 1600, 1900, 2200], 3],
  ['an extra digit next to last', [1000, 1300, 16000, 1900], 4],
  ['a missing digit in second place', [61000, 6130, 61600, 61900], 3],
  ['a missing digit at the end', [61000, 61300, 6160], 4],
])('%s costs only its own row', (_, odometers, line) => {
  expect(imported(weekly(...odometers)).leftOut).toEqual({ [line]: 'breaks the order' });
});

test('no choice of rows leaves out fewer', () => {
  const longest = ([first, ...rest]: number[], floor = 0) =>
    first === undefined
      ? 0
      : Math.max(longest(rest, floor), first >= floor ? 1 + longest(rest, first) : 0);

  fc.assert(
    fc.property(fc.array(fc.nat(20), { minLength: 1, maxLength: 10 }), (odometers) => {
      const kept = imported(weekly(...odometers)).readings.map(([, odometer]) => odometer);
      expect(kept).toHaveLength(longest(odometers));
      expect(kept).toEqual([...kept].sort((a, b) => a - b));
    }),
    { numRuns: 300 },
  );
});

test('a stored reading stays, however many rows contradict it', () => {
  const record = aRecord({
    readings: [
      ['2025-01-02', 5000],
      ['2025-01-22', 5100],
    ],
  });
  expect(imported(weekly(1000, 1300, 1600, 5100, 5400), { record })).toMatchObject({
    readings: [
      ['2025-01-01', 1000],
      ['2025-01-29', 5400],
    ],
    leftOut: { 3: 'contradicts the history', 4: 'contradicts the history', 5: 'already logged' },
  });
});

test('the lease’s start odometer and the odometer’s limit hold', () => {
  const record = aRecord({ lease: aLease({ startOdometer: 1200 }) });
  expect(imported(weekly(1000, 1300, 2000001), { record }).leftOut).toEqual({
    2: 'below the lease start',
    4: 'too high',
  });
});

test('repeats count once, and keep the note that one of them has', () => {
  const file = 'Date,Odo,Note\n2025-01-01,5000,\n2025-01-01,5000,Oil';
  expect(imported(file)).toMatchObject({
    readings: [['2025-01-01', 5000, 'Oil']],
    leftOut: { 3: 'repeat' },
  });
});

test('a long note is shortened and counted, and no emoji is cut in two', () => {
  const { readings, shortenedNotes } = imported(
    `Date,Odo,Note\n2025-01-01,5000,${'🚗'.repeat(150)}`,
  );
  expect([readings[0][2], shortenedNotes]).toEqual([`${'🚗'.repeat(99)}…`, 1]);
});

test('a jump at the end is flagged, and left out on request', () => {
  const file = weekly(10000, 10300, 106000);
  expect(imported(file)).toMatchObject({
    jump: { rise: 95700, row: { line: 4 } },
    readings: { length: 3 },
  });
  expect(imported(file, { dropJump: true }).leftOut).toEqual({ 4: 'implausible jump' });
});
