import type { ReactNode } from 'react';
import { View } from 'react-native';

import { type ColorName, colors } from '@/constants/tokens';
import { UNIT_WORDS } from '@/constants/words';
import { useWording } from '@/hooks/useWording';
import type { Unit } from '@/rules/records';
import type { LeaseStanding } from '@/rules/standing';

import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

interface ColourHelpProps {
  standing: LeaseStanding;
  unit: Unit;
  onClose: () => void;
}

/** Explains each colour with the user's own numbers. */
export function ColourHelp({
  standing: { verdict, current },
  unit,
  onClose,
}: ColourHelpProps): ReactNode {
  const words = useWording();
  const time = words.percent(current.timeShare);

  function judged(isOver: boolean, figures: string): { color: ColorName; yours: string } {
    if (!verdict) return { color: 'muted', yours: 'Yours has no colour until there is a reading.' };
    return {
      color: isOver ? 'over' : 'under',
      yours: `Yours is ${isOver ? 'red' : 'green'}: ${figures}.`,
    };
  }

  const topics = [
    {
      title: 'Time: the outer ring',
      rule: 'Always blue. It fills as the contract runs.',
      color: 'time' as const,
      yours: `${time} has passed: ${words.number(current.elapsedDays)} of ${words.count(current.totalDays, 'day')}.`,
    },
    {
      title: 'Distance: the inner ring',
      rule: `Green while the share of your ${UNIT_WORDS[unit].many} used is no more than the share of time passed. Red once it is more.`,
      ...judged(
        current.overPace,
        `${words.percent(current.capShare)} of the cap in ${time} of the time`,
      ),
    },
    {
      title: 'Pace: your monthly average',
      rule: 'Green up to the monthly target, red above it.',
      ...judged(
        current.overMonthlyTarget,
        `${words.distance(current.monthlyActual, unit)} a month, against a target of ${words.distance(current.monthlyTarget, unit)}`,
      ),
    },
  ];

  return (
    <Sheet title="What the colours mean" onClose={onClose}>
      {topics.map(({ title, rule, color, yours }) => (
        <View key={title} className="flex-row gap-3">
          <View className="w-1.5 rounded-full" style={{ backgroundColor: colors[color] }} />
          <View className="flex-1 gap-1">
            <Text role="heading" variant="label" color="muted">
              {title}
            </Text>
            <Text color="soft">{rule}</Text>
            <Text variant="strong">{yours}</Text>
          </View>
        </View>
      ))}
    </Sheet>
  );
}
