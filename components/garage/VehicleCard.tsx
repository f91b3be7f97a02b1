import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { useLayout } from '@/hooks/useLayout';
import { useStanding } from '@/hooks/useStanding';
import { useWording } from '@/hooks/useWording';
import type { VehicleRecord } from '@/rules/records';
import { currentOdometer, vehicleName } from '@/rules/vehicle';

import { CapBar } from '../lease/CapBar';
import { verdictChip } from '../lease/marks';
import { remainingPhrase } from '../lease/phrases';
import { Chip } from '../ui/Chip';
import { Distance } from '../ui/Distance';
import { Icon } from '../ui/Icon';
import { Labelled } from '../ui/Labelled';
import { Spread } from '../ui/Spread';
import { Text } from '../ui/Text';
import { VehiclePhoto } from '../vehicle/VehiclePhoto';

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

      <View className="mx-3 mb-3 rounded-card bg-well py-2 pl-4 pr-2">
        <Spread>
          {/* Part of the card for a thumb, but no second button for a screen reader. */}
          <Pressable
            accessible={false}
            tabIndex={-1}
            onPress={() => onOpen(vehicle.id)}
            className="max-w-full grow"
          >
            <Labelled label="Odometer">
              <Distance value={currentOdometer(record)} unit={vehicle.unit} />
            </Labelled>
          </Pressable>
          <Pressable
            role="button"
            aria-label={`Add reading for ${name}`}
            onPress={() => onAddReading(vehicle.id)}
            className="min-h-12 flex-row items-center gap-1 rounded-control border border-accent-edge bg-accent-wash pl-3 pr-4 active:opacity-70"
          >
            <Icon name="add" color="accent" />
            <Text variant="label" color="accent">
              Reading
            </Text>
          </Pressable>
        </Spread>
      </View>
    </View>
  );
}
