import type { ReactNode } from 'react';

import { useWording } from '@/hooks/useWording';
import { DAYS_PER_MONTH } from '@/rules/calendar';
import { isFinalWeek, type Plan } from '@/rules/planning';
import type { Unit } from '@/rules/records';
import { formatDay } from '@/utils/dates';

import { remainingPhrase } from '../lease/phrases';
import { Distance } from '../ui/Distance';
import { Fact } from '../ui/Fact';
import { HeroCard } from '../ui/HeroCard';
import { Labelled } from '../ui/Labelled';
import { Rule } from '../ui/Rule';
import { Text } from '../ui/Text';

export interface PlanProps {
  plan: Plan;
  unit: Unit;
}

export function BudgetCard({ plan: { lease, verdict, budget }, unit }: PlanProps): ReactNode {
  const words = useWording();
  const remaining = remainingPhrase(verdict.remaining, unit, words);
  const span = `${words.count(budget.days, 'day')} from your reading of ${words.day(verdict.reading.date)} to ${formatDay(lease.endDate)}`;

  return (
    <HeroCard>
      <Labelled label={isFinalWeek(budget) ? 'Budget until the end' : 'Budget per week'}>
        <Distance hero value={budget.perWeek} unit={unit} color="accent" />
      </Labelled>
      <Text color="soft">
        {verdict.remaining < 0
          ? `You are ${remaining}, with ${span}.`
          : `You have ${remaining} for the ${span}.`}
      </Text>
      <Rule />
      <Fact label="Per day" value={words.distance(budget.perDay, unit)} />
      {budget.days > DAYS_PER_MONTH && (
        <Fact label="Per month" value={words.distance(budget.perMonth, unit)} />
      )}
    </HeroCard>
  );
}
