import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from '../ui/IconButton';

interface Step {
  label: string;
  /** Null at that end. */
  onPress: (() => void) | null;
}

interface StepperProps {
  back: Step;
  forward: Step;
  children: ReactNode;
}

export function Stepper({ back, forward, children }: StepperProps): ReactNode {
  return (
    <View className="flex-row items-center gap-1">
      <IconButton
        icon="chevron-back"
        label={back.label}
        disabled={!back.onPress}
        onPress={() => back.onPress?.()}
      />
      <View className="flex-1 items-center">{children}</View>
      <IconButton
        icon="chevron-forward"
        label={forward.label}
        disabled={!forward.onPress}
        onPress={() => forward.onPress?.()}
      />
    </View>
  );
}
