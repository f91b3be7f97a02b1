import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { haptics } from '@/utils/haptics';

import { Text } from './Text';

export interface SegmentedProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value | null;
  onChange: (value: Value) => void;
}

/** One choice among a few. The chosen one is outlined as well as gold. */
export function Segmented<Value>({
  label,
  options,
  value,
  onChange,
}: SegmentedProps<Value>): ReactNode {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-2">
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Pressable
            key={option.label}
            role="radio"
            aria-label={option.label}
            aria-checked={chosen}
            style={{ minWidth: `${Math.floor(100 / options.length) - 3}%` }}
            onPress={() => {
              haptics.selection();
              onChange(option.value);
            }}
            className={`min-h-12 max-w-full grow items-center justify-center rounded-control border px-2 active:opacity-70 ${chosen ? 'border-accent bg-accent-wash' : 'border-line bg-card'}`}
          >
            <Text variant="smallStrong" color={chosen ? 'accent' : 'soft'}>
              {option.label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
