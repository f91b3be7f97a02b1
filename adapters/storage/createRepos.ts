import { serialiseDocument } from '@/rules/document';
import { MAX_VEHICLES } from '@/rules/limits';
import { accept, type Outcome, refuse } from '@/rules/outcome';
import type { VehicleRecord } from '@/rules/records';
import { inGarageOrder } from '@/rules/vehicle';
import type { CrashReporter } from '@/services/crashReporter';
import type {
  ReadingRepo,
  Repos,
  SettingsRepo,
  StorageRefusal,
  VehicleRepo,
  Written,
} from '@/services/repos';
import { createQueue } from '@/utils/queue';

import { type KeyValueStore, SETTINGS_KEY, vehicleKey } from './keyValueStore';
import { type Contents, loadContents } from './loadContents';

interface ReposOptions {
  store: KeyValueStore;
  crashReporter: CrashReporter;
  /** On iOS a failed read drops its key from the manifest, and the next write makes that last. */
  readOnlyAfterFailedRead: boolean;
}

/**
 * The three repos on one key-value store. The store is read once, and from then on `Contents`
 * follows the writes that succeeded: on iOS a write that failed still reads back as saved.
 */
export function createRepos({
  store,
  crashReporter,
  readOnlyAfterFailedRead,
}: ReposOptions): Repos {
  const inTurn = createQueue();
  let confirmed: Contents | undefined;

  const isReadOnly = (contents: Contents): boolean =>
    readOnlyAfterFailedRead && contents.readFailed;

  function withContents<Result>(
    task: (contents: Contents) => Result | Promise<Result>,
  ): Promise<Result> {
    return inTurn(async () => task((confirmed ??= await loadContents(store, crashReporter))));
  }

  function whenWritable<Value, Refusal>(
    task: (contents: Contents) => Promise<Outcome<Value, Refusal | StorageRefusal>>,
  ): Promise<Outcome<Value, Refusal | StorageRefusal>> {
    return withContents(async (contents) =>
      isReadOnly(contents) ? refuse({ kind: 'read-only' }) : task(contents),
    );
  }

  async function put({ records, unreadable }: Contents, record: VehicleRecord): Written {
    const { id } = record.vehicle;
    const previous = records.get(id) ?? null;
    const isNew = !previous && !unreadable.has(id);
    if (isNew && records.size + unreadable.size >= MAX_VEHICLES) {
      return refuse({ kind: 'garage-full' });
    }
    const text = serialiseDocument(record, previous);
    if (!text.ok) return text;

    await store.setItem(vehicleKey(id), text.value);
    records.set(id, record);
    unreadable.delete(id);
    return accept(record);
  }

  const vehicles: VehicleRepo = {
    list: () =>
      withContents((contents) => ({
        records: inGarageOrder([...contents.records.values()]),
        unreadable: [...contents.unreadable.values()],
        readOnly: isReadOnly(contents),
      })),

    write: (id, change) =>
      whenWritable(async (contents) => {
        if (contents.unreadable.has(id)) return refuse({ kind: 'unreadable' });
        const changed = change(contents.records.get(id) ?? null);
        return changed.ok ? put(contents, changed.value) : changed;
      }),

    replace: (record) => whenWritable((contents) => put(contents, record)),

    remove: (id) =>
      whenWritable(async ({ records, unreadable }) => {
        await store.removeItem(vehicleKey(id));
        records.delete(id);
        unreadable.delete(id);
        return accept(undefined);
      }),
  };

  const readings: ReadingRepo = {
    write: (vehicleId, change) =>
      whenWritable(async (contents) => {
        const current = contents.records.get(vehicleId);
        if (!current) return refuse({ kind: 'no-such-vehicle' });
        const changed = change(current);
        return changed.ok ? put(contents, { ...current, readings: changed.value }) : changed;
      }),
  };

  const settings: SettingsRepo = {
    read: () => withContents((contents) => contents.settings),

    write: (changes) =>
      whenWritable(async (contents) => {
        const next = { ...contents.settings, ...changes };
        await store.setItem(SETTINGS_KEY, JSON.stringify(next));
        contents.settings = next;
        return accept(next);
      }),
  };

  return { vehicles, readings, settings };
}
