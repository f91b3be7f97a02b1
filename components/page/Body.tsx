import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GUTTER } from '@/constants/tokens';

interface BodyProps {
  /** As wide as a page, rather than as a form. */
  wide?: boolean;
  children: ReactNode;
}

/** A screen's scrolling content, centred. */
export function Body({ wide = false, children }: BodyProps): ReactNode {
  const { bottom } = useSafeAreaInsets();
  return (
    <ScrollView tabIndex={0} contentContainerClassName="grow px-5">
      <View
        className={`w-full grow gap-3 self-center ${wide ? 'max-w-page' : 'max-w-form'}`}
        style={{ paddingBottom: bottom + GUTTER }}
      >
        {children}
      </View>
    </ScrollView>
  );
}
