import type { Reminder } from '@/rules/reminders';

/** `undecided`: the system would still show its prompt. `denied`: only system settings help. */
export type NotificationPermission = 'granted' | 'undecided' | 'denied';

export interface ReminderScheduler {
  permission(): Promise<NotificationPermission>;
  /** Shows the system's prompt if it still can, and resolves to the permission afterwards. */
  requestPermission(): Promise<NotificationPermission>;
  scheduledIds(): Promise<string[]>;
  /** Replaces a pending reminder with the same id, and resolves to that id. */
  schedule(reminder: Reminder): Promise<string>;
  cancel(id: string): Promise<void>;
  /**
   * Reports each tap on a reminder once, the one that started the app included. Subscribe when
   * storage and navigation are ready. Returns the function that unsubscribes.
   */
  onTap(listener: (vehicleId: string) => void): () => void;
}
