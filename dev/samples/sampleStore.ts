import { type KeyValueStore, vehicleKey } from '@/adapters/storage/keyValueStore';
import { localDay } from '@/rules/calendar';
import { toDocument } from '@/rules/document';

import { sampleGarage } from './garages';

/** A store in memory that starts with one of the sample garages. */
export function sampleStore(name: string): KeyValueStore {
  const items = new Map(
    sampleGarage(name, localDay(new Date())).map((record) => [
      vehicleKey(record.vehicle.id),
      JSON.stringify(toDocument(record)),
    ]),
  );
  return {
    getAllKeys: async () => [...items.keys()],
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    removeItem: async (key) => void items.delete(key),
  };
}
