import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { RestoreItem, RestorePreview } from '@/actions/restore';
import { useWording } from '@/hooks/useWording';
import { localDay } from '@/rules/calendar';
import { vehicleName } from '@/rules/vehicle';
import { formatDay } from '@/utils/dates';

import { Card } from '../ui/Card';
import { Chip, type ChipProps } from '../ui/Chip';
import { Section } from '../ui/Section';
import { Spread } from '../ui/Spread';
import { Text } from '../ui/Text';
import { TwoLines } from '../ui/TwoLines';
import { Photo } from '../vehicle/Photo';

const CHIPS: Record<RestoreItem['local'], ChipProps> = {
  missing: { tone: 'under', icon: 'add', label: 'Will be added' },
  same: { tone: 'neutral', icon: 'checkmark', label: 'Already here' },
  different: { tone: 'accent', icon: 'swap-horizontal', label: 'Differs from yours' },
  unreadable: { tone: 'accent', icon: 'swap-horizontal', label: 'Yours is unreadable' },
};

export function RestoreSummary({
  preview: { createdAt, items },
}: {
  preview: RestorePreview;
}): ReactNode {
  const words = useWording();
  return (
    <Section
      title={`Backup of ${formatDay(localDay(new Date(createdAt)))}: ${words.count(items.length, 'vehicle')}`}
    >
      {items.map(({ record: { vehicle, lease, readings }, photo, local }) => (
        <Card key={vehicle.id}>
          <View className="flex-row items-center gap-3">
            <Photo
              uri={photo && `data:image/jpeg;base64,${photo}`}
              label={`Photo of ${vehicleName(vehicle)}`}
              size={48}
            />
            <TwoLines
              title={vehicleName(vehicle)}
              detail={[vehicle.plate, words.count(readings.length, 'reading'), lease && 'leased']
                .filter(Boolean)
                .join(' · ')}
            />
          </View>
          <Spread>
            <Chip {...CHIPS[local]} />
          </Spread>
        </Card>
      ))}
      <Text variant="small" color="muted" className="px-2 text-center">
        You are asked before a vehicle is replaced. Vehicles that are not in the backup stay as they
        are.
      </Text>
    </Section>
  );
}
