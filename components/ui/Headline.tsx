import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { IconName } from '@/constants/icons';

import { IconDisc } from './IconDisc';
import { Text } from './Text';
import type { Tone } from './tones';

export interface HeadlineProps {
  icon: IconName;
  title: string;
  message: string;
  tone?: Tone;
  iconSize?: number;
}

/** An icon in a disc over a title and a line, centred. */
export function Headline({ icon, title, message, tone, iconSize = 96 }: HeadlineProps): ReactNode {
  return (
    <View className="gap-2">
      <View className="mb-2 items-center">
        <IconDisc icon={icon} size={iconSize} tone={tone} />
      </View>
      <Text role="heading" variant="heading" className="text-center">
        {title}
      </Text>
      <Text color="soft" className="text-center">
        {message}
      </Text>
    </View>
  );
}
