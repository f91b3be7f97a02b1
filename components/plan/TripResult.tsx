import type { ReactNode } from 'react';

import { useWording } from '@/hooks/useWording';
import { roundOverrun } from '@/rules/figures';
import { checkTrip } from '@/rules/planning';

import { EARLY_ESTIMATE } from '../lease/phrases';
import { Announced } from '../ui/Announced';
import { Card } from '../ui/Card';
import { Fact } from '../ui/Fact';
import { Notice } from '../ui/Notice';
import type { PlanProps } from './BudgetCard';

interface TripResultProps extends PlanProps {
  trip: number;
}

export function TripResult({ plan, unit, trip }: TripResultProps): ReactNode {
  const words = useWording();
  const { excess, charge, addedCharge } = checkTrip(plan, trip);
  const margin = words.distance(Math.abs(roundOverrun(excess)), unit);
  const lead = plan.verdict.early ? `${EARLY_ESTIMATE}: with` : 'With';

  const answer =
    excess > 0
      ? ({ tone: 'over', icon: 'arrow-up-circle', title: 'It does not fit' } as const)
      : ({ tone: 'under', icon: 'checkmark-circle', title: 'It fits within the cap' } as const);
  const message = `${lead} this trip you end ${margin} ${excess > 0 ? 'over' : 'under'} the cap.`;

  return (
    <>
      <Announced text={message}>
        <Notice {...answer} message={message} />
      </Announced>
      {excess > 0 && charge !== null && addedCharge !== null && (
        <Card>
          <Fact label="The trip adds" value={words.money(addedCharge, plan.lease.currency)} />
          <Fact label="Charge with the trip" value={words.money(charge, plan.lease.currency)} />
        </Card>
      )}
    </>
  );
}
