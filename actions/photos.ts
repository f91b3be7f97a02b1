import { accept, type Outcome, refuse } from '@/rules/outcome';
import type { VehicleRecord } from '@/rules/records';
import type { VehicleDraft } from '@/rules/settings';
import { findRecord } from '@/rules/vehicle';
import type { Services } from '@/services';
import type { PhotoPick, PhotoSource } from '@/services/photos';

import { attempt, type Attempted } from './attempt';
import { changeSettings } from './settings';

/** A draft's address, or null if the user cancelled. */
export type Picked = Promise<
  Outcome<string | null, { kind: 'photo-denied' | 'no-camera' | 'photo-failed' }>
>;

/** @param form Kept while the camera is open, since Android may end the app behind it. */
export async function pickPhoto(
  services: Services,
  source: PhotoSource,
  form: VehicleDraft,
): Picked {
  if (source === 'camera') await changeSettings(services, { vehicleDraft: form });
  return finishPick(services, () => services.photoPicker.pick(source));
}

/** Finishes the pick that the app was ended behind. */
export function resumePhotoPick(services: Services): Picked {
  return finishPick(services, () => services.photoPicker.resume());
}

async function finishPick(services: Services, pick: () => Promise<PhotoPick>): Picked {
  const result = await attempt(services, 'photo-failed', async () => accept(await pick()));
  const { vehicleDraft } = await services.settings.read();
  if (vehicleDraft) await changeSettings(services, { vehicleDraft: null });
  if (!result.ok) return result;

  switch (result.value.kind) {
    case 'picked':
      return accept(result.value.draftUri);
    case 'cancelled':
      return accept(null);
    case 'denied':
      return refuse({ kind: 'photo-denied' });
    case 'no-camera':
      return refuse({ kind: 'no-camera' });
  }
}

export async function discardPhoto(services: Services, draftUri: string): Promise<void> {
  await attempt(services, 'photo-failed', () => services.photoStore.discard(draftUri));
}

/** A file that stays behind fails nothing: the next sweep takes it. */
export async function removePhoto(
  services: Services,
  name: string | null | undefined,
): Promise<void> {
  if (name) await attempt(services, 'photo-failed', () => services.photoStore.remove(name));
}

/**
 * Stores a vehicle with its photo in the order that loses neither: the new file, then the
 * document, and only then is the file that is no longer wanted deleted.
 */
export function writeWithPhoto<Refusal>(
  services: Services,
  vehicleId: string,
  storePhoto: (current: string | null) => Promise<string | null>,
  write: (photoFile: string | null) => Attempted<VehicleRecord, Refusal>,
): Attempted<VehicleRecord, Refusal> {
  return attempt(services, 'write-failed', async () => {
    const { records } = await services.vehicles.list();
    const before = findRecord(records, vehicleId)?.vehicle.photoFile ?? null;
    const after = await storePhoto(before);

    const written = await attempt(services, 'write-failed', () => write(after));
    if (after !== before) await removePhoto(services, written.ok ? before : after);
    return written;
  });
}

/** Deletes the photos that no vehicle uses, unless an unreadable vehicle might. */
export async function sweepPhotos(services: Services): Promise<void> {
  await attempt(services, 'photo-failed', async () => {
    const names = await services.photoStore.names();
    const { records, unreadable } = await services.vehicles.list();
    if (unreadable.length > 0) return;

    const used = new Set(records.map(({ vehicle }) => vehicle.photoFile));
    for (const name of names) if (!used.has(name)) await services.photoStore.remove(name);
  });
}
