import { type ReactNode, useRef } from 'react';
import { View } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GUTTER } from '@/constants/tokens';
import { useLayout } from '@/hooks/useLayout';

import { Footer } from '../page/Footer';
import { Reveal } from './reveal';

/** Distance from the caret to the keyboard. It fits the footer and a multi-line error message. */
const CARET_OFFSET = 190;

const ROOM_ABOVE_FIELD = 12;

interface FormBodyProps {
  /** Stays above the keyboard, except in a short window, where it would cover the focused field. */
  footer?: ReactNode;
  /** As wide as a page, rather than as a form. */
  wide?: boolean;
  children: ReactNode;
}

export function FormBody({ footer, wide = false, children }: FormBodyProps): ReactNode {
  const { bottom } = useSafeAreaInsets();
  const { isShort } = useLayout();
  const scroller = useRef<KeyboardAwareScrollViewRef>(null);
  const content = useRef<View>(null);

  function reveal(field: View): void {
    if (!content.current) return;
    field.measureLayout(content.current, (_, top) =>
      scroller.current?.scrollTo({ y: Math.max(0, top - ROOM_ABOVE_FIELD), animated: false }),
    );
  }

  return (
    <Reveal value={reveal}>
      <KeyboardAwareScrollView
        ref={scroller}
        bottomOffset={isShort ? GUTTER : CARET_OFFSET}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingHorizontal: GUTTER, paddingBottom: bottom + GUTTER }}
      >
        <View
          ref={content}
          collapsable={false}
          className={`w-full gap-4 self-center ${wide ? 'max-w-page' : 'max-w-form'}`}
        >
          {children}
        </View>
      </KeyboardAwareScrollView>
      {footer && (
        <KeyboardStickyView enabled={!isShort} offset={{ opened: bottom }}>
          <Footer>{footer}</Footer>
        </KeyboardStickyView>
      )}
    </Reveal>
  );
}
