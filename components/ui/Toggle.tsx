import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { haptics } from '@/utils/haptics';

import { Icon } from './Icon';
import { TwoLines } from './TwoLines';

export interface ToggleProps {
  label: string;
  detail: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** A switch whose whole row is the target. */
export function Toggle({ label, detail, value, onChange }: ToggleProps): ReactNode {
  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={detail}
      onPress={() => {
        haptics.selection();
        onChange(!value);
      }}
      className="min-h-12 flex-row items-center gap-3 active:opacity-70"
    >
      <TwoLines title={label} detail={detail} />
      <View
        className={`w-14 rounded-full border p-1 ${value ? 'items-end border-accent bg-accent' : 'items-start border-field bg-well'}`}
      >
        <View className={`size-6 justify-center rounded-full ${value ? 'bg-canvas' : 'bg-muted'}`}>
          {value && <Icon name="checkmark" size={16} color="accent" />}
        </View>
      </View>
    </Pressable>
  );
}
