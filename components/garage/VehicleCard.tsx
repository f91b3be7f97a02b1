import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { useLayout } from '@/hooks/useLayout';
import { useStanding } from '@/hooks/useStanding';
import { useWording } from '@/hooks/useWording';
import type { VehicleRecord } from '@/rules/records';
import { vehicleName } from '@/rules/vehicle';

import { CapBar } from '../lease/CapBar';
import { verdictChip } from '../lease/marks';
import { remainingPhrase } from '../lease/phrases';
import { Chip } from '../ui/Chip';
import { Icon } from '../ui/Icon';
import { Spread } from '../ui/Spread';
import { Text } from '../ui/Text';
import { VehiclePhoto } from '../vehicle/VehiclePhoto';
import { OdometerRow } from './OdometerRow';

interface VehicleCardProps {
  record: VehicleRecord;
  /** Its dashboard is showing beside the list. */
  selected: boolean;
  onOpen: (vehicleId: string) => void;
  onAddReading: (vehicleId: string) => void;
}

export function VehicleCard({
  record,
  selected,
  onOpen,
  onAddReading,
}: VehicleCardProps): ReactNode {
  const words = useWording();
  const { isSmall } = useLayout();
  const { vehicle } = record;
  const name = vehicleName(vehicle);

  const standing = useStanding(record);
  const chip = standing && verdictChip(standing);
  const ended = standing?.state === 'ended' ? 'Ended, ' : '';
  const remaining =
    standing && ended + remainingPhrase(standing.current.remaining, vehicle.unit, words);
  const spoken = [name, vehicle.plate, chip?.label, remaining, selected && 'selected'];

  return (
    <View
      className={`overflow-hidden rounded-hero border bg-card ${selected ? 'border-accent' : 'border-line'}`}
    >
      <View className="absolute -right-12 -top-14 size-40 rounded-full bg-accent/5" />
      <View className="absolute -inset-x-px -top-px h-20 rounded-hero border-t-4 border-accent" />
      <Pressable
        role="button"
        aria-label={spoken.filter(Boolean).join(', ')}
        onPress={() => onOpen(vehicle.id)}
        className="gap-3 p-4 pt-5 active:opacity-70"
      >
        <View className="flex-row items-center gap-3">
          <VehiclePhoto vehicle={vehicle} size={isSmall ? 48 : 64} />
          <View className="flex-1 gap-1">
            <Text variant="heading" numberOfLines={2}>
              {name}
            </Text>
            <Text variant="label" color="soft">
              {vehicle.plate}
            </Text>
          </View>
          <Icon
            name={selected ? 'chevron-forward-circle' : 'chevron-forward'}
            size={24}
            color={selected ? 'accent' : 'muted'}
          />
        </View>
        {chip && (
          <>
            <Spread>
              <Chip {...chip} />
              <Text color="soft">{remaining}</Text>
            </Spread>
            <CapBar verdict={standing.verdict} />
          </>
        )}
      </Pressable>
      <OdometerRow
        record={record}
        onOpen={() => onOpen(vehicle.id)}
        onAddReading={() => onAddReading(vehicle.id)}
      />
    </View>
  );
}
