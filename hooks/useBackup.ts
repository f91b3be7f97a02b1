import { useState } from 'react';

import { useGarage } from '@/context/GarageContext';
import { useToast } from '@/context/ToastContext';
import { afterPaint } from '@/utils/afterPaint';

import { type Task, useTask } from './useTask';

export interface BackupTask extends Task {
  vehicles: number;
  /** Vehicles that a backup cannot hold, because their data is unreadable. */
  leftOut: number;
}

export function useBackup(): BackupTask {
  const { records, unreadable, actions } = useGarage();
  const toast = useToast();
  const [lastLeftOut, setLastLeftOut] = useState(0);

  // No "saved" follows: the share sheet does not tell whether the user went through with it.
  const task = useTask(async () => {
    await afterPaint();
    const shared = await actions.shareBackup();
    if (shared.ok) setLastLeftOut(shared.value.leftOut);
    else toast.refusal(shared.refusal);
  });

  return { ...task, vehicles: records.length, leftOut: Math.max(unreadable.length, lastLeftOut) };
}
