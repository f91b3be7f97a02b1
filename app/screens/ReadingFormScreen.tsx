import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';

import { FormBody } from '@/components/form/FormBody';
import { SaveButton } from '@/components/form/SaveButton';
import { TopBar } from '@/components/page/TopBar';
import { LastReading } from '@/components/reading/LastReading';
import { ReadingFields } from '@/components/reading/ReadingFields';
import { Button } from '@/components/ui/Button';
import { useReadingForm } from '@/hooks/forms/useReadingForm';

import { forVehicle, type VehicleScreenProps } from '../forVehicle';

function ReadingForm({ record, navigation, route }: VehicleScreenProps<'ReadingForm'>): ReactNode {
  const { vehicleId, readingId, date } = route.params;
  const { form, isEditing, conflict, save, remove } = useReadingForm(record, {
    readingId,
    date,
    onDone: navigation.goBack,
  });

  return (
    <>
      <TopBar title={isEditing ? 'Edit reading' : 'Add reading'} />
      <FormBody footer={<SaveButton task={save} />}>
        <LastReading record={record} />
        <FormProvider {...form}>
          <ReadingFields
            unit={record.vehicle.unit}
            conflict={conflict}
            onSubmit={save.run}
            onEditReading={({ id }) => navigation.push('ReadingForm', { vehicleId, readingId: id })}
            onEditLease={() => navigation.push('VehicleForm', { vehicleId, isDetour: true })}
          />
        </FormProvider>
        {isEditing && (
          <Button variant="danger" icon="trash" label="Delete reading" onPress={remove} />
        )}
      </FormBody>
    </>
  );
}

export const ReadingFormScreen = forVehicle(ReadingForm);
