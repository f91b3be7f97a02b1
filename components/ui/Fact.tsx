import type { ReactNode } from 'react';
import { View } from 'react-native';

import { DASH } from '@/constants/words';

import type { ChipProps } from './Chip';
import { Icon } from './Icon';
import { Spread } from './Spread';
import { Text } from './Text';
import { INKS } from './tones';

interface FactProps {
  label: string;
  /** Null while it cannot be known. */
  value: string | null;
  note?: string | null;
  /** Colours the value, with an arrow for the eye and a word for a screen reader. */
  mark?: ChipProps | null;
}

/** One line of a card: a name and its value. */
export function Fact({ label, value, note, mark }: FactProps): ReactNode {
  const spoken = [`${label}: ${value ?? 'not known yet'}`, mark?.label, note].filter(Boolean);
  return (
    <View accessible role="group" aria-label={spoken.join(', ')}>
      <Spread>
        <Text color="soft">{label}</Text>
        <View className="max-w-full flex-row items-center gap-1">
          {mark && <Icon name={mark.icon} size={14} color={INKS[mark.tone]} />}
          <Text variant="strong" color={mark ? INKS[mark.tone] : 'ink'} className="shrink">
            {value ?? DASH}
          </Text>
        </View>
      </Spread>
      {note ? (
        <Text variant="small" color="muted">
          {note}
        </Text>
      ) : null}
    </View>
  );
}
