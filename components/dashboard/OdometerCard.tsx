import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useWording } from '@/hooks/useWording';
import type { VehicleRecord } from '@/rules/records';
import type { LeaseStanding } from '@/rules/standing';
import { currentOdometer } from '@/rules/vehicle';
import { formatAge, formatDay } from '@/utils/dates';

import { verdictChip } from '../lease/marks';
import { verdictSentence } from '../lease/verdictSentence';
import { Chip } from '../ui/Chip';
import { Distance } from '../ui/Distance';
import { HeroCard } from '../ui/HeroCard';
import { Icon } from '../ui/Icon';
import { Rule } from '../ui/Rule';
import { Spread } from '../ui/Spread';
import { Text } from '../ui/Text';
import { INKS } from '../ui/tones';
import { VehiclePhoto } from '../vehicle/VehiclePhoto';

interface OdometerCardProps {
  record: VehicleRecord;
  standing: LeaseStanding | null;
}

/** The dashboard's top card: the odometer and, on a lease, the verdict. */
export function OdometerCard({ record, standing }: OdometerCardProps): ReactNode {
  const words = useWording();
  const last = record.readings.at(-1);
  const chip = standing && verdictChip(standing);
  const sentence = standing && verdictSentence(record, standing, words);
  const withoutReading = standing ? 'At contract start' : 'No reading yet';

  return (
    <HeroCard>
      <View>
        <Spread>
          <Text variant="label" color="muted">
            Odometer
          </Text>
          {chip && <Chip {...chip} />}
        </Spread>
        <Spread>
          <Distance hero value={currentOdometer(record)} unit={record.vehicle.unit} />
          {record.vehicle.photoFile && <VehiclePhoto vehicle={record.vehicle} size={48} />}
        </Spread>
        <View className="flex-row items-center gap-1.5">
          <Icon name="time-outline" size={16} color="muted" />
          <Text color="muted" className="flex-1">
            {last
              ? `${formatDay(last.date)} · ${formatAge(last.date, words.today)}`
              : withoutReading}
          </Text>
        </View>
      </View>
      {chip && sentence && (
        <>
          <Rule />
          <Text color="soft">
            <Text variant="emphasis" color={INKS[chip.tone]}>
              {sentence.lead}
            </Text>
            {sentence.rest}
            {sentence.charge && (
              <Text variant="emphasis" color="accent">
                {sentence.charge}.
              </Text>
            )}
          </Text>
        </>
      )}
    </HeroCard>
  );
}
