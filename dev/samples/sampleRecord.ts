import { addDays, addMonths, type Day } from '@/rules/calendar';
import type { Lease, Reading, Vehicle, VehicleRecord } from '@/rules/records';

const NOTES = [null, 'Annual service', null, null, 'Back from the coast', null, 'Winter tyres on'];

/** A made-up car, described in days before today. */
export interface Sample {
  vehicle: Pick<Vehicle, 'make' | 'model' | 'plate'> & Partial<Vehicle>;
  lease?: Partial<Lease> & { months: number; cap: number };
  /** How long ago its lease, or else its log, began. Negative for one that is yet to. */
  age: number;
  startOdometer?: number;
  /** The distance driven a day, at first and of late. */
  daily: [number, number];
  /** The days between its readings, and since the last one. */
  every?: number;
  lastRead: number;
  note?: string;
}

export function sampleRecord(id: string, sample: Sample, today: Day): VehicleRecord {
  const { vehicle, lease, age, startOdometer = 0, daily, every = 30, lastRead, note } = sample;
  const startDate = addDays(today, -age);
  const stamps = { createdAt: `${today}T08:00:00.000Z`, updatedAt: `${today}T08:00:00.000Z` };

  const readings: Reading[] = [];
  for (let day = age - lastRead; day > 0; day -= every) {
    const average = daily[0] + ((daily[1] - daily[0]) * day) / (2 * age);
    const seasons = 9 * Math.min(...daily) * Math.sin(day / 29);
    readings.push({
      id: `${id}-${day}`,
      date: addDays(startDate, day),
      odometer: Math.round(startOdometer + average * day + seasons),
      note: note ?? NOTES[readings.length % NOTES.length] ?? null,
      ...stamps,
    });
  }

  return {
    vehicle: { id, unit: 'km', photoFile: null, archived: false, ...stamps, ...vehicle },
    lease: lease
      ? {
          startDate,
          endDate: addMonths(startDate, lease.months),
          startOdometer,
          yearlyAllowance: null,
          excessPrice: 0.1,
          currency: 'EUR',
          tolerance: null,
          reminderEnabled: false,
          reminderIds: [],
          ...lease,
        }
      : null,
    readings: readings.reverse(),
  };
}
