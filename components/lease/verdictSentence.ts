import type { Wording } from '@/hooks/useWording';
import { addDays } from '@/rules/calendar';
import { roundOverrun } from '@/rules/figures';
import type { VehicleRecord } from '@/rules/records';
import { EARLY_DAYS, type LeaseStanding } from '@/rules/standing';

/** The verdict in words. `lead` takes the verdict's colour, and `charge` closes the sentence. */
export interface VerdictSentence {
  lead: string;
  rest: string;
  charge?: string;
}

export function verdictSentence(
  { vehicle, readings }: VehicleRecord,
  { lease, state, verdict, current }: LeaseStanding,
  words: Wording,
): VerdictSentence {
  const far = (distance: number): string =>
    words.distance(Math.abs(roundOverrun(distance)), vehicle.unit);

  if (!verdict) {
    const allowance = `${far(lease.cap)}, about ${far(current.monthlyTarget)} a month.`;
    return state === 'ended'
      ? { lead: 'No reading', rest: ` falls within the contract. It allowed ${allowance}` }
      : { lead: 'Your contract', rest: ` allows ${allowance}` };
  }

  const { reading, gap, remaining, projectedExcess: excess, projectedCharge: charge } = verdict;
  function priced(lead: string, rest: string, link: string): VerdictSentence {
    if (charge) return { lead, rest: rest + link, charge: words.money(charge, lease.currency) };
    const isTolerated = excess > 0 && excess <= (lease.tolerance?.distance ?? 0);
    return { lead, rest: `${rest}${isTolerated ? ', within your free tolerance' : ''}.` };
  }

  const ending =
    roundOverrun(excess) === 0
      ? 'right at the cap'
      : `${far(excess)} ${excess > 0 ? 'over' : 'under'} the cap`;
  if (verdict.daysLeft === 0)
    return priced(`You finished ${ending}`, '', '. Expect a charge of about ');

  const pace =
    roundOverrun(gap) === 0
      ? 'Right on pace'
      : `${far(gap)} ${verdict.overPace ? 'over' : 'under'} pace`;
  const lead = remaining < 0 ? `${far(remaining)} past the cap` : pace;
  const atThatReading = reading.date < words.today ? ' at that reading' : '';
  const when = reading === readings.at(-1) ? atThatReading : ` on ${words.day(reading.date)}`;

  if (verdict.early) {
    const from = words.day(addDays(lease.startDate, Math.min(EARLY_DAYS, verdict.totalDays)));
    return {
      lead,
      rest: `${when}. That says little so early: a forecast needs a reading from ${from} or later.`,
    };
  }
  return state === 'ended'
    ? priced(lead, `${when}. At that rate you ended ${ending}`, ' and would owe about ')
    : priced(lead, `${when}. At this rate you end ${ending}`, ' and pay about ');
}
