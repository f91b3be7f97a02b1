import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Holds a screen's main button, above the home bar. */
export function Footer({ children }: { children: ReactNode }): ReactNode {
  const { bottom } = useSafeAreaInsets();
  return (
    <View className="border-t border-card bg-canvas px-5" style={{ paddingBottom: bottom }}>
      <View className="w-full max-w-form self-center py-3">{children}</View>
    </View>
  );
}
