import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';

import { FormBody } from '@/components/form/FormBody';
import { SaveButton } from '@/components/form/SaveButton';
import { Screen } from '@/components/page/Screen';
import { TopBar } from '@/components/page/TopBar';
import { Button } from '@/components/ui/Button';
import { Section } from '@/components/ui/Section';
import { LeaseSection } from '@/components/vehicle/LeaseSection';
import { PhotoField } from '@/components/vehicle/PhotoField';
import { VehicleFields } from '@/components/vehicle/VehicleFields';
import { useVehicleForm } from '@/hooks/forms/useVehicleForm';

import type { ScreenProps } from '../routes';
import { useShowDashboard } from '../useSplitView';

export function VehicleFormScreen({ navigation, route }: ScreenProps<'VehicleForm'>): ReactNode {
  const showDashboard = useShowDashboard();
  const { form, original, photo, save, archive, remove } = useVehicleForm({
    vehicleId: route.params.vehicleId,
    onSaved: route.params.isDetour ? () => navigation.goBack() : showDashboard,
    onGone: () => navigation.popTo('Garage', {}),
  });

  return (
    <Screen>
      <TopBar title={original ? 'Edit vehicle' : 'Add vehicle'} />
      <FormBody footer={<SaveButton task={save} />}>
        <PhotoField savedFile={original?.vehicle.photoFile} chooser={photo} />
        <FormProvider {...form}>
          <VehicleFields hasReadings={Boolean(original?.readings.length)} />
          <LeaseSection />
        </FormProvider>
        {original && (
          <Section title="Returned or sold it?">
            {!original.vehicle.archived && (
              <Button
                variant="secondary"
                icon="archive"
                label="Archive vehicle"
                onPress={archive}
              />
            )}
            <Button variant="danger" icon="trash" label="Delete vehicle" onPress={remove} />
          </Section>
        )}
      </FormBody>
    </Screen>
  );
}
