import type { ReactNode } from 'react';
import { View } from 'react-native';

import { HistoryList } from '@/components/history/HistoryList';
import { Body } from '@/components/page/Body';
import { Footer } from '@/components/page/Footer';
import { TopBar } from '@/components/page/TopBar';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { useGarage } from '@/context/GarageContext';
import { useToast } from '@/context/ToastContext';
import { useDeleteReading } from '@/hooks/useDeleteReading';
import { useTask } from '@/hooks/useTask';
import { vehicleName } from '@/rules/vehicle';

import { forVehicle, type VehicleScreenProps } from '../forVehicle';

function History({ record, navigation, route }: VehicleScreenProps<'History'>): ReactNode {
  const { vehicle, readings } = record;
  const { actions } = useGarage();
  const toast = useToast();
  const deleteReading = useDeleteReading(vehicle);
  const exporting = useTask(async () => toast.outcome(await actions.exportReadings(record)));

  const openForm = (readingId?: string): void =>
    navigation.navigate('ReadingForm', { ...route.params, readingId });
  const openImport = (): void => navigation.navigate('Import', route.params);
  const add = { icon: 'add', label: 'Add reading', onPress: openForm } as const;

  return (
    <>
      <TopBar
        title="History"
        subtitle={vehicleName(vehicle)}
        action={readings.length > 0 ? add : undefined}
      />
      {readings.length > 0 ? (
        <>
          <HistoryList
            readings={readings}
            unit={vehicle.unit}
            onEdit={({ id }) => openForm(id)}
            onDelete={deleteReading}
          />
          <Footer>
            <View className="flex-row flex-wrap gap-2">
              <View className="grow">
                <Button
                  variant="secondary"
                  label="Import"
                  name="Import readings"
                  onPress={openImport}
                />
              </View>
              <View className="grow">
                <Button
                  variant="secondary"
                  label="Export"
                  name="Export readings"
                  busy={exporting.busy}
                  onPress={exporting.run}
                />
              </View>
            </View>
          </Footer>
        </>
      ) : (
        <Body>
          <EmptyState
            icon="speedometer"
            title="No readings yet"
            message="Add today’s, or bring your log from a spreadsheet or another app."
          >
            <Button {...add} />
            <Button variant="secondary" label="Import readings" onPress={openImport} />
          </EmptyState>
        </Body>
      )}
    </>
  );
}

export const HistoryScreen = forVehicle(History);
