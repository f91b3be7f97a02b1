import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';

import type { VehicleValues } from '@/hooks/forms/vehicleValues';
import { useNotifications } from '@/hooks/useNotifications';

import { Card } from '../ui/Card';
import { Toggle } from '../ui/Toggle';
import { ReminderNotice } from './ReminderNotice';

export function ReminderField(): ReactNode {
  const { value, onChange } = useController<VehicleValues, 'reminderEnabled'>({
    name: 'reminderEnabled',
  }).field;
  const { request } = useNotifications();

  return (
    <>
      <Card>
        <Toggle
          label="Monthly reminder"
          detail="At 09:00, on the day of the month that the contract started"
          value={value}
          onChange={(wanted) => {
            onChange(wanted);
            if (wanted) request();
          }}
        />
      </Card>
      {value && <ReminderNotice />}
    </>
  );
}
