import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { useWording } from '@/hooks/useWording';
import type { Unit } from '@/rules/records';
import type { LeftOut, LeftOutReason } from '@/transfer/csv/planImport';
import { formatDay } from '@/utils/dates';

import { Card } from '../ui/Card';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';
import { TextButton } from '../ui/TextButton';

const FIRST_ROWS = 20;
const MORE_ROWS = 200;

const REASONS: Record<LeftOutReason, string> = {
  'no date': 'no date',
  'unreadable date': 'the date needs a day, a month and a year',
  'no such date': 'no such date',
  'future date': 'future date',
  'no odometer': 'no odometer',
  'unreadable odometer': 'the odometer is not a plain number',
  'too high': 'more than an odometer shows',
  'below the lease start': 'less than the odometer at contract start',
  repeat: 'repeat of another row',
  'already logged': 'already in your history',
  'contradicts the history': 'contradicts a reading in your history',
  'breaks the order': 'breaks the order of the other rows',
  'implausible jump': 'implausible jump',
};

interface LeftOutRowsProps {
  rows: LeftOut[];
  unit: Unit;
}

export function LeftOutRows({ rows, unit }: LeftOutRowsProps): ReactNode {
  const words = useWording();
  const [shown, setShown] = useState(FIRST_ROWS);

  return (
    <Section title={`${words.count(rows.length, 'row')} left out`}>
      <Card>
        {rows.slice(0, shown).map(({ line, reason, point }) => (
          <View key={line} accessible>
            <Text color="soft">
              <Text variant="emphasis">Line {line}:</Text> {REASONS[reason]}
            </Text>
            {point && (
              <Text variant="small" color="muted">
                {words.distance(point.odometer, unit)} on {formatDay(point.date)}
              </Text>
            )}
          </View>
        ))}
        {rows.length > shown && (
          <TextButton label="Show more rows" onPress={() => setShown(shown + MORE_ROWS)} />
        )}
      </Card>
    </Section>
  );
}
