import type { ReactNode } from 'react';
import { G, Line, Text } from 'react-native-svg';

import { colors } from '@/constants/tokens';

import { LABEL_SIZE, type Plot } from './plot';

const LABEL = { fill: colors.muted, fontSize: LABEL_SIZE, fontWeight: '700' };
/** A date this close to the right edge would be cut off if it were centred. */
const HALF_A_DATE = 16;

export function Axes({ plot }: { plot: Plot }): ReactNode {
  const { left, right, bottom, xTicks, yTicks, capY } = plot;
  return (
    <>
      {yTicks.map(({ at, label }) => (
        <G key={label}>
          <Line x1={left} x2={right} y1={at} y2={at} stroke={colors.line} />
          <Text x={left - 10} y={at + 4} textAnchor="end" {...LABEL}>
            {label}
          </Text>
        </G>
      ))}
      {xTicks.map(({ at, label }) => (
        <G key={label}>
          <Line x1={at} x2={at} y1={bottom} y2={bottom + 6} stroke={colors.field} />
          <Text
            x={Math.min(at, right - HALF_A_DATE)}
            y={bottom + 22}
            textAnchor="middle"
            {...LABEL}
          >
            {label}
          </Text>
        </G>
      ))}
      {capY !== null && (
        <G>
          <Line x1={left} x2={right} y1={capY} y2={capY} stroke={colors.accent} opacity={0.6} />
          <Text x={left + 2} y={capY - 6} {...LABEL} fill={colors.accent}>
            Cap
          </Text>
        </G>
      )}
    </>
  );
}
