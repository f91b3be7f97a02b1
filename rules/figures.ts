import { type Day, DAYS_PER_MONTH, daysBetween } from './calendar';
import { PRICE_DECIMALS } from './limits';
import type { Lease } from './records';

export type Pricing = Pick<Lease, 'excessPrice' | 'tolerance'>;

/** Where one odometer value stands against an even use of the cap. */
export interface Pace {
  totalDays: number;
  elapsedDays: number;
  used: number;
  /** An odometer value. */
  expected: number;
  gap: number;
  overPace: boolean;
}

export interface LeaseFigures extends Pace {
  /** Negative past the cap. */
  remaining: number;
  daysLeft: number;
  timeShare: number;
  capShare: number;
  monthlyActual: number;
  monthlyTarget: number;
  overMonthlyTarget: boolean;
  /** Distance driven under the contract by its end, not an odometer value. */
  projectedDistance: number;
  /** Negative when the contract would end within the cap. */
  projectedExcess: number;
  projectedCharge: number | null;
  chargeSoFar: number | null;
}

/** What a distance over the cap is billed, to the cent. Null without a price. */
export function chargeFor({ excessPrice, tolerance }: Pricing, excess: number): number | null {
  if (excessPrice === null) return null;
  const free = tolerance?.distance ?? 0;
  if (excess <= free) return 0;

  const billed = tolerance?.kind === 'deducted' ? excess - free : excess;
  // The price as a whole number, so that half a cent always rounds up.
  const scale = 10 ** PRICE_DECIMALS;
  return Math.round((billed * Math.round(excessPrice * scale)) / (scale / 100)) / 100;
}

export function monthlyTarget({ cap, startDate, endDate }: Lease): number {
  return (cap / daysBetween(startDate, endDate)) * DAYS_PER_MONTH;
}

/** The pace of a lease as a function of an odometer value and a day. */
export function paceOf(lease: Lease): (odometer: number, day: Day) => Pace {
  const { startDate, endDate, startOdometer, cap } = lease;
  const totalDays = daysBetween(startDate, endDate);

  return (odometer, day) => {
    const elapsedDays = Math.min(Math.max(daysBetween(startDate, day), 0), totalDays);
    const used = Math.max(0, odometer - startOdometer);
    const allowed = (cap * elapsedDays) / totalDays;
    return {
      totalDays,
      elapsedDays,
      used,
      expected: startOdometer + allowed,
      gap: used - allowed,
      // Compared as whole numbers: floating point would turn an exact tie red.
      overPace: used * totalDays > cap * elapsedDays,
    };
  };
}

/** The one lease calculation: every figure, had the odometer shown this value on this day. */
export function leaseFigures(lease: Lease, odometer: number, day: Day): LeaseFigures {
  const { cap } = lease;
  const pace = paceOf(lease)(odometer, day);
  const { used, elapsedDays, totalDays } = pace;
  const drivenDays = Math.max(elapsedDays, 1);
  const projectedDistance = (used * totalDays) / drivenDays;

  return {
    ...pace,
    remaining: cap - used,
    daysLeft: totalDays - elapsedDays,
    timeShare: elapsedDays / totalDays,
    capShare: used / cap,
    monthlyActual: (used / drivenDays) * DAYS_PER_MONTH,
    monthlyTarget: monthlyTarget(lease),
    overMonthlyTarget: used * totalDays > cap * drivenDays,
    projectedDistance,
    projectedExcess: projectedDistance - cap,
    projectedCharge: chargeFor(lease, projectedDistance - cap),
    chargeSoFar: chargeFor(lease, used - cap),
  };
}

/** Rounds a gap or an excess for display. One that is over never reads 0. */
export function roundOverrun(distance: number): number {
  return distance > 0 ? Math.max(1, Math.round(distance)) : Math.round(distance);
}
