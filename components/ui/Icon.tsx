import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { IconName } from '@/constants/icons';
import { type ColorName, colors } from '@/constants/tokens';

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Always decoration: the words are beside it, or in its control's name. */
export function Icon({ name, size = 20, color = 'ink' }: IconProps): ReactNode {
  return (
    <View
      aria-hidden
      className="items-center justify-center"
      style={{ minWidth: size, minHeight: size }}
    >
      <Ionicons name={name} size={size} color={colors[color]} />
    </View>
  );
}
