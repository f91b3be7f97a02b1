import type { ReactNode } from 'react';
import { View } from 'react-native';

interface WellProps {
  focused?: boolean;
  invalid: boolean;
  children: ReactNode;
}

/** The box that a value is entered in. */
export function Well({ focused = false, invalid, children }: WellProps): ReactNode {
  const edge = invalid ? 'border-over' : focused ? 'border-accent' : 'border-field';
  return (
    <View
      className={`min-h-14 flex-row items-center gap-3 rounded-control border bg-well px-4 ${edge}`}
    >
      {children}
    </View>
  );
}
