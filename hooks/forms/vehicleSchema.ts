import * as v from 'valibot';

import type { VehicleEntry } from '@/actions/vehicles';
import { isDay } from '@/rules/calendar';
import { capFromYearly, contractMonths } from '@/rules/contract';
import {
  MAX_CONTRACT_MONTHS,
  MAX_NAME_LENGTH,
  MAX_ODOMETER,
  MAX_PLATE_LENGTH,
  MIN_CONTRACT_MONTHS,
} from '@/rules/limits';
import { accept, refuse } from '@/rules/outcome';
import { type Lease, toleranceKindSchema, unitSchema } from '@/rules/records';
import type { Format } from '@/utils/format';

import {
  currency,
  day,
  distance,
  field,
  type FieldReader,
  optional,
  price,
  required,
  text,
} from './fields';
import type { VehicleValues } from './vehicleValues';

const plate: FieldReader<string> = (typed) => text(MAX_PLATE_LENGTH)(typed.toUpperCase());

const details = {
  make: field(required('Enter the make', text(MAX_NAME_LENGTH))),
  model: field(required('Enter the model', text(MAX_NAME_LENGTH))),
  plate: field(required('Enter the plate', plate)),
  unit: unitSchema,
};

function endDate({ startDate }: VehicleValues): FieldReader<string> {
  return (typed) => {
    const end = day('Choose the end date')(typed);
    if (!end.ok || !isDay(startDate)) return end;
    if (typed <= startDate) return refuse('The end date must be after the start date');

    const months = contractMonths(startDate, typed);
    return months < MIN_CONTRACT_MONTHS || months > MAX_CONTRACT_MONTHS
      ? refuse(`A contract runs for ${MIN_CONTRACT_MONTHS} to ${MAX_CONTRACT_MONTHS} months`)
      : end;
  };
}

export function allowance(
  values: VehicleValues,
  format: Format,
): FieldReader<Pick<Lease, 'cap' | 'yearlyAllowance'>> {
  return (typed) => {
    const amount = required(
      'Enter the distance that the contract allows',
      distance(format, 1),
    )(typed);
    if (!amount.ok) return amount;
    // Wrong dates have a message of their own, and nothing is saved until they are right.
    const hasDates = isDay(values.startDate) && endDate(values)(values.endDate).ok;
    if (values.allowancePeriod === 'total' || !hasDates) {
      return accept({ cap: amount.value, yearlyAllowance: null });
    }

    const cap = capFromYearly(amount.value, values.startDate, values.endDate);
    return cap < 1 || cap > MAX_ODOMETER
      ? refuse(
          `That makes ${format.number(cap)} in all. The total must be 1 to ${format.number(MAX_ODOMETER)}`,
        )
      : accept({ cap, yearlyAllowance: amount.value });
  };
}

/** Lease fields are validated only if `values.leased` is set. Some depend on other `values`. */
export function createVehicleSchema(
  values: VehicleValues,
  format: Format,
): v.GenericSchema<Partial<VehicleValues>, VehicleEntry> {
  if (!values.leased) {
    return v.pipe(
      v.object(details),
      v.transform((typed) => ({ details: typed, terms: null })),
    );
  }
  return v.pipe(
    v.object({
      ...details,
      startDate: field(day('Choose the start date')),
      endDate: field(endDate(values)),
      startOdometer: field(required('Enter the odometer on the first day, or 0', distance(format))),
      allowance: field(allowance(values, format)),
      excessPrice: field(optional(price(format))),
      currency: field(optional(currency)),
      tolerance: field(optional(distance(format))),
      toleranceKind: toleranceKindSchema,
      reminderEnabled: v.boolean(),
    }),
    v.transform(
      ({ make, model, plate, unit, allowance: caps, tolerance, toleranceKind, ...terms }) => ({
        details: { make, model, plate, unit },
        terms: {
          ...terms,
          ...caps,
          tolerance: tolerance ? { distance: tolerance, kind: toleranceKind } : null,
        },
      }),
    ),
  );
}
