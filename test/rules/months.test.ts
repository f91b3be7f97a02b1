import * as fc from 'fast-check';

import { distancePerMonth } from '@/rules/months';
import { distanceLogged } from '@/rules/vehicle';

import { anyRecord } from '../support/arbitraries';
import { aRecord } from '../support/builders';

const bars = (...readings) => distancePerMonth(aRecord({ readings }).readings).map(Object.values);

test('readings on the first of each month give whole months', () => {
  expect(bars(['2025-01-01', 1000], ['2025-02-01', 2000], ['2025-03-01', 2800])).toEqual([
    ['2025-01-01', 1000, false],
    ['2025-02-01', 800, false],
  ]);
});

test('a distance is shared over its days, and part months are marked', () => {
  expect(bars(['2025-01-22', 0], ['2025-03-03', 400])).toEqual([
    ['2025-01-01', 100, true],
    ['2025-02-01', 280, false],
    ['2025-03-01', 20, true],
  ]);
});

test('one reading gives no bar, and two on one day give a part month', () => {
  expect(bars(['2025-03-01', 10])).toEqual([]);
  expect(bars(['2025-03-01', 10], ['2025-03-01', 90])).toEqual([['2025-03-01', 80, true]]);
});

test('the months add up to the distance driven', () => {
  fc.assert(
    fc.property(anyRecord, (record) => {
      const total = distancePerMonth(record.readings).reduce(
        (sum, { distance }) => sum + distance,
        0,
      );
      expect(total).toBe(distanceLogged(record));
    }),
  );
});
