import type { ReactNode } from 'react';
import { View } from 'react-native';

interface ColumnsProps {
  sideBySide: boolean;
  first: ReactNode;
  second: ReactNode;
}

export function Columns({ sideBySide, first, second }: ColumnsProps): ReactNode {
  const column = sideBySide ? 'flex-1 gap-3' : 'gap-3';
  return (
    <View className={sideBySide ? 'flex-row gap-4' : 'gap-3'}>
      <View className={column}>{first}</View>
      <View className={column}>{second}</View>
    </View>
  );
}
