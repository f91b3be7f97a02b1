import { serialiseDocument } from '@/rules/document';
import { MAX_VEHICLES } from '@/rules/limits';
import { accept, refuse } from '@/rules/outcome';
import type { VehicleRecord } from '@/rules/records';
import { DEFAULT_SETTINGS } from '@/rules/settings';
import { inGarageOrder } from '@/rules/vehicle';
import type { Repos, Written } from '@/services/repos';

export interface MemoryRepos extends Repos {
  /** Makes one write throw, after `skip` more have succeeded. */
  failNextWrite(skip?: number): void;
}

export function memoryRepos(initial: VehicleRecord[] = []): MemoryRepos {
  const records = new Map(initial.map((record) => [record.vehicle.id, record]));
  let settings = DEFAULT_SETTINGS;
  let writesUntilFailure = Infinity;

  function beginWrite() {
    if (writesUntilFailure-- === 0) throw new Error('The disk is full');
  }

  async function put(record: VehicleRecord): Written {
    const previous = records.get(record.vehicle.id) ?? null;
    if (!previous && records.size >= MAX_VEHICLES) return refuse({ kind: 'garage-full' });
    const text = serialiseDocument(record, previous);
    if (!text.ok) return text;
    beginWrite();
    records.set(record.vehicle.id, record);
    return accept(record);
  }

  return {
    failNextWrite: (skip = 0) => (writesUntilFailure = skip),
    vehicles: {
      list: async () => ({
        records: inGarageOrder([...records.values()]),
        unreadable: [],
        readOnly: false,
      }),
      async write(id, change) {
        const changed = change(records.get(id) ?? null);
        return changed.ok ? put(changed.value) : changed;
      },
      replace: put,
      async remove(id) {
        beginWrite();
        records.delete(id);
        return accept(undefined);
      },
    },
    readings: {
      async write(vehicleId, change) {
        const current = records.get(vehicleId);
        if (!current) return refuse({ kind: 'no-such-vehicle' });
        const changed = change(current);
        return changed.ok ? put({ ...current, readings: changed.value }) : changed;
      },
    },
    settings: {
      read: async () => settings,
      async write(changes) {
        beginWrite();
        return accept((settings = { ...settings, ...changes }));
      },
    },
  };
}
