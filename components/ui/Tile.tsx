import type { ReactNode } from 'react';
import { Pressable } from 'react-native';

import type { IconName } from '@/constants/icons';

import { Icon } from './Icon';
import { Text } from './Text';

interface TileProps {
  icon: IconName;
  label: string;
  /** A fuller name for screen readers. */
  name?: string;
  onPress: () => void;
}

/** One of a row of buttons, which share its width. */
export function Tile({ icon, label, name, onPress }: TileProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={name ?? label}
      onPress={() => onPress()}
      className="min-h-[72px] grow items-center justify-center gap-1 rounded-control border border-line bg-card px-1 py-2 active:opacity-70"
    >
      <Icon name={icon} size={22} color="accent" />
      <Text variant="smallStrong">{label}</Text>
    </Pressable>
  );
}
