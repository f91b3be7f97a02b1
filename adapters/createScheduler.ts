import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { NotificationPermission, ReminderScheduler } from '@/services/scheduler';

const CHANNEL_ID = 'reminders';

/** Creates Android's channel, or leaves it as the user has set it, and tells whether it is muted. */
async function ensureChannel(): Promise<{ muted: boolean }> {
  if (Platform.OS !== 'android') return { muted: false };
  const channel = await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Odometer reminders',
    importance: Notifications.AndroidImportance.DEFAULT,
  });
  return { muted: channel?.importance === Notifications.AndroidImportance.NONE };
}

async function readPermission(
  ask: () => Promise<Notifications.NotificationPermissionsStatus>,
): Promise<NotificationPermission> {
  // Android shows no prompt before a channel exists.
  const { muted } = await ensureChannel();
  const { granted, canAskAgain, ios } = await ask();

  if (granted || ios?.status === Notifications.IosAuthorizationStatus.PROVISIONAL) {
    return muted ? 'denied' : 'granted';
  }
  // Android 13 says "denied" before it has ever asked.
  return canAskAgain ? 'undecided' : 'denied';
}

export function createScheduler(): ReminderScheduler {
  // Without a handler, a reminder that falls due while the app is open shows nothing.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });

  return {
    permission: () => readPermission(Notifications.getPermissionsAsync),
    requestPermission: () => readPermission(Notifications.requestPermissionsAsync),

    scheduledIds: async () =>
      (await Notifications.getAllScheduledNotificationsAsync()).map(({ identifier }) => identifier),

    schedule: ({ id, vehicleId, at, text }) =>
      Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { body: text, data: { vehicleId } },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: at,
          channelId: CHANNEL_ID,
        },
      }),

    cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),

    onTap(listener) {
      let lastHandled: string | undefined;

      function handle(response: Notifications.NotificationResponse | null): void {
        if (!response) return;
        // A response is replayed until it is cleared.
        Notifications.clearLastNotificationResponse();

        const { identifier, content } = response.notification.request;
        const vehicleId = content.data?.vehicleId;
        if (identifier !== lastHandled && typeof vehicleId === 'string') listener(vehicleId);
        lastHandled = identifier;
      }

      // The tap that started the app came before anything listened.
      handle(Notifications.getLastNotificationResponse());
      const subscription = Notifications.addNotificationResponseReceivedListener(handle);
      return () => subscription.remove();
    },
  };
}
