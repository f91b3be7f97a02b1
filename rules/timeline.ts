import { type Day, daysBetween } from './calendar';
import { accept, type Outcome, refuse } from './outcome';
import type { Lease, Point, Reading, VehicleRecord } from './records';

export type TimelineRefusal =
  | { kind: 'future-date' }
  | { kind: 'below-earlier'; neighbour: Reading }
  | { kind: 'above-later'; neighbour: Reading }
  | { kind: 'below-lease-start'; start: Point };

type Timeline = Pick<VehicleRecord, 'lease' | 'readings'>;
type LeaseStart = Pick<Lease, 'startDate' | 'startOdometer'>;

const compareText = (a: string, b: string): number => (a === b ? 0 : a < b ? -1 : 1);

export function comparePoints(a: Point, b: Point): number {
  return compareText(a.date, b.date) || a.odometer - b.odometer;
}

/** By date, then odometer, then creation time. */
export function inTimelineOrder(readings: readonly Reading[]): Reading[] {
  return [...readings].sort((a, b) => comparePoints(a, b) || compareText(a.createdAt, b.createdAt));
}

export function leaseStartPoint(lease: LeaseStart): Point {
  return { date: lease.startDate, odometer: lease.startOdometer };
}

export function isBelowLeaseStart(point: Point, lease: LeaseStart | null): boolean {
  return lease !== null && point.date >= lease.startDate && point.odometer < lease.startOdometer;
}

/** The index at which a new point dated `day` goes: last on that day. */
export function slotFor(points: readonly Point[], day: Day): number {
  return points.findLastIndex((point) => point.date <= day) + 1;
}

/** Adds a reading, or replaces the one with its id, unless that would break the timeline. */
export function placeReading(
  { lease, readings }: Timeline,
  reading: Reading,
  today: Day,
): Outcome<Reading[], TimelineRefusal> {
  const oldSlot = readings.findIndex(({ id }) => id === reading.id);
  const keepsItsDate = readings[oldSlot]?.date === reading.date;
  // Flying west can put a saved reading in the future. That must not lock it.
  if (!keepsItsDate && reading.date > today) return refuse({ kind: 'future-date' });

  const others = readings.filter((_, index) => index !== oldSlot);
  const slot = keepsItsDate ? oldSlot : slotFor(others, reading.date);
  const earlier = others[slot - 1];
  const later = others[slot];

  if (earlier && reading.odometer < earlier.odometer) {
    return refuse({ kind: 'below-earlier', neighbour: earlier });
  }
  if (later && reading.odometer > later.odometer) {
    return refuse({ kind: 'above-later', neighbour: later });
  }
  if (lease && isBelowLeaseStart(reading, lease)) {
    return refuse({ kind: 'below-lease-start', start: leaseStartPoint(lease) });
  }

  others.splice(slot, 0, reading);
  return accept(inTimelineOrder(others));
}

/** Whether readings in timeline order obey every rule, with no id used twice. */
export function isConsistent({ lease, readings }: Timeline): boolean {
  return (
    new Set(readings.map(({ id }) => id)).size === readings.length &&
    readings.every(
      (reading, index) =>
        reading.odometer >= (readings[index - 1]?.odometer ?? 0) &&
        !isBelowLeaseStart(reading, lease),
    )
  );
}

/** Distance a day from the first point to the last, or null without two different dates. */
export function dailyAverage(points: readonly Point[]): number | null {
  const first = points[0];
  const last = points.at(-1);
  if (!first || !last || first.date === last.date) return null;
  return (last.odometer - first.odometer) / daysBetween(first.date, last.date);
}
