import { addDays, type Day, DAYS_PER_MONTH, DAYS_PER_WEEK } from './calendar';
import { chargeFor } from './figures';
import type { Lease } from './records';
import type { LeaseStanding, Verdict } from './standing';

/** The distance left, spread from the last lease reading to the end of the contract. */
export interface Budget {
  distance: number;
  days: number;
  perDay: number;
  perWeek: number;
  perMonth: number;
}

/** The way back for a car that is over pace but not yet over the cap. */
export interface Recovery {
  /** Counted from the last lease reading. */
  parkedDays: number;
  backOnPace: Day;
  capRunsOut: Day;
}

export interface Plan {
  lease: Lease;
  verdict: Verdict;
  budget: Budget;
  recovery: Recovery | null;
}

export interface TripCheck {
  /** At the contract's end, trip included. Negative within the cap. */
  excess: number;
  charge: number | null;
  addedCharge: number | null;
}

/** Null while there is nothing to plan from, or no time left to plan for. */
export function planAhead({ lease, state, verdict }: LeaseStanding): Plan | null {
  if (!verdict || state === 'ended' || verdict.daysLeft === 0) return null;
  return {
    lease,
    verdict,
    budget: calculateBudget(verdict),
    recovery: recoveryFrom(lease, verdict),
  };
}

/** A trip on top of the usual driving. */
export function checkTrip({ lease, verdict }: Plan, trip: number): TripCheck {
  const excess = verdict.projectedExcess + trip;
  const charge = chargeFor(lease, excess);
  const addedCharge = charge === null ? null : charge - (verdict.projectedCharge ?? 0);
  return { excess, charge, addedCharge };
}

/** Whether less than a week is left, in which case `budget.perWeek` equals `budget.distance`. */
export function isFinalWeek(budget: Budget): boolean {
  return budget.days < DAYS_PER_WEEK;
}

function calculateBudget({ remaining, daysLeft: days }: Verdict): Budget {
  const distance = Math.max(0, remaining);
  // `periodDays` is clamped to `days`, so the result never exceeds `distance`.
  const prorateDistance = (periodDays: number): number =>
    Math.floor((distance * Math.min(periodDays, days)) / days);
  return {
    distance,
    days,
    perDay: prorateDistance(1),
    perWeek: prorateDistance(DAYS_PER_WEEK),
    perMonth: prorateDistance(DAYS_PER_MONTH),
  };
}

function recoveryFrom({ cap, startDate }: Lease, verdict: Verdict): Recovery | null {
  const { overPace, used, totalDays, elapsedDays } = verdict;
  if (!overPace || used > cap) return null;

  const onPaceAfter = Math.ceil((used * totalDays) / cap);
  return {
    parkedDays: onPaceAfter - elapsedDays,
    backOnPace: addDays(startDate, onPaceAfter),
    capRunsOut: addDays(startDate, Math.ceil((cap * Math.max(elapsedDays, 1)) / used)),
  };
}
