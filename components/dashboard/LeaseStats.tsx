import type { ReactNode } from 'react';

import { useWording } from '@/hooks/useWording';
import { roundOverrun } from '@/rules/figures';
import type { Unit } from '@/rules/records';
import type { LeaseStanding } from '@/rules/standing';

import { markOf, paceMark } from '../lease/marks';
import { currentHeading, EARLY_ESTIMATE, remainingPhrase } from '../lease/phrases';
import { Card } from '../ui/Card';
import { Fact } from '../ui/Fact';
import { Section } from '../ui/Section';
import { StatCards } from './StatCards';

interface LeaseStatsProps {
  standing: LeaseStanding;
  unit: Unit;
}

export function LeaseStats({ standing, unit }: LeaseStatsProps): ReactNode {
  const words = useWording();
  const { lease, state, verdict, current, stale } = standing;
  const isOverCap = current.remaining < 0;
  const costNotes = [
    verdict?.early && EARLY_ESTIMATE,
    verdict && stale && `if not driven since ${words.day(verdict.reading.date)}`,
  ];

  return (
    <>
      <StatCards
        unit={unit}
        stats={[
          { label: 'Used', value: current.used, detail: `of ${words.distance(lease.cap, unit)}` },
          {
            label: 'Remaining',
            value: Math.max(0, current.remaining),
            color: isOverCap ? 'over' : 'ink',
            detail: isOverCap
              ? remainingPhrase(current.remaining, unit, words)
              : `${state === 'ended' ? 'on' : 'until'} ${words.day(verdict && state === 'ended' ? verdict.reading.date : lease.endDate)}`,
          },
        ]}
      />
      <Section title={currentHeading(standing, words)}>
        <Card>
          <Fact label="Expected odometer" value={words.distance(current.expected, unit)} />
          <Fact
            label="Gap vs expected"
            value={verdict && words.change(roundOverrun(current.gap), unit)}
            mark={verdict && paceMark(current)}
          />
          <Fact
            label="Monthly average"
            value={verdict && words.distance(current.monthlyActual, unit)}
            mark={verdict && markOf(current.overMonthlyTarget, 'target')}
            note={verdict?.early ? EARLY_ESTIMATE : null}
          />
          <Fact label="Monthly target" value={words.distance(current.monthlyTarget, unit)} />
          {current.projectedCharge !== null && (
            <Fact
              label="Estimated excess cost"
              value={verdict && words.money(current.projectedCharge, lease.currency)}
              note={costNotes.filter(Boolean).join(', ')}
            />
          )}
          {isOverCap && current.chargeSoFar !== null && (
            <Fact
              label="Overrun cost so far"
              value={words.money(current.chargeSoFar, lease.currency)}
              mark={markOf(true, 'cap')}
            />
          )}
        </Card>
      </Section>
    </>
  );
}
