import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';

import type { VehicleValues } from '@/hooks/forms/vehicleValues';

import { Card } from '../ui/Card';
import { Toggle } from '../ui/Toggle';
import { FurtherTerms } from './FurtherTerms';
import { LeaseFields } from './LeaseFields';
import { ReminderField } from './ReminderField';

export function LeaseSection(): ReactNode {
  const { value, onChange } = useController<VehicleValues, 'leased'>({ name: 'leased' }).field;
  return (
    <>
      <Card>
        <Toggle
          label="Lease mode"
          detail="Track this car against a mileage cap"
          value={value}
          onChange={onChange}
        />
      </Card>
      {value && (
        <>
          <LeaseFields />
          <FurtherTerms />
          <ReminderField />
        </>
      )}
    </>
  );
}
