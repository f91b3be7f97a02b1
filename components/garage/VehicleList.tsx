import type { ReactElement, ReactNode } from 'react';
import { FlatList, Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GUTTER } from '@/constants/tokens';
import { useLayout } from '@/hooks/useLayout';
import type { VehicleRecord } from '@/rules/records';

import { Icon } from '../ui/Icon';

const FAB_SIZE = 60;
const ROUGH_CARD_HEIGHT = 250;

interface VehicleListProps {
  records: VehicleRecord[];
  renderCard: (record: VehicleRecord) => ReactElement;
  above: ReactNode;
  below: ReactNode;
  onAdd: () => void;
}

export function VehicleList({
  records,
  renderCard,
  above,
  below,
  onAdd,
}: VehicleListProps): ReactNode {
  const bottom = useSafeAreaInsets().bottom + GUTTER;
  const { height } = useLayout();

  return (
    <>
      <FlatList
        data={records}
        keyExtractor={({ vehicle }) => vehicle.id}
        renderItem={({ item }) => renderCard(item)}
        initialNumToRender={Math.ceil(height / ROUGH_CARD_HEIGHT)}
        ListHeaderComponent={above ? <View className="gap-3">{above}</View> : null}
        ListFooterComponent={<View className="gap-3">{below}</View>}
        contentContainerStyle={{
          gap: 12,
          paddingHorizontal: GUTTER,
          paddingBottom: bottom + FAB_SIZE + 12,
        }}
      />
      <Pressable
        role="button"
        aria-label="Add vehicle"
        onPress={() => onAdd()}
        className="absolute right-5 justify-center rounded-full border-2 border-canvas bg-accent active:opacity-70"
        style={{ bottom, width: FAB_SIZE, height: FAB_SIZE }}
      >
        <Icon name="add" size={30} color="canvas" />
      </Pressable>
    </>
  );
}
