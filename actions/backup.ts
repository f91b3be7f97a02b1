import { accept, type Outcome } from '@/rules/outcome';
import type { VehicleRecord } from '@/rules/records';
import type { Services } from '@/services';
import { type BackedUpVehicle, isRestorable, portable, writeBackup } from '@/transfer/backup';

import { attempt } from './attempt';
import { type FileFailed, shareFile } from './files';

/** A stored vehicle as a backup would hold it. */
export async function toBackedUp(
  { photoStore }: Services,
  record: VehicleRecord,
): Promise<BackedUpVehicle> {
  const { photoFile } = record.vehicle;
  return { record: portable(record), photo: photoFile && (await photoStore.readBase64(photoFile)) };
}

/** Shares the whole garage as one file, and tells how many vehicles it had to leave out. */
export function shareBackup(
  services: Services,
): Promise<Outcome<{ leftOut: number }, { kind: 'garage-too-large' } | FileFailed>> {
  return attempt(services, 'file-failed', async () => {
    const { records, unreadable } = await services.vehicles.list();
    const vehicles = await Promise.all(
      records.filter(isRestorable).map((record) => toBackedUp(services, record)),
    );

    const text = writeBackup({ createdAt: new Date().toISOString(), vehicles });
    if (!text.ok) return text;
    const shared = await shareFile(services, 'backup', { type: 'json', text: text.value });
    return shared.ok
      ? accept({ leftOut: records.length + unreadable.length - vehicles.length })
      : shared;
  });
}
