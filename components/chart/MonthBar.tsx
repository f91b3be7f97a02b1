import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useWording } from '@/hooks/useWording';
import type { MonthDistance } from '@/rules/months';
import type { Unit } from '@/rules/records';
import { formatMonth } from '@/utils/dates';

import { markOf } from '../lease/marks';
import { Fact } from '../ui/Fact';

const FILLS = { under: 'bg-under', over: 'bg-over', none: 'bg-accent' };

interface MonthBarProps {
  month: MonthDistance;
  unit: Unit;
  /** Null for a month outside a lease. */
  target: number | null;
  /** The distance that fills the whole width. */
  scale: number;
}

export function MonthBar({
  month: { month, distance, partial },
  unit,
  target,
  scale,
}: MonthBarProps): ReactNode {
  const words = useWording();
  const isOver = target !== null && distance > target;
  // A part month can be over the target already, but is not yet under it.
  const mark = target !== null && (isOver || !partial) ? markOf(isOver, 'target') : null;
  const fill = partial ? 'border border-dashed border-soft' : FILLS[mark?.tone ?? 'none'];

  return (
    <View className="gap-1">
      <Fact
        label={formatMonth(month) + (partial ? ' (part month)' : '')}
        value={words.distance(distance, unit)}
        mark={mark}
      />
      <View aria-hidden className="h-3 justify-center rounded-full bg-well">
        <View
          className={`h-3 rounded-full ${fill}`}
          style={{ width: `${(distance / scale) * 100}%` }}
        />
        {target !== null && (
          <View
            className="absolute h-5 w-0.5 rounded-full bg-ink"
            style={{ left: `${(target / scale) * 100}%` }}
          />
        )}
      </View>
    </View>
  );
}
