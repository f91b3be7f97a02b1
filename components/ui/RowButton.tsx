import type { ReactNode } from 'react';
import { Pressable } from 'react-native';

import { Icon } from './Icon';
import { TwoLines } from './TwoLines';

interface RowButtonProps {
  title: string;
  detail: string;
  onPress: () => void;
  leading?: ReactNode;
  /** Makes it a fold, open or shut, rather than a way to somewhere else. */
  expanded?: boolean;
}

export function RowButton({
  title,
  detail,
  onPress,
  leading,
  expanded,
}: RowButtonProps): ReactNode {
  const fold = expanded ? 'chevron-up' : 'chevron-down';
  return (
    <Pressable
      role="button"
      aria-label={`${title}, ${detail}`}
      aria-expanded={expanded}
      onPress={() => onPress()}
      className="flex-row items-center gap-3 rounded-card border border-line bg-card p-4 active:opacity-70"
    >
      {leading}
      <TwoLines title={title} detail={detail} />
      <Icon name={expanded === undefined ? 'chevron-forward' : fold} color="muted" />
    </Pressable>
  );
}
