import { useIsFocused, useNavigation } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { yearOf } from '@/rules/calendar';
import type { Reading } from '@/rules/records';

import { Section } from '../ui/Section';
import { ReadingCard, type ReadingCardProps } from './ReadingCard';
import { SwipeableReading } from './SwipeableReading';

const ROWS_ON_A_TALL_SCREEN = 16;

/** The row at the top of the screen, and how far it is scrolled out. */
interface Place {
  index: number;
  viewOffset: number;
}

interface HistoryListProps extends Pick<ReadingCardProps, 'unit' | 'onEdit' | 'onDelete'> {
  readings: Reading[];
}

/**
 * A FlashList under another screen can measure its rows as 0 high, and then mounts them all. So it
 * exists only while focused, and a still of the rows in view holds its place until it is back there.
 */
export function HistoryList({ readings, ...card }: HistoryListProps): ReactNode {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const list = useRef<FlashListRef<Reading>>(null);
  const place = useRef<Place>({ index: 0, viewOffset: 0 });
  const [still, setStill] = useState<Place | null>(null);
  useEffect(() => navigation.addListener('blur', () => setStill(place.current)), [navigation]);

  const rows = [...readings].reverse();

  function renderRow(reading: Reading, index: number, Row: typeof ReadingCard): ReactElement {
    const newer = rows[index - 1];
    const year = yearOf(reading.date);
    return (
      <View className="px-5">
        <View className="w-full max-w-form gap-3 self-center pb-2">
          {(!newer || yearOf(newer.date) !== year) && <Section title={year} />}
          <Row reading={reading} previous={rows[index + 1]} {...card} />
        </View>
      </View>
    );
  }

  function trackPlace(): void {
    if (!list.current) return;
    const index = Math.max(0, list.current.getFirstVisibleIndex());
    const rowTop = list.current.getLayout(index)?.y ?? 0;
    place.current = { index, viewOffset: list.current.getAbsoluteLastScrollOffset() - rowTop };
  }

  async function returnToPlace(): Promise<void> {
    if (still && still.index + still.viewOffset > 0) await list.current?.scrollToIndex(still);
    setStill(null);
  }

  return (
    <GestureHandlerRootView style={{ flex: 1, overflow: 'hidden' }}>
      {isFocused && (
        <FlashList
          ref={list}
          data={rows}
          keyExtractor={({ id }) => id}
          renderItem={({ item, index }) => renderRow(item, index, SwipeableReading)}
          maintainVisibleContentPosition={{ disabled: true }}
          onScroll={trackPlace}
          onLoad={returnToPlace}
        />
      )}
      {still && (
        <View
          aria-hidden
          className="absolute inset-0 bg-canvas"
          style={{ marginTop: -still.viewOffset }}
        >
          {rows.slice(still.index, still.index + ROWS_ON_A_TALL_SCREEN).map((reading, offset) => (
            <View key={reading.id}>{renderRow(reading, still.index + offset, ReadingCard)}</View>
          ))}
        </View>
      )}
    </GestureHandlerRootView>
  );
}
