const ANDROID_ROW_LIMIT = 1024 * 1024;

/** async-storage with each platform's faults. `disk` is what a restart would find. */
export function asyncStorageDouble(platform: string, disk = new Map<string, string>()) {
  /** iOS answers from a manifest in memory, and saves all of it with each write. */
  const manifest = platform === 'ios' ? new Map(disk) : disk;

  async function change(apply: () => void) {
    await Promise.resolve();
    const fails = store.failNextWrite;
    store.failNextWrite = false;
    if (!fails || platform === 'ios') apply();
    if (fails) throw new Error('Failed to write manifest file');
    if (manifest === disk) return;
    disk.clear();
    manifest.forEach((value, key) => disk.set(key, value));
  }

  const store = {
    disk,
    failNextWrite: false,
    failingReads: new Set<string>(),

    getAllKeys: async () => [...manifest.keys()],
    async getItem(key: string) {
      const value = manifest.get(key) ?? null;
      if (platform === 'android' && (value?.length ?? 0) > ANDROID_ROW_LIMIT) {
        throw new Error('Row too big to fit into CursorWindow');
      }
      if (!store.failingReads.has(key)) return value;
      if (platform === 'ios') manifest.delete(key);
      throw new Error('Failed to read storage file');
    },
    setItem: (key: string, value: string) => change(() => manifest.set(key, value)),
    removeItem: (key: string) => change(() => manifest.delete(key)),
  };
  return store;
}
