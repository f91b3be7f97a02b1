import type { ReactNode } from 'react';

import { DASH } from '@/constants/words';
import { useLayout } from '@/hooks/useLayout';
import { useWording } from '@/hooks/useWording';
import type { Unit } from '@/rules/records';
import { NO_BREAK } from '@/utils/format';

import { Text, type TextColor } from './Text';

const SEVEN_DIGITS = 1_000_000;

interface DistanceProps {
  value: number | null;
  unit: Unit;
  hero?: boolean;
  color?: TextColor;
}

/** A figure in black italics, with its unit beside it. */
export function Distance({ value, unit, hero = false, color }: DistanceProps): ReactNode {
  const words = useWording();
  const { isSmall } = useLayout();
  const heroVariant = isSmall || (value ?? 0) >= SEVEN_DIGITS ? 'heroSmall' : 'hero';

  return (
    <Text variant={hero ? heroVariant : 'figure'} color={value === null ? 'muted' : color}>
      {value === null ? DASH : words.number(value)}
      <Text variant={hero ? 'heroUnit' : 'unit'} color="muted">
        {NO_BREAK + unit}
      </Text>
    </Text>
  );
}
