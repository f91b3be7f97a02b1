import type { ReactNode } from 'react';

import { useWording } from '@/hooks/useWording';
import { type Budget, isFinalWeek, type Plan } from '@/rules/planning';
import type { Unit } from '@/rules/records';
import type { Format } from '@/utils/format';

import { IconDisc } from '../ui/IconDisc';
import { RowButton } from '../ui/RowButton';

interface PlanLinkProps {
  plan: Plan;
  unit: Unit;
  onPress: () => void;
}

function formatBudgetTitle(budget: Budget, unit: Unit, format: Format): string {
  if (budget.distance === 0) return 'Your allowance is used up';
  if (isFinalWeek(budget)) return `You can drive ${format.distance(budget.distance, unit)} more`;
  return `You can drive ${format.distance(budget.perWeek, unit)} a week`;
}

export function PlanLink({ plan: { budget, verdict }, unit, onPress }: PlanLinkProps): ReactNode {
  const words = useWording();
  const { date } = verdict.reading;
  return (
    <RowButton
      leading={<IconDisc icon="navigate" size={44} />}
      title={formatBudgetTitle(budget, unit, words)}
      detail={`${date < words.today ? `Counted from ${words.day(date)}. ` : ''}Plan your budget, check a trip`}
      onPress={onPress}
    />
  );
}
