import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Announced } from './Announced';
import { IconDisc } from './IconDisc';
import { SpringIn } from './SpringIn';
import { Text } from './Text';

/** A success is short, and fits between the top bar's buttons. An error goes below them. */
const VARIANTS = {
  success: { icon: 'checkmark', tone: 'under', place: 'px-[72px] pt-2', edge: 'border-under-edge' },
  error: { icon: 'alert', tone: 'over', place: 'px-5 pt-[72px]', edge: 'border-over' },
} as const;

interface ToastProps {
  tone: keyof typeof VARIANTS;
  text: string;
}

export function Toast({ tone, text }: ToastProps): ReactNode {
  const { top } = useSafeAreaInsets();
  const variant = VARIANTS[tone];
  return (
    <View
      className={`pointer-events-none absolute inset-x-0 items-center ${variant.place}`}
      style={{ top }}
    >
      <SpringIn from={-64} style={{ width: '100%', maxWidth: tone === 'error' ? 480 : 280 }}>
        <Announced
          text={text}
          className={`min-h-14 flex-row items-center gap-3 rounded-card border bg-scrim px-3 py-2 ${variant.edge}`}
        >
          <IconDisc icon={variant.icon} size={32} tone={variant.tone} />
          <Text variant="strong" className="flex-1">
            {text}
          </Text>
        </Announced>
      </SpringIn>
    </View>
  );
}
