import { createContext, type ReactNode, useEffect, useState } from 'react';

import { type Actions, createActions, type Stored } from '@/actions/createActions';
import type { NotificationPermission } from '@/services/scheduler';

import { useServices } from './ServicesContext';
import { useOnReturn } from './useOnReturn';
import { useProvided } from './useProvided';

export interface Garage extends Stored {
  /** Null until the system has answered. */
  permission: NotificationPermission | null;
  actions: Actions;
}

const GarageContext = createContext<Garage | null>(null);

interface GarageProviderProps {
  /** Shown in place of the app when the store cannot be opened at all. */
  renderFailure: (retry: () => void) => ReactNode;
  children: ReactNode;
}

export function GarageProvider({ renderFailure, children }: GarageProviderProps): ReactNode {
  const services = useServices();
  const [stored, onStored] = useState<Stored | null>(null);
  const [permission, onPermission] = useState<NotificationPermission | null>(null);
  const [failed, setFailed] = useState(false);
  const [actions] = useState(() => createActions(services, { onStored, onPermission }));

  useEffect(() => {
    if (failed) return;
    void actions.open().then(({ ok }) => (ok ? actions.refreshReminders() : setFailed(true)));
  }, [actions, failed]);
  useOnReturn(actions.refreshReminders);

  if (failed) return renderFailure(() => setFailed(false));
  return (
    stored && <GarageContext value={{ ...stored, permission, actions }}>{children}</GarageContext>
  );
}

export function useGarage(): Garage {
  return useProvided(GarageContext, 'GarageProvider');
}
