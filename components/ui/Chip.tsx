import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { IconName } from '@/constants/icons';

import { Icon } from './Icon';
import { Text } from './Text';
import { INKS, type Tone, WASHES } from './tones';

export interface ChipProps {
  tone: Tone;
  icon: IconName;
  label: string;
}

export function Chip({ tone, icon, label }: ChipProps): ReactNode {
  return (
    <View
      className={`max-w-full flex-row items-center gap-1 rounded-full border py-1 pl-2 pr-3 ${WASHES[tone]}`}
    >
      <Icon name={icon} size={14} color={INKS[tone]} />
      <Text variant="label" color={INKS[tone]} className="shrink">
        {label}
      </Text>
    </View>
  );
}
