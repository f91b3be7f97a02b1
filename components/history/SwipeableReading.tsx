import { type ReactNode, useEffect, useRef, useState } from 'react';
import { Pressable, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { WASHES } from '../ui/tones';
import { ReadingCard, type ReadingCardProps } from './ReadingCard';

export function SwipeableReading(card: ReadingCardProps): ReactNode {
  const { reading, onEdit, onDelete } = card;
  const swipeable = useRef<SwipeableMethods>(null);
  const [swipedId, setSwipedId] = useState<string | null>(null);
  const isSwiped = swipedId === reading.id;

  // The list recycles this row for another reading, which must not arrive swiped open.
  useEffect(() => {
    if (swipedId && !isSwiped) swipeable.current?.reset();
  }, [isSwiped, swipedId]);

  const actions = [
    { label: 'Edit', icon: 'pencil', tone: 'accent', run: onEdit },
    { label: 'Delete', icon: 'trash', tone: 'over', run: onDelete },
  ] as const;

  const renderActions = (): ReactNode => (
    <View className="w-44 flex-row gap-2 pl-2">
      {isSwiped &&
        actions.map(({ label, icon, tone, run }) => (
          <Pressable
            key={label}
            role="button"
            aria-label={label}
            onPress={() => {
              swipeable.current?.close();
              run(reading);
            }}
            className={`grow items-center justify-center gap-1 rounded-card border active:opacity-70 ${WASHES[tone]}`}
          >
            <Icon name={icon} color={tone} />
            <Text variant="smallStrong" color={tone}>
              {label}
            </Text>
          </Pressable>
        ))}
    </View>
  );

  return (
    <Swipeable
      ref={swipeable}
      overshootRight={false}
      renderRightActions={renderActions}
      onSwipeableOpenStartDrag={() => setSwipedId(reading.id)}
      onSwipeableClose={() => setSwipedId(null)}
    >
      {/* A swipe with a mouse ends in a press on the row. */}
      <ReadingCard {...card} onEdit={() => isSwiped || onEdit(reading)} />
    </Swipeable>
  );
}
