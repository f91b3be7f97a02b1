import type { ReactNode } from 'react';

import { useWording } from '@/hooks/useWording';
import type { Day } from '@/rules/calendar';
import { isFalselyGreen, type LeaseStanding } from '@/rules/standing';
import { formatDay } from '@/utils/dates';

import { Notice } from '../ui/Notice';

interface StandingNoticeProps {
  standing: LeaseStanding;
  /** With a date, for a reading on another day than today. */
  onAddReading: (date?: Day) => void;
  /** If set, offered once the contract has ended and has a reading on its end date. */
  onArchive?: () => void;
}

/** Prompts the next action for `standing`: adding a missing reading, or archiving the vehicle. */
export function StandingNotice({
  standing,
  onAddReading,
  onArchive,
}: StandingNoticeProps): ReactNode {
  const words = useWording();
  const { lease, state, verdict, stale } = standing;
  const staleWarning =
    verdict && isFalselyGreen(standing)
      ? `You were over pace on ${words.day(verdict.reading.date)}: any figure in green assumes no driving since.`
      : null;

  if (state === 'ended') {
    const isFinal = verdict && !stale;
    const caveat = staleWarning ?? 'There is no reading for that day.';
    return (
      <Notice
        icon="flag"
        title="Contract ended"
        message={`Figures are frozen at ${formatDay(lease.endDate)}.${isFinal ? '' : ` ${caveat}`}`}
        action={
          isFinal
            ? onArchive && { label: 'Returned it? Archive it', onPress: onArchive }
            : { label: 'Add final reading', onPress: () => onAddReading(lease.endDate) }
        }
      />
    );
  }
  if (state === 'no reading') {
    return (
      <Notice
        icon="speedometer"
        title="What does the odometer show today?"
        message="One reading is enough to see your pace."
        action={{ label: 'Add first reading', onPress: onAddReading }}
      />
    );
  }
  return (
    staleWarning && (
      <Notice
        icon="time"
        title="Time for a new reading"
        message={staleWarning}
        action={{ label: 'Add reading now', onPress: onAddReading }}
      />
    )
  );
}
