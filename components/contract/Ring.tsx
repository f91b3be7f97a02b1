import type { ReactNode } from 'react';
import { Circle } from 'react-native-svg';

import { colors } from '@/constants/tokens';

export const RING_WIDTH = 16;

interface RingProps {
  radius: number;
  share: number;
  color: string;
}

/** A ring around the origin. Past 100% a second, outlined lap runs over the first. */
export function Ring({ radius, share, color }: RingProps): ReactNode {
  const length = 2 * Math.PI * radius;

  const arc = (part: number, stroke: string, width = RING_WIDTH): ReactNode =>
    part > 0 && (
      <Circle
        r={radius}
        fill="none"
        stroke={stroke}
        strokeWidth={width}
        strokeLinecap="round"
        strokeDasharray={[Math.min(1, part) * length, length]}
        transform="rotate(-90)"
      />
    );

  return (
    <>
      {arc(1, colors.line)}
      {arc(share, color)}
      {arc(share - 1, colors.ink, RING_WIDTH + 4)}
      {arc(share - 1, color, RING_WIDTH - 2)}
    </>
  );
}
