import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';

import { useTripForm } from '@/hooks/forms/useTripForm';

import { TextField } from '../form/TextField';
import { Section } from '../ui/Section';
import type { PlanProps } from './BudgetCard';
import { TripResult } from './TripResult';

export function TripCheck({ plan, unit }: PlanProps): ReactNode {
  const { form, trip } = useTripForm();
  return (
    <Section title="Trip check">
      <FormProvider {...form}>
        <TextField
          name="trip"
          label="Trip distance"
          inputMode="numeric"
          suffix={unit}
          hint="There and back, on top of your usual driving. It is not saved."
          problem={trip.ok ? undefined : { message: trip.refusal }}
        />
      </FormProvider>
      {trip.ok && trip.value !== null && <TripResult plan={plan} unit={unit} trip={trip.value} />}
    </Section>
  );
}
