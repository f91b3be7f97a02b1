import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ChartCard } from '@/components/chart/ChartCard';
import { MonthBars } from '@/components/chart/MonthBars';
import { DrivingStats } from '@/components/dashboard/DrivingStats';
import { LeaseStats } from '@/components/dashboard/LeaseStats';
import { OdometerCard } from '@/components/dashboard/OdometerCard';
import { PlanLink } from '@/components/dashboard/PlanLink';
import { Disclaimer } from '@/components/lease/Disclaimer';
import { StandingNotice } from '@/components/lease/StandingNotice';
import { Body } from '@/components/page/Body';
import { Footer } from '@/components/page/Footer';
import { TopBar } from '@/components/page/TopBar';
import { Button } from '@/components/ui/Button';
import { Columns } from '@/components/ui/Columns';
import { Notice } from '@/components/ui/Notice';
import { Tile } from '@/components/ui/Tile';
import { ReminderNotice } from '@/components/vehicle/ReminderNotice';
import { useToday } from '@/context/TodayContext';
import { useLayout } from '@/hooks/useLayout';
import { useStanding } from '@/hooks/useStanding';
import { useVehicleCommands } from '@/hooks/useVehicleCommands';
import type { Day } from '@/rules/calendar';
import { chartSeries } from '@/rules/chart';
import { planAhead } from '@/rules/planning';
import type { VehicleRecord } from '@/rules/records';
import { vehicleName } from '@/rules/vehicle';

import { forVehicle } from '../forVehicle';
import type { Navigation } from '../routes';

const CHART_HEIGHT = 220;

/** A screen of its own on a phone, and the Garage's right side on a tablet. */
export function Dashboard({ record }: { record: VehicleRecord }): ReactNode {
  const { navigate } = useNavigation<Navigation>();
  const { isTablet, isWide } = useLayout();
  const { archive, bringBack } = useVehicleCommands();
  const today = useToday();
  const standing = useStanding(record);

  const { vehicle } = record;
  const { id: vehicleId, unit, archived } = vehicle;
  const plan = standing && !archived ? planAhead(standing) : null;
  const series = isTablet ? chartSeries(record, today) : null;
  const isReminded = !archived && standing?.lease.reminderEnabled && standing.state !== 'ended';

  const addReading = (date?: Day): void => navigate('ReadingForm', { vehicleId, date });

  return (
    <>
      <TopBar
        title={vehicleName(vehicle)}
        subtitle={vehicle.plate}
        hasBack={!isTablet}
        action={{
          icon: 'pencil',
          label: 'Edit vehicle',
          onPress: () => navigate('VehicleForm', { vehicleId }),
        }}
      />
      <Body wide>
        {archived && (
          <Notice
            tone="neutral"
            icon="archive"
            title="Archived"
            message="Its history is kept, and it sends no reminders."
          />
        )}
        <Columns
          sideBySide={isWide}
          first={
            <>
              <OdometerCard record={record} standing={standing} />
              {standing && (
                <StandingNotice
                  standing={standing}
                  onAddReading={addReading}
                  onArchive={archived ? undefined : () => archive(record)}
                />
              )}
              <View className="flex-row flex-wrap gap-2">
                <Tile
                  icon="list"
                  label="History"
                  onPress={() => navigate('History', { vehicleId })}
                />
                {standing && (
                  <Tile
                    icon="document-text"
                    label="Contract summary"
                    onPress={() => navigate('Contract', { vehicleId })}
                  />
                )}
                <Tile
                  icon="trending-up"
                  label="Chart"
                  onPress={() => navigate('Chart', { vehicleId })}
                />
              </View>
              {plan && (
                <PlanLink plan={plan} unit={unit} onPress={() => navigate('Plan', { vehicleId })} />
              )}
              {isReminded && <ReminderNotice />}
            </>
          }
          second={
            standing ? (
              <LeaseStats standing={standing} unit={unit} />
            ) : (
              <DrivingStats record={record} />
            )
          }
        />
        {series && <ChartCard series={series} unit={unit} height={CHART_HEIGHT} />}
        {standing ? <Disclaimer /> : <MonthBars record={record} />}
      </Body>
      <Footer>
        {archived ? (
          <Button icon="arrow-undo" label="Bring back" onPress={() => bringBack(record)} />
        ) : (
          <Button icon="speedometer" label="Add reading" onPress={addReading} />
        )}
      </Footer>
    </>
  );
}

export const DashboardScreen = forVehicle<'Dashboard'>(Dashboard);
