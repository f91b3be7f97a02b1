import * as fc from 'fast-check';

import { addDays } from '@/rules/calendar';
import { chargeFor, leaseFigures, roundOverrun } from '@/rules/figures';
import { checkTrip, planAhead } from '@/rules/planning';
import { isFalselyGreen, leaseStanding } from '@/rules/standing';
import { currentOdometer, monthlyAverage } from '@/rules/vehicle';

import { aLease, aReading, aRecord } from '../support/builders';

const standingAt = (date, odometer, today = date, lease = aLease()) =>
  leaseStanding(lease, [aReading(date, odometer)], today);

test('an exact tie is green, and one more is red with a gap that never reads 0', () => {
  const sizes = [
    fc.integer({ min: 1, max: 500 }),
    fc.integer({ min: 31, max: 3650 }),
    fc.nat(),
  ] as const;
  fc.assert(
    fc.property(...sizes, (daily, days, pick) => {
      const lease = aLease({ cap: daily * days, endDate: addDays('2025-01-01', days) });
      const elapsed = 1 + (pick % days);
      const at = (odometer) => leaseFigures(lease, odometer, addDays(lease.startDate, elapsed));

      expect(at(daily * elapsed)).toMatchObject({
        overPace: false,
        overMonthlyTarget: false,
        projectedCharge: 0,
      });
      expect(at(daily * elapsed + 1).overPace).toBe(true);
    }),
  );
  expect(roundOverrun(0.2)).toBe(1);
});

test('an estimate is early until a reading lies 30 days into the contract', () => {
  expect(standingAt('2025-01-30', 900, '2025-06-01').state).toBe('early');
  expect(standingAt('2025-01-31', 900, '2025-06-01').state).toBe('running');
});

test('an old red reading turns today’s figures green, and that is noticed', () => {
  expect(isFalselyGreen(standingAt('2026-01-01', 20000, '2026-05-02'))).toBe(false);
  expect(isFalselyGreen(standingAt('2026-01-01', 20000, '2026-05-03'))).toBe(true);
});

test('a threshold bills nothing up to it, and everything past it', () => {
  const pricing = { excessPrice: 0.1, tolerance: { distance: 2500, kind: 'threshold' as const } };
  expect([2500, 2501].map((excess) => chargeFor(pricing, excess))).toEqual([0, 250.1]);
});

test('half a cent rounds up', () => {
  expect(chargeFor({ excessPrice: 0.145, tolerance: null }, 1)).toBe(0.15);
});

test('without a lease the monthly average needs two dates', () => {
  const average = (date) =>
    monthlyAverage(
      aRecord({
        readings: [
          ['2025-01-01', 100],
          [date, 260],
        ],
      }),
    );
  expect(average('2025-01-01')).toBeNull();
  expect(average('2025-01-11')).toBe(487);
});

test('the current odometer is the lease’s start odometer until there is a reading', () => {
  expect(currentOdometer(aRecord({ lease: aLease({ startOdometer: 40 }) }))).toBe(40);
  expect(currentOdometer(aRecord())).toBeNull();
});

describe('planning', () => {
  const overPace = planAhead(standingAt('2026-01-01', 20000))!;

  test('the budget is rounded down, and the way back is counted from the last reading', () => {
    expect(overPace.budget).toEqual({
      distance: 10000,
      days: 365,
      perDay: 27,
      perWeek: 191,
      perMonth: 833,
    });
    expect(overPace.recovery).toEqual({
      parkedDays: 122,
      backOnPace: '2026-05-03',
      capRunsOut: '2026-07-03',
    });
  });

  test('in the last days no period gets more than what is left', () => {
    expect(planAhead(standingAt('2026-12-29', 29700))!.budget).toMatchObject({
      perDay: 100,
      perWeek: 300,
      perMonth: 300,
    });
  });

  test('parking is no advice under pace, or past the cap', () => {
    expect(planAhead(standingAt('2026-01-01', 10000))!.recovery).toBeNull();
    expect(planAhead(standingAt('2026-01-01', 30001))!.recovery).toBeNull();
  });

  test('a trip is billed only for the part that goes over', () => {
    const underPace = planAhead(standingAt('2026-01-01', 14500))!;
    expect(checkTrip(overPace, 2000)).toEqual({ excess: 12000, charge: 1200, addedCharge: 200 });
    expect(checkTrip(underPace, 1000)).toEqual({ excess: 0, charge: 0, addedCharge: 0 });
    expect(checkTrip(underPace, 1500).addedCharge).toBe(50);
  });

  test('a short trip can cross a threshold and bring the whole charge', () => {
    const lease = aLease({ tolerance: { distance: 2500, kind: 'threshold' } });
    const plan = planAhead(standingAt('2026-01-01', 16200, '2026-01-01', lease))!;
    expect(checkTrip(plan, 200).addedCharge).toBe(260);
  });
});
