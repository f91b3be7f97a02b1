import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useWording } from '@/hooks/useWording';
import type { VehicleRecord } from '@/rules/records';
import { leaseStartPoint } from '@/rules/timeline';
import { vehicleName } from '@/rules/vehicle';
import { formatDay } from '@/utils/dates';

import { Card } from '../ui/Card';
import { TwoLines } from '../ui/TwoLines';
import { VehiclePhoto } from '../vehicle/VehiclePhoto';

/** Which car a reading is for, and where its odometer last stood. */
export function LastReading({
  record: { vehicle, lease, readings },
}: {
  record: VehicleRecord;
}): ReactNode {
  const words = useWording();
  const point = readings.at(-1) ?? (lease && leaseStartPoint(lease));
  const source = readings.length > 0 ? 'Last reading' : 'Contract start';

  return (
    <Card>
      <View accessible className="flex-row items-center gap-3">
        <VehiclePhoto vehicle={vehicle} size={48} />
        <TwoLines
          title={vehicleName(vehicle)}
          detail={
            point
              ? `${source} ${words.distance(point.odometer, vehicle.unit)}, ${formatDay(point.date)}`
              : 'This is its first reading'
          }
        />
      </View>
    </Card>
  );
}
