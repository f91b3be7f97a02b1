import { addDays, type Day, dayNumber, daysBetween } from './calendar';
import { type Pace, paceOf } from './figures';
import type { Lease, Point, VehicleRecord } from './records';
import { isLeaseReading } from './standing';
import { leaseStartPoint } from './timeline';

/** Until this share of a contract has passed, its readings huddle in a corner of the whole. */
const YOUNG_CONTRACT = 0.25;
/** The view of a contract so far looks this much further, so the last point is clear of the edge. */
const LOOK_AHEAD = 1.1;

export type ChartRange = 'so far' | 'whole contract';

export interface ChartPoint extends Point {
  /** The date as a day number, for the time axis. */
  day: number;
  /** Null without a lease. A segment takes the colour of its end point. */
  pace: Pace | null;
  isLeaseStart: boolean;
}

export interface ChartSeries {
  points: ChartPoint[];
  from: Day;
  to: Day;
  /** The odometer that the lease expects on `from` and on `to`, and the one at its cap. */
  expected: { from: number; to: number; cap: number } | null;
  /** Null where there is no choice of range: without a lease, or near its end. */
  range: ChartRange | null;
  /** How many readings lie outside the contract, and so are not drawn. */
  undrawn: number;
}

function bestChartRange({ startDate, endDate }: Lease, today: Day): ChartRange {
  const isYoung = daysBetween(startDate, today) < YOUNG_CONTRACT * daysBetween(startDate, endDate);
  return isYoung ? 'so far' : 'whole contract';
}

/** Null with fewer than two readings. A lease that holds no reading is drawn as no lease. */
export function chartSeries(
  { lease, readings }: VehicleRecord,
  today: Day,
  chosenRange?: ChartRange,
): ChartSeries | null {
  const first = readings[0];
  if (!first || readings.length < 2) return null;

  const lastDate = readings.at(-1)?.date ?? today;
  const now = lastDate > today ? lastDate : today;
  const inContract = lease ? readings.filter((reading) => isLeaseReading(reading, lease)) : [];

  if (!lease || inContract.length === 0) {
    const points = readings.map((reading) => toChartPoint(reading, null, false));
    return { points, from: first.date, to: now, expected: null, range: null, undrawn: 0 };
  }

  const paceAt = paceOf(lease);
  const { startDate, startOdometer, cap } = lease;
  const range = chosenRange ?? bestChartRange(lease, today);
  const to = endOfRange(lease, now, range);
  return {
    points: [leaseStartPoint(lease), ...inContract].map((point, index) =>
      toChartPoint(point, paceAt(point.odometer, point.date), index === 0),
    ),
    from: startDate,
    to,
    expected: {
      from: startOdometer,
      to: paceAt(startOdometer, to).expected,
      cap: startOdometer + cap,
    },
    range: endOfRange(lease, now, 'so far') < lease.endDate ? range : null,
    undrawn: readings.length - inContract.length,
  };
}

function endOfRange({ startDate, endDate }: Lease, now: Day, range: ChartRange): Day {
  const ahead = addDays(startDate, Math.floor(daysBetween(startDate, now) * LOOK_AHEAD) + 1);
  return range === 'so far' && ahead < endDate ? ahead : endDate;
}

function toChartPoint(
  { date, odometer }: Point,
  pace: Pace | null,
  isLeaseStart: boolean,
): ChartPoint {
  return { date, odometer, day: dayNumber(date), pace, isLeaseStart };
}
