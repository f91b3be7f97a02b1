import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';

import type { VehicleValues } from '@/hooks/forms/vehicleValues';

import { ChoiceField } from '../form/ChoiceField';
import { TextField } from '../form/TextField';

const UNITS = [
  { value: 'km', label: 'Kilometres' },
  { value: 'mi', label: 'Miles' },
];

const NAME_INPUT = {
  autoCapitalize: 'words',
  enterKeyHint: 'next',
  submitBehavior: 'submit',
} as const;

export function VehicleFields({ hasReadings }: { hasReadings: boolean }): ReactNode {
  const { setFocus } = useFormContext<VehicleValues>();
  return (
    <>
      <TextField
        name="make"
        label="Make"
        {...NAME_INPUT}
        onSubmitEditing={() => setFocus('model')}
      />
      <TextField
        name="model"
        label="Model"
        {...NAME_INPUT}
        onSubmitEditing={() => setFocus('plate')}
      />
      <TextField name="plate" label="Plate" autoCapitalize="characters" enterKeyHint="done" />
      <ChoiceField
        name="unit"
        label="Distances in"
        options={UNITS}
        hint={
          hasReadings
            ? 'Changing this relabels your readings. It does not convert them.'
            : undefined
        }
      />
    </>
  );
}
