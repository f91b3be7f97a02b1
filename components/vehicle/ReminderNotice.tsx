import type { ReactNode } from 'react';

import { useNotifications } from '@/hooks/useNotifications';

import { Notice } from '../ui/Notice';

const TITLES = {
  disabled: 'Notifications disabled in system settings',
  'not asked': 'Reminders need your permission',
};

/** For a vehicle whose reminder is on: says so if the system would not show it. */
export function ReminderNotice(): ReactNode {
  const { status, remedy } = useNotifications();
  if (status === 'allowed' || status === 'unknown') return null;
  return (
    <Notice
      tone="neutral"
      icon="notifications-off"
      title={TITLES[status]}
      message="Your monthly reminder starts as soon as you allow notifications."
      action={remedy}
    />
  );
}
