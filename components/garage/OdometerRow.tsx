import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { useWording } from '@/hooks/useWording';
import { daysBetween } from '@/rules/calendar';
import type { VehicleRecord } from '@/rules/records';
import { currentOdometer, vehicleName } from '@/rules/vehicle';
import { formatAge } from '@/utils/dates';

import { Distance } from '../ui/Distance';
import { Icon } from '../ui/Icon';
import { Labelled } from '../ui/Labelled';
import { Spread } from '../ui/Spread';
import { Text } from '../ui/Text';

/** The longest interval between monthly readings. An older reading is shown with its age. */
const MAX_RECENT_AGE_DAYS = 31;

interface OdometerRowProps {
  record: VehicleRecord;
  onOpen: () => void;
  onAddReading: () => void;
}

/** The bottom row of a vehicle card: the current odometer and the Add reading button. */
export function OdometerRow({ record, onOpen, onAddReading }: OdometerRowProps): ReactNode {
  const { today } = useWording();
  const lastReading = record.readings.at(-1);
  const isOutdated = lastReading && daysBetween(lastReading.date, today) > MAX_RECENT_AGE_DAYS;

  return (
    <View className="mx-3 mb-3 rounded-card bg-well p-2">
      <Spread>
        {/* Extends the card's touch target without adding a button to the accessibility tree. */}
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={onOpen}
          // The high grow factor takes the free width, so the button stretches only when it wraps.
          className="max-w-full grow-[100] pl-2"
        >
          <Labelled label="Odometer">
            <Distance value={currentOdometer(record)} unit={record.vehicle.unit} />
            {isOutdated && (
              <Text variant="small" color="accent">
                {formatAge(lastReading.date, today)}
              </Text>
            )}
          </Labelled>
        </Pressable>
        <Pressable
          role="button"
          aria-label={`Add reading for ${vehicleName(record.vehicle)}`}
          onPress={onAddReading}
          className="min-h-12 grow flex-row items-center justify-center gap-1 rounded-control border border-accent-edge bg-accent-wash pl-3 pr-4 active:opacity-70"
        >
          <Icon name="add" color="accent" />
          <Text variant="label" color="accent">
            Reading
          </Text>
        </Pressable>
      </Spread>
    </View>
  );
}
