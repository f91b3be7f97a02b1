import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { IconName } from '@/constants/icons';

import { Icon } from './Icon';
import { INKS, type Tone, WASHES } from './tones';

interface IconDiscProps {
  icon: IconName;
  size: number;
  tone?: Tone;
}

export function IconDisc({ icon, size, tone = 'accent' }: IconDiscProps): ReactNode {
  return (
    <View
      className={`items-center justify-center rounded-full border ${WASHES[tone]}`}
      style={{ width: size, height: size }}
    >
      <Icon name={icon} size={size / 2} color={INKS[tone]} />
    </View>
  );
}
