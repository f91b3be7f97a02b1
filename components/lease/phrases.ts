import type { Wording } from '@/hooks/useWording';
import type { Unit } from '@/rules/records';
import type { LeaseStanding } from '@/rules/standing';

export const EARLY_ESTIMATE = 'Early estimate';

export function remainingPhrase(remaining: number, unit: Unit, words: Wording): string {
  const distance = words.distance(Math.abs(remaining), unit);
  return remaining < 0 ? `over cap by ${distance}` : `${distance} left`;
}

/** The heading over today's figures. It states what they suppose. */
export function currentHeading({ state, verdict, stale }: LeaseStanding, words: Wording): string {
  const when = state === 'ended' ? 'At contract end' : 'Today';
  if (!verdict || !stale) return when;
  return state === 'ended'
    ? `${when}, from your reading of ${words.day(verdict.reading.date)}`
    : `${when}, if it still reads ${words.number(verdict.reading.odometer)}`;
}
