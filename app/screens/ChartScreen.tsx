import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { ChartCard } from '@/components/chart/ChartCard';
import { MonthBars } from '@/components/chart/MonthBars';
import { Body } from '@/components/page/Body';
import { TopBar } from '@/components/page/TopBar';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Segmented } from '@/components/ui/Segmented';
import { useToday } from '@/context/TodayContext';
import { useLayout } from '@/hooks/useLayout';
import { type ChartRange, chartSeries } from '@/rules/chart';
import { vehicleName } from '@/rules/vehicle';

import { forVehicle, type VehicleScreenProps } from '../forVehicle';

const RANGES = [
  { value: 'so far', label: 'So far' },
  { value: 'whole contract', label: 'Whole contract' },
] as const;

/** Leaves room on the first screenful for the picked point. */
const chartHeight = (windowHeight: number): number =>
  Math.min(Math.max(220, windowHeight * 0.44), 480);

function Chart({ record, navigation, route }: VehicleScreenProps<'Chart'>): ReactNode {
  const { height, isWide } = useLayout();
  const today = useToday();
  const [range, setRange] = useState<ChartRange>();
  const series = chartSeries(record, today, range);

  return (
    <>
      <TopBar title="Chart" subtitle={vehicleName(record.vehicle)} />
      <Body wide>
        {series ? (
          <View className={isWide ? 'flex-row gap-4' : 'gap-3'}>
            <View className={isWide ? 'flex-1 gap-3' : 'gap-3'}>
              {series.range && (
                <Segmented
                  label="Period"
                  options={RANGES}
                  value={series.range}
                  onChange={setRange}
                />
              )}
              <ChartCard series={series} unit={record.vehicle.unit} height={chartHeight(height)} />
            </View>
            <View className={isWide ? 'w-list' : ''}>
              <MonthBars record={record} />
            </View>
          </View>
        ) : (
          <EmptyState
            icon="trending-up"
            title="Add another reading to see the chart"
            message="It takes two readings to draw a line."
          >
            <Button
              icon="add"
              label="Add reading"
              onPress={() => navigation.navigate('ReadingForm', route.params)}
            />
          </EmptyState>
        )}
      </Body>
    </>
  );
}

export const ChartScreen = forVehicle(Chart);
