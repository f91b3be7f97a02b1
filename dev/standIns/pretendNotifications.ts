import type { Services } from '@/services';
import type { NotificationPermission } from '@/services/scheduler';

import { namesUnder } from './shelf';

const PERMISSION_KEY = 'notification-permission';
const REMINDER_PREFIX = 'reminder:';

/**
 * Keeps pending reminders in web storage, where they can be inspected. None ever fires: to act out
 * a tap, run `dispatchEvent(new CustomEvent('reminder-tap', { detail: vehicleId }))`.
 */
export function pretendNotifications(
  shelf: Storage,
  refuses: boolean,
): Pick<Services, 'scheduler' | 'systemSettings'> {
  let refused = refuses;

  async function permission(): Promise<NotificationPermission> {
    if (refused) return 'denied';
    return shelf.getItem(PERMISSION_KEY) ? 'granted' : 'undecided';
  }
  const grant = (): void => shelf.setItem(PERMISSION_KEY, 'granted');

  return {
    scheduler: {
      permission,
      requestPermission() {
        if (!refused) grant();
        return permission();
      },
      scheduledIds: async () => namesUnder(shelf, REMINDER_PREFIX),
      async schedule(reminder) {
        shelf.setItem(REMINDER_PREFIX + reminder.id, JSON.stringify(reminder));
        return reminder.id;
      },
      cancel: async (id) => shelf.removeItem(REMINDER_PREFIX + id),
      onTap(listener) {
        const onEvent = (event: Event): void => listener((event as CustomEvent<string>).detail);
        addEventListener('reminder-tap', onEvent);
        return () => removeEventListener('reminder-tap', onEvent);
      },
    },

    systemSettings: {
      async open() {
        refused = !confirm('System settings: allow notifications from Leeway?');
        if (!refused) grant();
        // The user comes back to the app.
        document.dispatchEvent(new Event('visibilitychange'));
      },
    },
  };
}
