import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Headline, type HeadlineProps } from './Headline';

interface EmptyStateProps extends HeadlineProps {
  /** Buttons. */
  children?: ReactNode;
}

export function EmptyState({ children, ...headline }: EmptyStateProps): ReactNode {
  return (
    <View className="w-full max-w-sm grow justify-center gap-6 self-center pb-16 pt-4">
      <Headline {...headline} />
      <View className="gap-3">{children}</View>
    </View>
  );
}
