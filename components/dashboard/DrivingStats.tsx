import type { ReactNode } from 'react';

import { useWording } from '@/hooks/useWording';
import type { VehicleRecord } from '@/rules/records';
import { distanceLogged, monthlyAverage } from '@/rules/vehicle';

import { StatCards } from './StatCards';

/** The figures of a vehicle without a lease. */
export function DrivingStats({ record }: { record: VehicleRecord }): ReactNode {
  const words = useWording();
  const [first] = record.readings;
  const average = monthlyAverage(record);

  return (
    <StatCards
      unit={record.vehicle.unit}
      stats={[
        {
          label: 'Monthly average',
          value: average,
          detail: first && average !== null ? `since ${words.day(first.date)}` : 'needs two dates',
        },
        {
          label: 'Driven',
          value: distanceLogged(record),
          detail: `over ${words.count(record.readings.length, 'reading')}`,
        },
      ]}
    />
  );
}
