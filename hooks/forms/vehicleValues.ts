import type { Lease, ToleranceKind, Unit, VehicleRecord } from '@/rules/records';
import type { Format } from '@/utils/format';

/** The vehicle form as it is typed. */
export type VehicleValues = {
  make: string;
  model: string;
  plate: string;
  unit: Unit;
  leased: boolean;
  startDate: string;
  endDate: string;
  startOdometer: string;
  allowancePeriod: 'total' | 'year';
  allowance: string;
  excessPrice: string;
  currency: string;
  tolerance: string;
  toleranceKind: ToleranceKind;
  reminderEnabled: boolean;
};

export interface Suggestions {
  unit: Unit;
  currency: Lease['currency'];
}

export function toVehicleValues(
  record: VehicleRecord | undefined,
  suggested: Suggestions,
  format: Format,
): VehicleValues {
  const { vehicle, lease } = record ?? {};
  const excessPrice = lease?.excessPrice ?? null;
  return {
    make: vehicle?.make ?? '',
    model: vehicle?.model ?? '',
    plate: vehicle?.plate ?? '',
    unit: vehicle?.unit ?? suggested.unit,
    leased: Boolean(lease),
    startDate: lease?.startDate ?? '',
    endDate: lease?.endDate ?? '',
    startOdometer: String(lease?.startOdometer ?? ''),
    allowancePeriod: lease?.yearlyAllowance ? 'year' : 'total',
    allowance: String(lease?.yearlyAllowance ?? lease?.cap ?? ''),
    excessPrice: excessPrice === null ? '' : format.price(excessPrice, null),
    currency: (lease ?? suggested).currency ?? '',
    tolerance: String(lease?.tolerance?.distance ?? ''),
    toleranceKind: lease?.tolerance?.kind ?? 'deducted',
    reminderEnabled: lease?.reminderEnabled ?? false,
  };
}
