import { daysBetween } from './calendar';
import type { Lease, Point } from './records';
import { dailyAverage, leaseStartPoint, slotFor } from './timeline';

const MAX_RISE_A_DAY = 1500;
const LARGE_RISE = 5000;
const TIMES_THE_AVERAGE = 5;

export interface Jump {
  from: Point;
  rise: number;
  days: number;
}

/**
 * Finds a rise that is more likely a typing slip than driving. An extra digit passes every
 * timeline rule, and then blocks each true reading after it.
 *
 * @param others The vehicle's other readings, in timeline order.
 */
export function findJump(point: Point, others: readonly Point[], lease: Lease | null): Jump | null {
  const known = lease && lease.startDate <= point.date ? withLeaseStart(others, lease) : others;
  const from = known[slotFor(known, point.date) - 1];
  if (!from) return null;

  const rise = point.odometer - from.odometer;
  const days = Math.max(1, daysBetween(from.date, point.date));
  const average = dailyAverage(known);
  const tooFast = rise > MAX_RISE_A_DAY * days;
  const outOfCharacter =
    average !== null && rise > LARGE_RISE && rise > TIMES_THE_AVERAGE * average * days;

  return tooFast || outOfCharacter ? { from, rise, days } : null;
}

function withLeaseStart(points: readonly Point[], lease: Lease): Point[] {
  const slot = points.findLastIndex(({ date }) => date < lease.startDate) + 1;
  return [...points.slice(0, slot), leaseStartPoint(lease), ...points.slice(slot)];
}
