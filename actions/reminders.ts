import { accept, refuse } from '@/rules/outcome';
import { wantedReminders } from '@/rules/reminders';
import type { Services } from '@/services';
import type { StorageRefusal } from '@/services/repos';
import type { NotificationPermission } from '@/services/scheduler';

import { attempt } from './attempt';
import { changeSettings } from './settings';

/**
 * Makes the pending reminders match the garage. It never fails, and resolves to the permission if
 * that could be read. Every wanted reminder is scheduled again, pending or not: a force-stop clears
 * Android's alarms and leaves them listed.
 */
export async function syncReminders(services: Services): Promise<NotificationPermission | null> {
  const { scheduler, vehicles } = services;
  let permission: NotificationPermission | null = null;

  await attempt(services, 'reminders-failed', async () => {
    permission = await scheduler.permission();
    const { records } = await vehicles.list();
    const wanted = permission === 'granted' ? wantedReminders(records, new Date()) : [];

    // Cancel first: iOS silently drops what is scheduled past its limit.
    const wantedIds = new Set(wanted.map(({ id }) => id));
    for (const id of await scheduler.scheduledIds()) {
      if (!wantedIds.has(id)) await scheduler.cancel(id);
    }

    for (const { vehicle, lease } of records) {
      const ids: string[] = [];
      for (const reminder of wanted.filter(({ vehicleId }) => vehicleId === vehicle.id)) {
        await attempt(services, 'reminders-failed', async () =>
          ids.push(await scheduler.schedule(reminder)),
        );
      }
      if (lease && lease.reminderIds.join() !== ids.join())
        await storeIds(services, vehicle.id, ids);
    }
  });
  return permission;
}

async function storeIds(
  services: Services,
  vehicleId: string,
  reminderIds: string[],
): Promise<void> {
  await attempt(services, 'write-failed', () =>
    services.vehicles.write<StorageRefusal>(vehicleId, (current) =>
      current?.lease
        ? accept({ ...current, lease: { ...current.lease, reminderIds } })
        : refuse({ kind: 'no-such-vehicle' }),
    ),
  );
}

export async function askForNotifications(services: Services): Promise<void> {
  await attempt(services, 'reminders-failed', () => services.scheduler.requestPermission());
  const { notificationsAsked } = await services.settings.read();
  if (!notificationsAsked) await changeSettings(services, { notificationsAsked: true });
}
