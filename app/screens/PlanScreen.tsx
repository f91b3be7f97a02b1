import type { ReactNode } from 'react';

import { FormBody } from '@/components/form/FormBody';
import { Disclaimer } from '@/components/lease/Disclaimer';
import { TopBar } from '@/components/page/TopBar';
import { BudgetCard } from '@/components/plan/BudgetCard';
import { RecoveryCard } from '@/components/plan/RecoveryCard';
import { TripCheck } from '@/components/plan/TripCheck';
import { Columns } from '@/components/ui/Columns';
import { EmptyState } from '@/components/ui/EmptyState';
import { useLayout } from '@/hooks/useLayout';
import { useStanding } from '@/hooks/useStanding';
import { planAhead } from '@/rules/planning';
import { vehicleName } from '@/rules/vehicle';

import { forVehicle, type VehicleScreenProps } from '../forVehicle';

function Plan({ record }: VehicleScreenProps<'Plan'>): ReactNode {
  const { isTablet } = useLayout();
  const standing = useStanding(record);
  const plan = standing && planAhead(standing);
  const { unit } = record.vehicle;

  return (
    <>
      <TopBar title="Plan" subtitle={vehicleName(record.vehicle)} />
      <FormBody wide={isTablet}>
        {plan ? (
          <Columns
            sideBySide={isTablet}
            first={
              <>
                <BudgetCard plan={plan} unit={unit} />
                <RecoveryCard plan={plan} />
              </>
            }
            second={<TripCheck plan={plan} unit={unit} />}
          />
        ) : (
          <EmptyState
            icon="flag"
            title="Nothing left to plan"
            message="The contract has run its course."
          />
        )}
        <Disclaimer />
      </FormBody>
    </>
  );
}

export const PlanScreen = forVehicle(Plan);
