import type { ReactNode } from 'react';
import { ActivityIndicator, Pressable } from 'react-native';

import type { IconName } from '@/constants/icons';
import { colors } from '@/constants/tokens';

import { Icon } from './Icon';
import { Text } from './Text';
import { WASHES } from './tones';

const VARIANTS = {
  primary: { box: 'border-accent bg-accent', color: 'canvas' },
  secondary: { box: WASHES.neutral, color: 'ink' },
  danger: { box: WASHES.over, color: 'over' },
} as const;

interface ButtonProps {
  label: string;
  /** A fuller name for screen readers. */
  name?: string;
  onPress: () => void;
  icon?: IconName;
  variant?: keyof typeof VARIANTS;
  busy?: boolean;
}

export function Button({
  label,
  name,
  onPress,
  icon,
  variant = 'primary',
  busy = false,
}: ButtonProps): ReactNode {
  const { box, color } = VARIANTS[variant];
  return (
    <Pressable
      role="button"
      aria-label={name ?? label}
      aria-busy={busy}
      disabled={busy}
      onPress={() => onPress()}
      className={`min-h-14 flex-row items-center justify-center gap-2 rounded-control border px-4 py-2 active:opacity-70 ${box}`}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[color]} />
      ) : (
        icon && <Icon name={icon} color={color} />
      )}
      <Text variant="action" color={color} className="shrink text-center">
        {label}
      </Text>
    </Pressable>
  );
}
