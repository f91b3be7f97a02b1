import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ArchivedVehicles } from '@/components/garage/ArchivedVehicles';
import { GarageHeader } from '@/components/garage/GarageHeader';
import { StorageNotices } from '@/components/garage/StorageNotices';
import { VehicleCard } from '@/components/garage/VehicleCard';
import { VehicleList } from '@/components/garage/VehicleList';
import { Body } from '@/components/page/Body';
import { Screen } from '@/components/page/Screen';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { useGarage } from '@/context/GarageContext';
import { useLayout } from '@/hooks/useLayout';
import { findRecord } from '@/rules/vehicle';

import type { ScreenProps } from '../routes';
import { useReminderTaps } from '../useReminderTaps';
import { useDashboardFollowsWidth, useShowDashboard } from '../useSplitView';
import { Dashboard } from './DashboardScreen';

export function GarageScreen({ navigation, route }: ScreenProps<'Garage'>): ReactNode {
  const { records, unreadable, readOnly } = useGarage();
  const { isTablet } = useLayout();
  const showDashboard = useShowDashboard();
  useDashboardFollowsWidth();
  useReminderTaps();

  const active = records.filter(({ vehicle }) => !vehicle.archived);
  const selected = isTablet
    ? (findRecord(records, route.params?.selectedId) ?? active[0])
    : undefined;
  const addVehicle = (): void => navigation.navigate('VehicleForm', {});
  const addReading = (vehicleId: string): void => navigation.navigate('ReadingForm', { vehicleId });

  const notices = (readOnly || unreadable.length > 0) && (
    <StorageNotices unreadable={unreadable} readOnly={readOnly} />
  );
  const archived = (
    <ArchivedVehicles
      records={records.filter(({ vehicle }) => vehicle.archived)}
      onOpen={showDashboard}
    />
  );

  return (
    <Screen>
      <View className="flex-1 flex-row">
        <View className={selected ? 'w-list border-r border-card' : 'flex-1'}>
          <GarageHeader onSettings={() => navigation.navigate('Settings')} />
          {active.length > 0 ? (
            <VehicleList
              records={active}
              above={notices}
              below={archived}
              onAdd={addVehicle}
              renderCard={(record) => (
                <VehicleCard
                  record={record}
                  selected={record === selected}
                  onOpen={showDashboard}
                  onAddReading={addReading}
                />
              )}
            />
          ) : (
            <Body>
              {notices}
              <EmptyState
                icon="car-sport"
                title={
                  records.length + unreadable.length === 0
                    ? 'Add your first vehicle'
                    : 'Add your next vehicle'
                }
                message="Log its odometer, and know early whether a lease will go over its mileage cap."
              >
                <Button icon="add" label="Add vehicle" onPress={addVehicle} />
                <Button
                  variant="secondary"
                  label="Restore a backup"
                  onPress={() => navigation.navigate('Restore')}
                />
              </EmptyState>
              {archived}
            </Body>
          )}
        </View>
        {selected && (
          <View key={selected.vehicle.id} className="flex-1">
            <Dashboard record={selected} />
          </View>
        )}
      </View>
    </Screen>
  );
}
