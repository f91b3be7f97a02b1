import { accept } from '@/rules/outcome';
import type { Settings } from '@/rules/settings';
import type { Services } from '@/services';
import type { StoredGarage } from '@/services/repos';
import type { NotificationPermission } from '@/services/scheduler';
import { createQueue } from '@/utils/queue';

import { attempt } from './attempt';
import { shareBackup } from './backup';
import { exportReadings, importReadings, pickLog, previewImport } from './csv';
import { discardPhoto, pickPhoto, resumePhotoPick, sweepPhotos } from './photos';
import { deleteReading, saveReading } from './readings';
import { askForNotifications, syncReminders } from './reminders';
import { pickBackup, previewRestore, restoreVehicles } from './restore';
import { changeSettings } from './settings';
import { deleteVehicle, saveVehicle, setArchived } from './vehicles';

/** What storage has confirmed. */
export interface Stored extends StoredGarage {
  settings: Settings;
}

export interface Listeners {
  onStored: (stored: Stored) => void;
  onPermission: (permission: NotificationPermission) => void;
}

type Binder = <Args extends unknown[], Result>(
  action: (services: Services, ...args: Args) => Promise<Result>,
) => (...args: Args) => Promise<Result>;

export type Actions = ReturnType<typeof createActions>;

/** Binds every action to the services, and says what follows it. Storage always comes first. */
// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- `Actions` is inferred from it
export function createActions(services: Services, { onStored, onPermission }: Listeners) {
  const oneSyncAtATime = createQueue();

  async function publish(): Promise<Stored> {
    const [garage, settings] = await Promise.all([
      services.vehicles.list(),
      services.settings.read(),
    ]);
    const stored = { ...garage, settings };
    onStored(stored);
    return stored;
  }

  async function refreshReminders(): Promise<void> {
    const permission = await oneSyncAtATime(() => syncReminders(services));
    if (permission) onPermission(permission);
  }

  const followedBy =
    (next?: () => Promise<unknown>): Binder =>
    (action) =>
    async (...args) => {
      const result = await action(services, ...args);
      await next?.();
      return result;
    };

  const plain = followedBy();
  const storing = followedBy(publish);
  // A save neither waits for the scheduler nor fails with it.
  const rescheduling = followedBy(() => publish().then(() => void refreshReminders()));

  return {
    open: () =>
      attempt(services, 'read-failed', async () => {
        const { records, settings } = await publish();
        services.crashReporter.setEnabled(settings.crashReports);
        // A store that was lost looks like a new one, so an empty garage sweeps nothing.
        if (records.length > 0) await sweepPhotos(services);
        return accept(undefined);
      }),
    refreshReminders,
    askForNotifications: followedBy(() => refreshReminders().then(publish))(askForNotifications),
    changeSettings: storing(changeSettings),

    saveVehicle: rescheduling(saveVehicle),
    setArchived: rescheduling(setArchived),
    deleteVehicle: rescheduling(deleteVehicle),
    pickPhoto: storing(pickPhoto),
    resumePhotoPick: storing(resumePhotoPick),
    discardPhoto: plain(discardPhoto),

    saveReading: storing(saveReading),
    deleteReading: storing(deleteReading),

    exportReadings: plain(exportReadings),
    pickLog: plain(pickLog),
    previewImport: plain(previewImport),
    importReadings: storing(importReadings),

    shareBackup: plain(shareBackup),
    pickBackup: plain(pickBackup),
    previewRestore: plain(previewRestore),
    restoreVehicles: rescheduling(restoreVehicles),
  };
}
