import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { useWording } from '@/hooks/useWording';
import { monthlyTarget } from '@/rules/figures';
import { distancePerMonth, isLeaseMonth } from '@/rules/months';
import type { VehicleRecord } from '@/rules/records';
import { formatMonth } from '@/utils/dates';

import { Card } from '../ui/Card';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';
import { MonthBar } from './MonthBar';
import { Stepper } from './Stepper';

const MONTHS_A_PAGE = 6;
const HEADROOM = 1.05;

export function MonthBars({
  record: { vehicle, lease, readings },
}: {
  record: VehicleRecord;
}): ReactNode {
  const words = useWording();
  const [pagesBack, setPagesBack] = useState(0);

  const months = distancePerMonth(readings);
  const end = months.length - pagesBack * MONTHS_A_PAGE;
  const shown = months.slice(Math.max(0, end - MONTHS_A_PAGE), end);
  const [first, last] = [shown[0], shown.at(-1)];
  if (!first || !last) return null;

  const target = lease && monthlyTarget(lease);
  const scale = HEADROOM * Math.max(1, target ?? 0, ...shown.map(({ distance }) => distance));

  return (
    <Section title="Distance per month">
      <Card>
        {months.length > MONTHS_A_PAGE && (
          <Stepper
            back={{
              label: 'Earlier months',
              onPress: first === months[0] ? null : () => setPagesBack(pagesBack + 1),
            }}
            forward={{
              label: 'Later months',
              onPress: pagesBack === 0 ? null : () => setPagesBack(pagesBack - 1),
            }}
          >
            <Text variant="label" color="soft" className="text-center">
              {formatMonth(first.month)} to {formatMonth(last.month)}
            </Text>
          </Stepper>
        )}
        {shown.map((month) => (
          <MonthBar
            key={month.month}
            month={month}
            unit={vehicle.unit}
            target={lease && isLeaseMonth(month.month, lease) ? target : null}
            scale={scale}
          />
        ))}
        {target !== null && (
          <View className="mt-1 flex-row items-center justify-center gap-2">
            <View className="h-4 w-0.5 rounded-full bg-ink" />
            <Text variant="small" color="soft" className="shrink">
              Monthly target: {words.distance(target, vehicle.unit)}
            </Text>
          </View>
        )}
      </Card>
    </Section>
  );
}
