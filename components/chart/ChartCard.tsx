import { type ReactNode, useState } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { useWording } from '@/hooks/useWording';
import type { ChartPoint, ChartSeries } from '@/rules/chart';
import { roundOverrun } from '@/rules/figures';
import type { Unit } from '@/rules/records';
import { formatDay } from '@/utils/dates';
import { haptics } from '@/utils/haptics';

import { Card } from '../ui/Card';
import { Distance } from '../ui/Distance';
import { Rule } from '../ui/Rule';
import { Text } from '../ui/Text';
import { OdometerChart } from './OdometerChart';
import { toneOf } from './plot';
import { Stepper } from './Stepper';

interface ChartCardProps {
  series: ChartSeries;
  unit: Unit;
  height: number;
}

/** The chart, and under it the point that is picked: the last one until the user picks another. */
export function ChartCard({ series, unit, height }: ChartCardProps): ReactNode {
  const words = useWording();
  const { points, undrawn } = series;
  const [picked, setPicked] = useState(Infinity);
  const index = Math.min(picked, points.length - 1);
  const point = points[index];
  if (!point) return null;

  function gapOf({ pace, isLeaseStart }: ChartPoint): string {
    if (isLeaseStart) return 'Contract start';
    return pace ? `${words.change(roundOverrun(pace.gap), unit)} vs expected` : '';
  }

  function pick(next: number): void {
    const to = points[next];
    if (!to) return;
    haptics.selection();
    setPicked(next);
    AccessibilityInfo.announceForAccessibility(
      `${formatDay(to.date)}, ${words.distance(to.odometer, unit)}. ${gapOf(to)}`,
    );
  }

  return (
    <Card>
      <OdometerChart series={series} unit={unit} height={height} selected={point} onSelect={pick} />
      {undrawn > 0 && (
        <Text variant="small" color="muted" className="text-center">
          Not drawn: {words.count(undrawn, 'reading')} outside the contract’s dates.
        </Text>
      )}
      <Rule />
      <Stepper
        back={{ label: 'Previous point', onPress: index > 0 ? () => pick(index - 1) : null }}
        forward={{ label: 'Next point', onPress: points[index + 1] ? () => pick(index + 1) : null }}
      >
        <Text variant="label" color="soft" className="text-center">
          {formatDay(point.date)}
        </Text>
      </Stepper>
      <View accessible className="-mt-3 items-center">
        <Distance value={point.odometer} unit={unit} />
        {point.pace && (
          <Text
            variant="strong"
            color={point.isLeaseStart ? 'soft' : toneOf(point)}
            className="text-center"
          >
            {gapOf(point)}
          </Text>
        )}
      </View>
    </Card>
  );
}
