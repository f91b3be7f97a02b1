import type { ReactNode } from 'react';
import { Pressable } from 'react-native';

import type { IconName } from '@/constants/icons';

import { Icon } from './Icon';

export interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  disabled?: boolean;
}

export function IconButton({ icon, label, onPress, disabled = false }: IconButtonProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      className="size-12 items-center justify-center rounded-full border border-line bg-card active:opacity-70"
    >
      <Icon name={icon} size={22} color={disabled ? 'line' : 'ink'} />
    </Pressable>
  );
}
