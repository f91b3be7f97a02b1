import type { Unit } from './records';

/** The vehicle form as it stood when the camera opened, since Android may end the app behind it. */
export interface VehicleDraft {
  vehicleId: string;
  values: Record<string, string | boolean>;
}

export interface Settings {
  notificationsAsked: boolean;
  /** A language tag for numbers. Empty follows the device. */
  locale: string;
  crashReports: boolean;
  /** The unit that a new vehicle starts with: the one last chosen. */
  unit: Unit;
  vehicleDraft: VehicleDraft | null;
}

export const DEFAULT_SETTINGS: Settings = {
  notificationsAsked: false,
  locale: '',
  crashReports: true,
  unit: 'km',
  vehicleDraft: null,
};
