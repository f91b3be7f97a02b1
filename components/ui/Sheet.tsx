import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { type ReactNode, useRef } from 'react';
import { Pressable, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, SPRING, widths } from '@/constants/tokens';
import { useLayout } from '@/hooks/useLayout';

import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { Text } from './Text';

const GAP_ABOVE = 24;

interface SheetProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

export function Sheet({ title, onClose, children }: SheetProps): ReactNode {
  const sheet = useRef<BottomSheet>(null);
  const insets = useSafeAreaInsets();
  const { width } = useLayout();
  const slideAway = (): void => sheet.current?.close();

  return (
    <Overlay label={title} onDismiss={onClose}>
      <GestureHandlerRootView>
        <Pressable
          role="button"
          aria-label="Dismiss"
          onPress={slideAway}
          className="flex-1 bg-scrim/80 outline-none"
        />
        {/* By default the sheet, its handle and its background each read as one slider. */}
        <BottomSheet
          ref={sheet}
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          backgroundComponent={null}
          handleComponent={Handle}
          enablePanDownToClose
          enableOverDrag={false}
          animationConfigs={{ ...SPRING, dampingRatio: 1 }}
          topInset={insets.top + GAP_ABOVE}
          style={{ marginHorizontal: Math.max(0, (width - widths.form) / 2) }}
          onClose={onClose}
        >
          <BottomSheetScrollView style={{ backgroundColor: colors.card }}>
            <View
              className="gap-5 px-5"
              style={{ paddingBottom: insets.bottom + GAP_ABOVE }}
              onAccessibilityEscape={onClose}
            >
              <View className="flex-row items-center gap-3">
                <Text role="heading" variant="heading" className="flex-1">
                  {title}
                </Text>
                <IconButton icon="close" label="Close" onPress={slideAway} />
              </View>
              {children}
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
      </GestureHandlerRootView>
    </Overlay>
  );
}

function Handle(): ReactNode {
  return (
    <View className="h-10 items-center rounded-t-sheet bg-card pt-3">
      <View className="h-1 w-10 rounded-full bg-field" />
    </View>
  );
}
