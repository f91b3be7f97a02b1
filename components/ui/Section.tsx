import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

interface SectionProps {
  title: string;
  children?: ReactNode;
}

export function Section({ title, children }: SectionProps): ReactNode {
  return (
    <View className="gap-3">
      <View className="mt-2 flex-row items-center gap-2">
        <View className="h-4 w-1.5 rounded-full bg-accent" />
        <Text role="heading" variant="label" className="flex-1">
          {title}
        </Text>
      </View>
      {children}
    </View>
  );
}
