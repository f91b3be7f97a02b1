import { chartSeries } from '@/rules/chart';

import { aLease, aRecord } from '../support/builders';

const series = (lease, today, ...readings) => chartSeries(aRecord({ lease, readings }), today)!;

test('the lease start is a point of the line, but does not count as a reading', () => {
  expect(series(aLease(), '2026-01-01', ['2025-06-01', 4000])).toBeNull();

  const usedCar = aLease({ startOdometer: 42000 });
  const { points, to, expected } = series(
    usedCar,
    '2026-01-01',
    ['2025-06-01', 46000],
    ['2026-01-01', 62000],
  );
  expect(points.map(({ odometer, pace }) => [odometer, pace?.overPace])).toEqual([
    [42000, false],
    [46000, false],
    [62000, true],
  ]);
  expect([to, expected]).toEqual(['2027-01-01', { from: 42000, to: 72000, cap: 72000 }]);
});

test('month two of a four-year lease opens on the time so far', () => {
  const young = series(
    aLease({ endDate: '2029-01-01' }),
    '2025-02-10',
    ['2025-01-10', 200],
    ['2025-02-10', 900],
  );
  expect(young).toMatchObject({ range: 'so far', to: '2025-02-15' });
});

test('readings outside the contract are counted, not drawn', () => {
  const ended = series(aLease(), '2027-07-01', ['2027-01-01', 29100], ['2027-07-01', 36400]);
  expect(ended).toMatchObject({ to: '2027-01-01', undrawn: 1, range: null });
});

test('without a lease, or one that holds no reading, it runs from the first reading to today', () => {
  for (const lease of [null, aLease()]) {
    const plain = series(lease, '2024-09-01', ['2024-03-01', 10], ['2024-05-01', 20]);
    expect(plain).toMatchObject({ from: '2024-03-01', to: '2024-09-01', expected: null });
  }
});
