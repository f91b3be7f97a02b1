import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { View } from 'react-native';

import { UNIT_WORDS } from '@/constants/words';
import { useContractEcho } from '@/hooks/forms/useContractEcho';
import type { VehicleValues } from '@/hooks/forms/vehicleValues';
import { useWording } from '@/hooks/useWording';
import { addMonths } from '@/rules/calendar';
import { contractMonths } from '@/rules/contract';
import { formatDay } from '@/utils/dates';

import { ChoiceField } from '../form/ChoiceField';
import { DateField } from '../form/DateField';
import { TextField } from '../form/TextField';
import { Segmented } from '../ui/Segmented';

const USUAL_MONTHS = 36;
const LENGTHS = [24, USUAL_MONTHS, 48].map((value) => ({ value, label: `${value} months` }));

const PERIODS = [
  { value: 'total', label: 'In total' },
  { value: 'year', label: 'Per year' },
];

export function LeaseFields(): ReactNode {
  const { setValue } = useFormContext<VehicleValues>();
  const { values, allowanceLine, priceLine } = useContractEcho();
  const { today } = useWording();
  const { unit, startDate, endDate } = values;
  const start = startDate || today;

  function setLength(months: number): void {
    const options = { shouldDirty: true, shouldValidate: true };
    setValue('startDate', start, options);
    setValue('endDate', addMonths(start, months), options);
  }

  return (
    <>
      <DateField name="startDate" label="Start date" suggestion={today} affects={['endDate']} />
      <View className="gap-2">
        <DateField name="endDate" label="End date" suggestion={addMonths(start, USUAL_MONTHS)} />
        <Segmented
          label="Contract length"
          options={LENGTHS}
          value={startDate && endDate ? contractMonths(startDate, endDate) : null}
          onChange={setLength}
        />
      </View>
      <TextField
        name="startOdometer"
        label="Odometer at contract start"
        inputMode="numeric"
        suffix={unit}
        hint={`What it showed ${startDate ? `on ${formatDay(startDate)}, ` : 'on '}the lease’s first day: about 0 for a new car. You add today’s reading after saving.`}
      />
      <ChoiceField name="allowancePeriod" label="Your contract’s mileage" options={PERIODS} />
      <TextField
        name="allowance"
        label={values.allowancePeriod === 'total' ? 'Total cap' : 'Yearly allowance'}
        inputMode="numeric"
        suffix={unit}
        hint={allowanceLine}
      />
      <TextField
        name="excessPrice"
        label={`Excess price per ${UNIT_WORDS[unit].one}`}
        optional
        inputMode="decimal"
        suffix={values.currency.toUpperCase()}
        hint={priceLine}
      />
    </>
  );
}
