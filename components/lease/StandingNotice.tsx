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
}

/** Says when the figures lack a reading, and leads to it. */
export function StandingNotice({ standing, onAddReading }: StandingNoticeProps): ReactNode {
  const words = useWording();
  const { lease, state, verdict, stale } = standing;
  const whyGreen =
    verdict && isFalselyGreen(standing)
      ? `The figures are green only because they assume no driving since ${words.day(verdict.reading.date)}, when you were over pace.`
      : null;

  if (state === 'ended') {
    const isFinal = verdict && !stale;
    const caveat = whyGreen ?? 'There is no reading for that day.';
    return (
      <Notice
        icon="flag"
        title="Contract ended"
        message={`Figures are frozen at ${formatDay(lease.endDate)}.${isFinal ? '' : ` ${caveat}`}`}
        action={
          isFinal
            ? undefined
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
    whyGreen && (
      <Notice
        icon="time"
        title="Time for a new reading"
        message={whyGreen}
        action={{ label: 'Add reading now', onPress: onAddReading }}
      />
    )
  );
}
