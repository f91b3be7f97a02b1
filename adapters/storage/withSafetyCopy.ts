import type { CrashReporter } from '@/services/crashReporter';

import type { KeyValueStore } from './keyValueStore';
import { safetyCopy } from './safetyCopy';

const MARKER_KEY = 'safety-copy-marker';

/**
 * Android deletes the database after one failed open, and the app then sees a fresh install. A
 * marker key tells the two apart: no marker but a copy means that the store is to be restored.
 */
export function withSafetyCopy(store: KeyValueStore, crashReporter: CrashReporter): KeyValueStore {
  return {
    async getAllKeys() {
      const keys = await store.getAllKeys();
      if (keys.includes(MARKER_KEY)) return keys;

      for (const [key, value] of await safetyCopy.readAll()) {
        if (!keys.includes(key)) await store.setItem(key, value);
      }
      // The marker goes last, so a restore that is interrupted runs again.
      await store.setItem(MARKER_KEY, '1');
      return store.getAllKeys();
    },

    getItem: (key) => store.getItem(key),

    async setItem(key, value) {
      await store.setItem(key, value);
      // The value is saved. A copy that fails is no reason to tell the user otherwise.
      await safetyCopy
        .write(key, value)
        .catch((error: unknown) => crashReporter.record(error, 'safety-copy-failed'));
    },

    async removeItem(key) {
      // The copy goes first, so that nothing deleted can come back.
      await safetyCopy.remove(key);
      await store.removeItem(key);
    },
  };
}
