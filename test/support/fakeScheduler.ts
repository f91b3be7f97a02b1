import type { Reminder } from '@/rules/reminders';
import type { NotificationPermission } from '@/services/scheduler';

/** Records what it is asked to schedule. */
export function fakeScheduler() {
  const listeners = new Set<(vehicleId: string) => void>();

  const scheduler = {
    pending: new Map<string, Reminder>(),
    status: 'granted' as NotificationPermission,
    /** What the user says to the system's prompt. */
    answer: 'granted' as NotificationPermission,
    tap: (vehicleId: string) => listeners.forEach((listener) => listener(vehicleId)),

    permission: async () => scheduler.status,
    requestPermission: async () => (scheduler.status = scheduler.answer),
    scheduledIds: async () => [...scheduler.pending.keys()],
    async schedule(reminder: Reminder) {
      scheduler.pending.set(reminder.id, reminder);
      return reminder.id;
    },
    cancel: async (id: string) => void scheduler.pending.delete(id),
    onTap(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
  return scheduler;
}
