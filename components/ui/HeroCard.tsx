import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '@/constants/tokens';

export function HeroCard({ children }: { children: ReactNode }): ReactNode {
  return (
    <View className="overflow-hidden rounded-hero border-2 border-accent/50">
      <LinearGradient colors={[colors.card, colors.canvas]} style={StyleSheet.absoluteFill} />
      <View className="gap-3 p-5">{children}</View>
    </View>
  );
}
