import { type ReactNode, useState } from 'react';
import { useFormContext, useFormState, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import type { VehicleValues } from '@/hooks/forms/vehicleValues';
import { useDeviceCurrency } from '@/hooks/useDeviceCurrency';

import { ChoiceField } from '../form/ChoiceField';
import { TextField } from '../form/TextField';
import { RowButton } from '../ui/RowButton';
import { Segmented } from '../ui/Segmented';

const COMMON_CURRENCIES = ['EUR', 'GBP', 'USD'];

const TOLERANCE_KINDS = [
  {
    value: 'deducted',
    label: 'Deducted',
    hint: 'You pay only for the distance beyond the tolerance.',
  },
  {
    value: 'threshold',
    label: 'Threshold',
    hint: 'Once past the tolerance, you pay for all the distance over the cap.',
  },
];

/** The terms that only some contracts have, behind a fold. */
export function FurtherTerms(): ReactNode {
  const { setValue } = useFormContext<VehicleValues>();
  const { unit, currency = '', toleranceKind } = useWatch<VehicleValues>();
  const { errors } = useFormState<VehicleValues>();
  const deviceCurrency = useDeviceCurrency();

  const [open, setOpen] = useState(false);
  if (!open && (errors.currency ?? errors.tolerance)) setOpen(true);

  const codes = new Set([deviceCurrency ?? '', ...COMMON_CURRENCIES, '']);
  return (
    <>
      <RowButton
        title="More terms"
        detail="Currency and free tolerance"
        expanded={open}
        onPress={() => setOpen(!open)}
      />
      {/* Hidden, not removed, so that the form can bring an error in here into view. */}
      <View className={open ? 'gap-4' : 'hidden'}>
        <View className="gap-2">
          <TextField
            name="currency"
            label="Currency"
            optional
            autoCapitalize="characters"
            maxLength={3}
          />
          <Segmented
            label="Common currencies"
            options={[...codes].map((value) => ({ value, label: value || 'None' }))}
            value={currency.toUpperCase()}
            onChange={(code) =>
              setValue('currency', code, { shouldDirty: true, shouldValidate: true })
            }
          />
        </View>
        <TextField
          name="tolerance"
          label="Free tolerance"
          optional
          inputMode="numeric"
          suffix={unit}
          hint="Distance over the cap that is not billed. It changes charges only."
        />
        <ChoiceField
          name="toleranceKind"
          label="How it is billed"
          options={TOLERANCE_KINDS}
          hint={TOLERANCE_KINDS.find(({ value }) => value === toleranceKind)?.hint}
        />
      </View>
    </>
  );
}
