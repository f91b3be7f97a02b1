import type { Lease, Reading, Vehicle, VehicleRecord } from '@/rules/records';

const STAMP = '2025-01-01T09:00:00.000Z';

/** Two years from 1 January 2025 and 30,000 km at 0.10: the lease of the acceptance checks. */
export function aLease(changes: Partial<Lease> = {}): Lease {
  return {
    startDate: '2025-01-01',
    endDate: '2027-01-01',
    startOdometer: 0,
    cap: 30000,
    yearlyAllowance: null,
    excessPrice: 0.1,
    currency: null,
    tolerance: null,
    reminderEnabled: false,
    reminderIds: [],
    ...changes,
  };
}

export function aReading(date: string, odometer: number, note: string | null = null): Reading {
  return { id: `${date}/${odometer}`, date, odometer, note, createdAt: STAMP, updatedAt: STAMP };
}

type RecordParts = Partial<Vehicle> & {
  lease?: Lease | null;
  readings?: [date: string, odometer: number, note?: string][];
};

export function aRecord({
  lease = null,
  readings = [],
  ...vehicle
}: RecordParts = {}): VehicleRecord {
  return {
    vehicle: {
      id: 'peugeot',
      make: 'Peugeot',
      model: '308',
      plate: 'AB-123-CD',
      unit: 'km',
      photoFile: null,
      archived: false,
      createdAt: STAMP,
      updatedAt: STAMP,
      ...vehicle,
    },
    lease,
    readings: readings.map((reading) => aReading(...reading)),
  };
}
