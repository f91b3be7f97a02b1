import { useIsFocused, useNavigation } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useEffect, useRef, useState } from 'react';
import { View } from 'react-native';

import { yearOf } from '@/rules/calendar';
import type { Reading } from '@/rules/records';

import { Section } from '../ui/Section';
import { ReadingCard, type ReadingCardProps } from './ReadingCard';
import { SwipeableReading } from './SwipeableReading';

const ROWS_ON_A_TALL_SCREEN = 16;

interface HistoryListProps extends Pick<ReadingCardProps, 'unit' | 'onEdit' | 'onDelete'> {
  readings: Reading[];
}

export function HistoryList({ readings, ...card }: HistoryListProps): ReactNode {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const list = useRef<FlashListRef<Reading>>(null);
  /** The top row when the screen was last covered, and how far it was scrolled out. */
  const [top, setTop] = useState({ index: 0, hidden: 0 });
  const liveTop = useRef(top);
  useEffect(() => navigation.addListener('blur', () => setTop(liveTop.current)), [navigation]);

  const rows = [...readings].reverse();
  const topIndex = Math.min(top.index, rows.length - 1);

  function renderRow(reading: Reading, index: number): ReactElement {
    const newer = rows[index - 1];
    const year = yearOf(reading.date);
    const Row = isFocused ? SwipeableReading : ReadingCard;
    return (
      <View className="px-5">
        <View className="w-full max-w-form gap-3 self-center pb-2">
          {(!newer || yearOf(newer.date) !== year) && <Section title={year} />}
          <Row reading={reading} previous={rows[index + 1]} {...card} />
        </View>
      </View>
    );
  }

  function trackTop(): void {
    if (!list.current) return;
    const index = Math.max(0, list.current.getFirstVisibleIndex());
    const rowTop = list.current.getLayout(index)?.y ?? 0;
    liveTop.current = {
      index,
      hidden: Math.max(0, list.current.getAbsoluteLastScrollOffset() - rowTop),
    };
  }

  // A covered FlashList can measure its rows as 0 high, and then mounts them all. Until it is
  // back, plain copies of the rows in view stand in its place, for the transitions to show.
  if (!isFocused) {
    return (
      <View className="flex-1 overflow-hidden">
        <View style={{ marginTop: -top.hidden }}>
          {rows.slice(topIndex, topIndex + ROWS_ON_A_TALL_SCREEN).map((reading, offset) => (
            <View key={reading.id}>{renderRow(reading, topIndex + offset)}</View>
          ))}
        </View>
      </View>
    );
  }

  return (
    <FlashList
      ref={list}
      data={rows}
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) => renderRow(item, index)}
      maintainVisibleContentPosition={{ disabled: true }}
      onScroll={trackTop}
      initialScrollIndex={topIndex}
      onLoad={() =>
        top.hidden > 0 && list.current?.scrollToIndex({ index: topIndex, viewOffset: top.hidden })
      }
    />
  );
}
