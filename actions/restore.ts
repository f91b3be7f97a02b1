import isEqual from 'fast-deep-equal';

import { MAX_BACKUP_BYTES, MAX_VEHICLES } from '@/rules/limits';
import { accept, type Outcome, refuse } from '@/rules/outcome';
import type { Point } from '@/rules/records';
import { findRecord } from '@/rules/vehicle';
import type { Services } from '@/services';
import type { StoredGarage } from '@/services/repos';
import { type BackedUpVehicle, type BackupRefusal, readBackup } from '@/transfer/backup';

import { attempt, type Attempted } from './attempt';
import { toBackedUp } from './backup';
import { type FileFailed, type IncomingFile, pickFile } from './files';
import { writeWithPhoto } from './photos';

/** A vehicle of the backup, and how the garage's own copy compares. */
export interface RestoreItem extends BackedUpVehicle {
  local: 'missing' | 'same' | 'different' | 'unreadable';
  /** Readings of the garage's copy that the backup does not have. */
  readingsLost: number;
}

export interface RestorePreview {
  createdAt: string;
  items: RestoreItem[];
}

export function pickBackup(
  services: Services,
): Promise<Outcome<IncomingFile | null, { kind: 'backup-too-large' } | FileFailed>> {
  return pickFile(services, MAX_BACKUP_BYTES, { kind: 'backup-too-large' });
}

/** Checks a whole backup and compares it with the garage. It writes nothing. */
export function previewRestore(
  services: Services,
  file: IncomingFile,
): Promise<Outcome<RestorePreview, BackupRefusal | { kind: 'garage-full' } | FileFailed>> {
  return attempt(services, 'file-failed', async () => {
    const backup = readBackup(file.bytes);
    if (!backup.ok) return backup;

    const garage = await services.vehicles.list();
    const { createdAt, vehicles } = backup.value;
    const items = await Promise.all(vehicles.map((each) => compare(services, garage, each)));

    const added = items.filter(({ local }) => local === 'missing').length;
    const fits = garage.records.length + garage.unreadable.length + added <= MAX_VEHICLES;
    return fits ? accept({ createdAt, items }) : refuse({ kind: 'garage-full' });
  });
}

/** One write a vehicle. It stops at the first failure, and running it again finishes the job. */
export async function restoreVehicles(
  services: Services,
  vehicles: readonly BackedUpVehicle[],
): Attempted<void> {
  for (const { record, photo } of vehicles) {
    const written = await writeWithPhoto<never>(
      services,
      record.vehicle.id,
      async () => photo && services.photoStore.writeBase64(photo),
      (photoFile) =>
        services.vehicles.replace({ ...record, vehicle: { ...record.vehicle, photoFile } }),
    );
    if (!written.ok) return written;
  }
  return accept(undefined);
}

async function compare(
  services: Services,
  { records, unreadable }: StoredGarage,
  backedUp: BackedUpVehicle,
): Promise<RestoreItem> {
  const { vehicle, readings } = backedUp.record;
  const ours = findRecord(records, vehicle.id);
  if (!ours) {
    const local = unreadable.some(({ id }) => id === vehicle.id) ? 'unreadable' : 'missing';
    return { ...backedUp, local, readingsLost: 0 };
  }

  const keyOf = ({ date, odometer }: Point): string => `${date} ${odometer}`;
  const inBackup = new Set(readings.map(keyOf));
  return {
    ...backedUp,
    local: isEqual(await toBackedUp(services, ours), backedUp) ? 'same' : 'different',
    readingsLost: ours.readings.filter((reading) => !inBackup.has(keyOf(reading))).length,
  };
}
