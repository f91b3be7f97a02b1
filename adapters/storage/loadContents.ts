import { parseDocument } from '@/rules/document';
import type { VehicleRecord } from '@/rules/records';
import { DEFAULT_SETTINGS, type Settings } from '@/rules/settings';
import type { CrashReporter } from '@/services/crashReporter';
import type { UnreadableVehicle } from '@/services/repos';

import { type KeyValueStore, SETTINGS_KEY, VEHICLE_KEY_PREFIX } from './keyValueStore';
import { parseSettings } from './parseSettings';

export interface Contents {
  records: Map<string, VehicleRecord>;
  unreadable: Map<string, UnreadableVehicle>;
  settings: Settings;
  readFailed: boolean;
}

/** Reads the whole store. Each key is read alone: on Android one bad row fails a whole batch. */
export async function loadContents(
  store: KeyValueStore,
  crashReporter: CrashReporter,
): Promise<Contents> {
  const contents: Contents = {
    records: new Map(),
    unreadable: new Map(),
    settings: DEFAULT_SETTINGS,
    readFailed: false,
  };

  async function read(key: string): Promise<string | null> {
    try {
      const text = await store.getItem(key);
      // Unreadable is not absent: the key was listed, so it has a value.
      if (text === null) throw new Error('A listed key has no value');
      return text;
    } catch (error) {
      crashReporter.record(error, 'read-failed');
      contents.readFailed = true;
      return null;
    }
  }

  async function loadVehicle(key: string): Promise<void> {
    const id = key.slice(VEHICLE_KEY_PREFIX.length);
    const text = await read(key);
    const parsed = text === null ? null : parseDocument(text);

    if (!parsed) contents.unreadable.set(id, { id, fault: 'read-failed' });
    else if (parsed.ok && parsed.value.vehicle.id === id) contents.records.set(id, parsed.value);
    else contents.unreadable.set(id, { id, fault: parsed.ok ? 'damaged' : parsed.refusal });
  }

  async function loadSettings(): Promise<void> {
    contents.settings = parseSettings(await read(SETTINGS_KEY));
  }

  const keys = await store.getAllKeys();
  await Promise.all([
    ...keys.filter((key) => key.startsWith(VEHICLE_KEY_PREFIX)).map(loadVehicle),
    keys.includes(SETTINGS_KEY) && loadSettings(),
  ]);
  return contents;
}
