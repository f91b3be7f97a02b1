import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Unit } from '@/rules/records';

import { Card } from '../ui/Card';
import { Distance } from '../ui/Distance';
import { Labelled } from '../ui/Labelled';
import { Text, type TextColor } from '../ui/Text';

interface StatCardsProps {
  unit: Unit;
  stats: { label: string; value: number | null; detail: string; color?: TextColor }[];
}

/** Key distances side by side, or stacked when large text needs the width. */
export function StatCards({ unit, stats }: StatCardsProps): ReactNode {
  return (
    <View className="flex-row flex-wrap gap-3">
      {stats.map(({ label, value, detail, color }) => (
        <View key={label} className="min-w-[46%] max-w-full grow">
          <Card>
            <Labelled label={label}>
              <Distance value={value} unit={unit} color={color} />
              <Text variant="small" color="muted">
                {detail}
              </Text>
            </Labelled>
          </Card>
        </View>
      ))}
    </View>
  );
}
