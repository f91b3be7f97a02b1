import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

interface LabelledProps {
  label: string;
  children: ReactNode;
}

/** A figure under its name, which a screen reader takes as one. */
export function Labelled({ label, children }: LabelledProps): ReactNode {
  return (
    <View accessible className="max-w-full gap-0.5">
      <Text variant="label" color="muted">
        {label}
      </Text>
      {children}
    </View>
  );
}
