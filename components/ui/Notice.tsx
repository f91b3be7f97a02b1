import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { IconName } from '@/constants/icons';

import { Icon } from './Icon';
import { Text } from './Text';
import { TextButton, type TextButtonProps } from './TextButton';
import { INKS, type Tone, WASHES } from './tones';

interface NoticeProps {
  icon: IconName;
  title: string;
  message: string;
  tone?: Tone;
  action?: TextButtonProps;
}

/** Something that the user should know, and what they can do about it. */
export function Notice({ icon, title, message, tone = 'accent', action }: NoticeProps): ReactNode {
  return (
    <View
      className={`flex-row items-start gap-3 rounded-card border px-4 pt-4 ${action ? 'pb-1' : 'pb-4'} ${WASHES[tone]}`}
    >
      <Icon name={icon} size={22} color={INKS[tone]} />
      <View className="flex-1">
        <Text variant="strong">{title}</Text>
        <Text color="soft">{message}</Text>
        {action && <TextButton {...action} />}
      </View>
    </View>
  );
}
