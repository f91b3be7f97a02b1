import type { ReactNode } from 'react';
import { type GestureResponderEvent, View } from 'react-native';
import { Circle, Svg } from 'react-native-svg';

import { colors } from '@/constants/tokens';
import { useLayout } from '@/hooks/useLayout';
import { useMeasuredWidth } from '@/hooks/useMeasuredWidth';
import { useWording, type Wording } from '@/hooks/useWording';
import type { ChartPoint, ChartSeries } from '@/rules/chart';
import type { Unit } from '@/rules/records';
import { formatDay } from '@/utils/dates';

import { markOf, paceMark } from '../lease/marks';
import type { ChipProps } from '../ui/Chip';
import { Axes } from './Axes';
import { Legend } from './Legend';
import { Lines } from './Lines';
import { layOut, nearestPoint } from './plot';

const MAX_ZOOM = 1.3;

const LEASE_KEYS: ChipProps[] = [
  { tone: 'neutral', icon: 'ellipsis-horizontal', label: 'Expected' },
  markOf(false, 'pace'),
  markOf(true, 'pace'),
];

interface OdometerChartProps {
  series: ChartSeries;
  unit: Unit;
  height: number;
  selected: ChartPoint;
  onSelect: (index: number) => void;
}

function describeChart({ points }: ChartSeries, unit: Unit, words: Wording): string {
  const [from, to] = [points[0], points.at(-1)].map(
    (point) => point && `${words.distance(point.odometer, unit)} on ${formatDay(point.date)}`,
  );
  const pace = points.at(-1)?.pace;
  return `Odometer chart, from ${from} to ${to}.${pace ? ` ${paceMark(pace).label} at the last reading.` : ''}`;
}

export function OdometerChart({
  series,
  unit,
  height,
  selected,
  onSelect,
}: OdometerChartProps): ReactNode {
  const words = useWording();
  const [width, onLayout] = useMeasuredWidth();
  // SVG text ignores the system's font scale, so the whole drawing is laid out small and enlarged.
  const zoom = Math.min(useLayout().fontScale, MAX_ZOOM);
  const plot = width > 0 ? layOut(series, width / zoom, height / zoom, words) : null;
  const { expected } = series;

  function selectNearestPoint({ nativeEvent }: GestureResponderEvent): void {
    if (!plot) return;
    const position = { x: nativeEvent.locationX / zoom, y: nativeEvent.locationY / zoom };
    onSelect(nearestPoint(plot, series.points, position));
  }

  return (
    <>
      <View
        accessible
        role="img"
        aria-label={describeChart(series, unit, words)}
        onLayout={onLayout}
        // The enclosing ScrollView takes over the responder on a scroll, which selects no point.
        onStartShouldSetResponder={() => true}
        onResponderRelease={selectNearestPoint}
        // `box-only` makes `locationX` and `locationY` relative to this view, not to an SVG shape.
        style={{ height, pointerEvents: 'box-only' }}
      >
        {plot && (
          <Svg width={width} height={height} viewBox={`0 0 ${width / zoom} ${height / zoom}`}>
            <Axes plot={plot} />
            <Lines plot={plot} series={series} />
            <Circle
              cx={plot.x(selected.day)}
              cy={plot.y(selected.odometer)}
              r={9}
              fill="none"
              stroke={colors.ink}
              strokeWidth={2}
            />
          </Svg>
        )}
      </View>
      {expected && (
        <Legend
          keys={[
            ...LEASE_KEYS,
            {
              tone: 'accent',
              icon: 'remove',
              label: `Cap at ${words.distance(expected.cap, unit)}`,
            },
          ]}
        />
      )}
    </>
  );
}
