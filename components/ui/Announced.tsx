import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';

interface AnnouncedProps {
  text: string;
  className?: string;
  children: ReactNode;
}

/** A message that a screen reader says as soon as it appears. */
export function Announced({ text, className, children }: AnnouncedProps): ReactNode {
  useAnnouncement(text);
  return (
    <View role="alert" className={className}>
      {children}
    </View>
  );
}
