import { type ReactNode, useEffect } from 'react';
import type { ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';

import { SPRING } from '@/constants/tokens';

interface SpringInProps {
  /** How far below its place it starts. Negative drops it from above. */
  from: number;
  style?: ViewStyle;
  children: ReactNode;
}

export function SpringIn({ from, style, children }: SpringInProps): ReactNode {
  const offset = useSharedValue(useReducedMotion() ? 0 : from);
  useEffect(() => offset.set(withSpring(0, SPRING)), [offset]);
  const motion = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  return <Animated.View style={[style, motion]}>{children}</Animated.View>;
}
