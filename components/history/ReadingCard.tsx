import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { useWording } from '@/hooks/useWording';
import type { Reading, Unit } from '@/rules/records';
import { formatDay, formatDayAndMonth } from '@/utils/dates';

import { Distance } from '../ui/Distance';
import { Icon } from '../ui/Icon';
import { Spread } from '../ui/Spread';
import { Text } from '../ui/Text';

export interface ReadingCardProps {
  reading: Reading;
  previous: Reading | undefined;
  unit: Unit;
  onEdit: (reading: Reading) => void;
  onDelete: (reading: Reading) => void;
}

export function ReadingCard({
  reading,
  previous,
  unit,
  onEdit,
  onDelete,
}: ReadingCardProps): ReactNode {
  const words = useWording();
  const { date, odometer, note } = reading;
  const delta = previous ? words.change(odometer - previous.odometer, unit) : 'First reading';
  const spoken = [`${words.distance(odometer, unit)} on ${formatDay(date)}`, delta, note];

  return (
    <Pressable
      role="button"
      aria-label={spoken.filter(Boolean).join(', ')}
      accessibilityHint="Edits this reading"
      accessibilityActions={[{ name: 'delete', label: 'Delete' }]}
      onAccessibilityAction={() => onDelete(reading)}
      onPress={() => onEdit(reading)}
      className="flex-row items-center gap-2 rounded-card border border-line bg-card py-3 pl-4 pr-3 active:bg-line"
    >
      <View className="flex-1 gap-1">
        <Spread>
          <View>
            <Distance value={odometer} unit={unit} />
            <Text color="muted">{formatDayAndMonth(date)}</Text>
          </View>
          <Text variant="strong" color="soft">
            {delta}
          </Text>
        </Spread>
        {note ? <Text color="soft">{note}</Text> : null}
      </View>
      <Icon name="chevron-forward" color="muted" />
    </Pressable>
  );
}
