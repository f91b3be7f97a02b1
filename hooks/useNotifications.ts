import { useGarage } from '@/context/GarageContext';
import { useServices } from '@/context/ServicesContext';

export interface Notifications {
  status: 'unknown' | 'allowed' | 'not asked' | 'disabled';
  /** The way to get them allowed: the system's prompt while it still shows, then its settings. */
  remedy: { label: string; onPress: () => void };
  /** Prompts if the system still would. */
  request: () => void;
}

export function useNotifications(): Notifications {
  const { permission, settings, actions } = useGarage();
  const { systemSettings } = useServices();

  const canPrompt = permission === 'undecided';
  const request = (): void => {
    if (canPrompt || permission === null) void actions.askForNotifications();
  };
  const refused = canPrompt && !settings.notificationsAsked ? 'not asked' : 'disabled';

  return {
    status: permission === null ? 'unknown' : permission === 'granted' ? 'allowed' : refused,
    remedy: canPrompt
      ? { label: 'Allow notifications', onPress: request }
      : { label: 'Open system settings', onPress: () => void systemSettings.open() },
    request,
  };
}
