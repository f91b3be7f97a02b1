import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';

export function GarageHeader({ onSettings }: { onSettings: () => void }): ReactNode {
  return (
    <View className="min-h-[72px] flex-row items-center justify-between px-5 py-2">
      <View>
        <Text variant="label" color="accent">
          Leeway
        </Text>
        <Text role="heading" variant="title">
          Garage
        </Text>
      </View>
      <IconButton icon="settings-outline" label="Settings" onPress={onSettings} />
    </View>
  );
}
