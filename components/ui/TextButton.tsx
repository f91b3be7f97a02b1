import type { ReactNode } from 'react';
import { Pressable } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';

export interface TextButtonProps {
  label: string;
  onPress: () => void;
}

/** The way on from a message. */
export function TextButton({ label, onPress }: TextButtonProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      className="min-h-12 max-w-full flex-row items-center gap-1 self-start active:opacity-70"
    >
      <Text variant="strong" color="accent" className="shrink">
        {label}
      </Text>
      <Icon name="chevron-forward" size={16} color="accent" />
    </Pressable>
  );
}
