import type { Day } from './calendar';
import { type LeaseFigures, leaseFigures } from './figures';
import type { Lease, Point } from './records';

/** Until then one long drive decides the whole projection. */
export const EARLY_DAYS = 30;

export type LeaseState = 'not started' | 'no reading' | 'early' | 'running' | 'ended';

/** The figures on the date of the last lease reading: the last day on which they were known. */
export interface Verdict extends LeaseFigures {
  reading: Point;
  early: boolean;
}

export interface LeaseStanding {
  lease: Lease;
  state: LeaseState;
  verdict: Verdict | null;
  /** Today's figures, frozen at the end date, supposing that the car has not moved since. */
  current: LeaseFigures;
  /** The last lease reading is older than the day of `current`, so that is a supposition. */
  stale: boolean;
}

export function isLeaseReading({ date }: Point, lease: Lease): boolean {
  return date >= lease.startDate && date <= lease.endDate;
}

/** The lease calculation, called for its two dates. */
export function leaseStanding(lease: Lease, readings: readonly Point[], today: Day): LeaseStanding {
  const reading =
    today < lease.startDate ? undefined : readings.findLast((each) => isLeaseReading(each, lease));
  const verdict = reading ? verdictAt(lease, reading) : null;
  const current = leaseFigures(lease, reading?.odometer ?? lease.startOdometer, today);

  return {
    lease,
    state: stateOf(lease, verdict, today),
    verdict,
    current,
    stale: verdict !== null && verdict.elapsedDays < current.elapsedDays,
  };
}

/** Today's figures are green only because the last reading, which was red, has grown old. */
export function isFalselyGreen({ verdict, current }: LeaseStanding): boolean {
  return verdict !== null && verdict.overPace && !current.overPace;
}

function verdictAt(lease: Lease, reading: Point): Verdict {
  const figures = leaseFigures(lease, reading.odometer, reading.date);
  const early = figures.elapsedDays < Math.min(EARLY_DAYS, figures.totalDays);
  return { ...figures, reading, early };
}

function stateOf(lease: Lease, verdict: Verdict | null, today: Day): LeaseState {
  if (today < lease.startDate) return 'not started';
  if (today > lease.endDate) return 'ended';
  if (!verdict) return 'no reading';
  return verdict.early ? 'early' : 'running';
}
