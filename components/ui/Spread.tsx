import type { ReactNode } from 'react';
import { View } from 'react-native';

/** Its children at the two ends of a line, or on two lines when they do not fit. */
export function Spread({ children }: { children: ReactNode }): ReactNode {
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
      {children}
    </View>
  );
}
