/** The part of async-storage that the repos use: one key a call. */
export interface KeyValueStore {
  getAllKeys(): Promise<readonly string[]>;
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export const VEHICLE_KEY_PREFIX = 'vehicle:';
export const SETTINGS_KEY = 'settings';

export function vehicleKey(id: string): string {
  return VEHICLE_KEY_PREFIX + id;
}
