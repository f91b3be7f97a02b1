import { DAYS_PER_MONTH } from './calendar';
import type { Vehicle, VehicleRecord } from './records';
import { dailyAverage } from './timeline';

export function vehicleName({ make, model }: Pick<Vehicle, 'make' | 'model'>): string {
  return `${make} ${model}`;
}

/** The last reading, or the lease's start odometer while there is none. */
export function currentOdometer({ readings, lease }: VehicleRecord): number | null {
  return readings.at(-1)?.odometer ?? lease?.startOdometer ?? null;
}

export function distanceLogged({ readings }: VehicleRecord): number {
  return (readings.at(-1)?.odometer ?? 0) - (readings[0]?.odometer ?? 0);
}

/** From the first reading to the last. It needs two different dates. */
export function monthlyAverage({ readings }: VehicleRecord): number | null {
  const daily = dailyAverage(readings);
  return daily === null ? null : daily * DAYS_PER_MONTH;
}

/** The Garage's order: as the vehicles were added. */
export function inGarageOrder(records: readonly VehicleRecord[]): VehicleRecord[] {
  const key = ({ vehicle }: VehicleRecord): string => vehicle.createdAt + vehicle.id;
  return [...records].sort((a, b) => (key(a) < key(b) ? -1 : 1));
}

export function findRecord(
  records: readonly VehicleRecord[],
  id: string | null | undefined,
): VehicleRecord | undefined {
  return records.find(({ vehicle }) => vehicle.id === id);
}
