import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ChipProps } from '../ui/Chip';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { INKS } from '../ui/tones';

export function Legend({ keys }: { keys: ChipProps[] }): ReactNode {
  return (
    <View className="flex-row flex-wrap justify-center gap-x-4 gap-y-1">
      {keys.map(({ tone, icon, label }) => (
        <View key={label} className="max-w-full flex-row items-center gap-1">
          <Icon name={icon} size={14} color={INKS[tone]} />
          <Text variant="small" color={INKS[tone]} className="shrink">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}
