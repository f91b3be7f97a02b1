import type { ReactNode } from 'react';
import { Circle, Line, Path } from 'react-native-svg';

import { colors } from '@/constants/tokens';
import type { ChartSeries } from '@/rules/chart';

import { type Plot, toneOf } from './plot';

/** With less room than this for each, dots would only thicken the line. */
const ROOM_FOR_A_DOT = 9;

interface LinesProps {
  plot: Plot;
  series: ChartSeries;
}

export function Lines({
  plot: { x, y, left, right, lines },
  series: { points, expected },
}: LinesProps): ReactNode {
  const hasDots =
    points.length <= Math.max(3, (x(points.at(-1)?.day ?? 0) - left) / ROOM_FOR_A_DOT);
  return (
    <>
      {expected && (
        <Line
          x1={left}
          y1={y(expected.from)}
          x2={right}
          y2={y(expected.to)}
          stroke={colors.muted}
          strokeWidth={2}
          strokeDasharray="6 6"
        />
      )}
      {lines.map(([tone, path]) => (
        <Path
          key={tone}
          d={path}
          fill="none"
          stroke={colors[tone]}
          strokeWidth={3}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      ))}
      {hasDots &&
        points.map(
          (point, index) =>
            !point.isLeaseStart && (
              <Circle
                key={index}
                cx={x(point.day)}
                cy={y(point.odometer)}
                r={4}
                fill={colors[toneOf(point)]}
              />
            ),
        )}
    </>
  );
}
