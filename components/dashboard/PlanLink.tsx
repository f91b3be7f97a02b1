import type { ReactNode } from 'react';

import { useWording } from '@/hooks/useWording';
import type { Plan } from '@/rules/planning';
import type { Unit } from '@/rules/records';

import { IconDisc } from '../ui/IconDisc';
import { RowButton } from '../ui/RowButton';

interface PlanLinkProps {
  plan: Plan;
  unit: Unit;
  onPress: () => void;
}

export function PlanLink({ plan: { budget, verdict }, unit, onPress }: PlanLinkProps): ReactNode {
  const words = useWording();
  const { date } = verdict.reading;
  return (
    <RowButton
      leading={<IconDisc icon="navigate" size={44} />}
      title={
        budget.distance > 0
          ? `You can drive ${words.distance(budget.perWeek, unit)} a week`
          : 'Your allowance is used up'
      }
      detail={`${date < words.today ? `Counted from ${words.day(date)}. ` : ''}Plan your budget, check a trip`}
      onPress={onPress}
    />
  );
}
