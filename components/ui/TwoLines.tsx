import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

interface TwoLinesProps {
  title: string;
  detail: string;
}

/** The words of a row: a name over a quieter line. */
export function TwoLines({ title, detail }: TwoLinesProps): ReactNode {
  return (
    <View className="flex-1">
      <Text variant="strong" numberOfLines={4}>
        {title}
      </Text>
      <Text variant="small" color="muted">
        {detail}
      </Text>
    </View>
  );
}
