import type { ReactNode } from 'react';

import { useWording } from '@/hooks/useWording';
import { formatDay } from '@/utils/dates';

import { EARLY_ESTIMATE } from '../lease/phrases';
import { Card } from '../ui/Card';
import { Fact } from '../ui/Fact';
import { Section } from '../ui/Section';
import type { PlanProps } from './BudgetCard';

export function RecoveryCard({ plan: { verdict, recovery } }: Pick<PlanProps, 'plan'>): ReactNode {
  const words = useWording();
  if (!recovery) return null;

  return (
    <Section title="You are over pace">
      <Card>
        <Fact
          label="Back on pace after"
          value={`${words.count(recovery.parkedDays, 'day')} parked`}
          note={`with no driving from ${words.day(verdict.reading.date)} to ${words.day(recovery.backOnPace)}`}
        />
        <Fact
          label="Cap runs out on"
          value={formatDay(recovery.capRunsOut)}
          note={verdict.early ? EARLY_ESTIMATE : 'if you keep driving at this rate'}
        />
      </Card>
    </Section>
  );
}
