import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton, type IconButtonProps } from '../ui/IconButton';
import { Text } from '../ui/Text';

interface TopBarProps {
  title: string;
  subtitle?: string;
  action?: IconButtonProps;
  hasBack?: boolean;
}

export function TopBar({ title, subtitle, action, hasBack = true }: TopBarProps): ReactNode {
  const navigation = useNavigation();
  return (
    <View className="flex-row items-center gap-2 px-5 py-3">
      <View className="w-12">
        {hasBack && <IconButton icon="chevron-back" label="Back" onPress={navigation.goBack} />}
      </View>
      <View className="flex-1">
        <Text role="heading" variant="action" numberOfLines={2} className="text-center">
          {title}
        </Text>
        {subtitle && (
          <Text variant="small" color="muted" numberOfLines={1} className="text-center">
            {subtitle}
          </Text>
        )}
      </View>
      <View className="w-12">{action && <IconButton {...action} />}</View>
    </View>
  );
}
