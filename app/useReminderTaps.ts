import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { useGarage } from '@/context/GarageContext';
import { useServices } from '@/context/ServicesContext';
import { findRecord } from '@/rules/vehicle';

import type { Navigation } from './routes';

/** Opens the reading form for a tapped reminder. In a screen, storage and navigation are ready. */
export function useReminderTaps(): void {
  const navigation = useNavigation<Navigation>();
  const { scheduler } = useServices();
  const { records } = useGarage();

  const openForm = useEffectEvent((vehicleId: string) => {
    // Pushed, so that a form which is already open keeps what was typed in it.
    if (findRecord(records, vehicleId)) navigation.push('ReadingForm', { vehicleId });
  });
  useEffect(() => scheduler.onTap((vehicleId) => openForm(vehicleId)), [scheduler]);
}
