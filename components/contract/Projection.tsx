import type { ReactNode } from 'react';

import { useWording } from '@/hooks/useWording';
import type { Unit } from '@/rules/records';
import type { LeaseStanding } from '@/rules/standing';

import { markOf } from '../lease/marks';
import { EARLY_ESTIMATE } from '../lease/phrases';
import { Card } from '../ui/Card';
import { Fact } from '../ui/Fact';
import { Section } from '../ui/Section';

interface ProjectionProps {
  standing: LeaseStanding;
  unit: Unit;
}

export function Projection({ standing, unit }: ProjectionProps): ReactNode {
  const words = useWording();
  const { verdict, current, stale } = standing;
  const note = verdict?.early ? EARLY_ESTIMATE : null;

  return (
    <Section title="Projected distance at end">
      <Card>
        <Fact
          label={
            verdict ? `From your reading of ${words.day(verdict.reading.date)}` : 'Needs a reading'
          }
          value={verdict && words.distance(verdict.projectedDistance, unit)}
          mark={verdict && markOf(verdict.projectedExcess > 0, 'cap')}
          note={note}
        />
        {verdict && stale && (
          <Fact
            label={`If it still ${standing.state === 'ended' ? 'read' : 'reads'} ${words.number(verdict.reading.odometer)}`}
            value={words.distance(current.projectedDistance, unit)}
            note={note}
          />
        )}
      </Card>
    </Section>
  );
}
