import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Svg } from 'react-native-svg';

import { colors } from '@/constants/tokens';
import { DASH } from '@/constants/words';
import { useLayout } from '@/hooks/useLayout';
import { useWording } from '@/hooks/useWording';
import type { LeaseStanding } from '@/rules/standing';

import { figuresMark, verdictChip } from '../lease/marks';
import { currentHeading } from '../lease/phrases';
import { Chip } from '../ui/Chip';
import { HeroCard } from '../ui/HeroCard';
import { Labelled } from '../ui/Labelled';
import { Rule } from '../ui/Rule';
import { Spread } from '../ui/Spread';
import { Text } from '../ui/Text';
import { INKS } from '../ui/tones';
import { Ring, RING_WIDTH } from './Ring';

const RING_GAP = 8;

/** Time elapsed as the outer ring, the cap used as the inner one. */
export function GaugeCard({ standing }: { standing: LeaseStanding }): ReactNode {
  const words = useWording();
  const size = useLayout().isTablet ? 300 : 232;
  const { verdict, current } = standing;

  const chip = verdict ? figuresMark(current) : verdictChip(standing);
  const time = words.percent(current.timeShare);
  const cap = verdict ? words.percent(current.capShare) : DASH;
  const outer = (size - RING_WIDTH) / 2;
  const rings = [
    {
      label: 'Time elapsed',
      place: 'outer ring',
      text: time,
      share: current.timeShare,
      radius: outer,
      color: colors.time,
    },
    {
      label: 'Cap used',
      place: 'inner ring',
      text: cap,
      share: current.capShare,
      radius: outer - RING_WIDTH - RING_GAP,
      color: colors[INKS[chip.tone]],
    },
  ];

  return (
    <HeroCard>
      <View className="items-center gap-4">
        <Text variant="label" color="muted" className="text-center">
          {currentHeading(standing, words)}
        </Text>
        <View
          accessible
          role="img"
          aria-label={`Gauge: ${time} of the contract’s time has passed${verdict ? ` and ${cap} of the cap is used` : ''}. ${chip.label}.`}
        >
          <Svg width={size} height={size} viewBox={`${-size / 2} ${-size / 2} ${size} ${size}`}>
            {rings.map(({ label, share, radius, color }) => (
              <Ring key={label} share={share} radius={radius} color={color} />
            ))}
          </Svg>
          <View className="absolute inset-0 items-center justify-center">
            <Text variant="heroSmall">{cap}</Text>
            <Text variant="label" color="muted">
              of cap
            </Text>
          </View>
        </View>
        <Chip {...chip} />
      </View>
      <Rule />
      <Spread>
        {rings.map(({ label, place, text, color }) => (
          <View key={label} className="max-w-full flex-row gap-2">
            <View className="w-1.5 rounded-full" style={{ backgroundColor: color }} />
            <Labelled label={label}>
              <Text variant="figure">{text}</Text>
              <Text variant="small" color="muted">
                {place}
              </Text>
            </Labelled>
          </View>
        ))}
      </Spread>
    </HeroCard>
  );
}
