import { accept, refuse } from '@/rules/outcome';
import type { Lease, Reading, Vehicle, VehicleRecord } from '@/rules/records';
import { isBelowLeaseStart } from '@/rules/timeline';
import { findRecord } from '@/rules/vehicle';
import type { Services } from '@/services';
import type { StorageRefusal } from '@/services/repos';

import { attempt, type Attempted } from './attempt';
import { removePhoto, sweepPhotos, writeWithPhoto } from './photos';
import { changeSettings } from './settings';

export type PhotoChoice = { kind: 'unchanged' | 'none' } | { kind: 'draft'; uri: string };

export interface VehicleEntry {
  details: Pick<Vehicle, 'make' | 'model' | 'plate' | 'unit'>;
  terms: Omit<Lease, 'reminderIds'> | null;
}

export interface VehicleRequest extends VehicleEntry {
  /** Made when the form opens, so that a retry replaces the vehicle rather than adding it twice. */
  id: string;
  photo: PhotoChoice;
}

export interface VehicleRefusal {
  kind: 'start-above-reading';
  reading: Reading;
}

export async function saveVehicle(
  services: Services,
  { id, details, terms, photo }: VehicleRequest,
): Attempted<VehicleRecord, VehicleRefusal> {
  const updatedAt = new Date().toISOString();
  let unitWasChosen = false;

  async function storePhoto(current: string | null): Promise<string | null> {
    if (photo.kind === 'draft') return services.photoStore.keep(photo.uri);
    return photo.kind === 'unchanged' ? current : null;
  }

  const saved = await writeWithPhoto<VehicleRefusal>(services, id, storePhoto, (photoFile) =>
    services.vehicles.write<VehicleRefusal>(id, (current) => {
      const readings = current?.readings ?? [];
      const reading = readings.find((each) => isBelowLeaseStart(each, terms));
      if (reading) return refuse({ kind: 'start-above-reading', reading });

      const { archived = false, createdAt = updatedAt, unit } = current?.vehicle ?? {};
      unitWasChosen = unit !== details.unit;
      return accept({
        vehicle: { id, ...details, photoFile, archived, createdAt, updatedAt },
        lease: terms && { ...terms, reminderIds: current?.lease?.reminderIds ?? [] },
        readings,
      });
    }),
  );

  if (saved.ok && unitWasChosen) await changeSettings(services, { unit: details.unit });
  return saved;
}

export function setArchived(
  services: Services,
  id: string,
  archived: boolean,
): Attempted<VehicleRecord> {
  const updatedAt = new Date().toISOString();
  return attempt(services, 'write-failed', () =>
    services.vehicles.write<StorageRefusal>(id, (current) =>
      current
        ? accept({ ...current, vehicle: { ...current.vehicle, archived, updatedAt } })
        : refuse({ kind: 'no-such-vehicle' }),
    ),
  );
}

export function deleteVehicle(services: Services, id: string): Attempted<void> {
  return attempt(services, 'write-failed', async () => {
    const record = findRecord((await services.vehicles.list()).records, id);
    const removed = await services.vehicles.remove(id);
    if (!removed.ok) return removed;

    // An unreadable vehicle cannot tell which photo was its own.
    await (record ? removePhoto(services, record.vehicle.photoFile) : sweepPhotos(services));
    return removed;
  });
}
