import * as v from 'valibot';

import { fromDocument, serialiseDocument, toDocument, utf8Length } from '@/rules/document';
import { MAX_BACKUP_BYTES } from '@/rules/limits';
import { accept, type Outcome, refuse } from '@/rules/outcome';
import type { VehicleRecord } from '@/rules/records';
import { isConsistent } from '@/rules/timeline';
import { decodeUtf8 } from '@/utils/text';

const FORMAT = 'leeway-backup';
const VERSION = 1;
/** The format's name is the file's first value, so even a file that was cut short shows it. */
const OPENING_BYTES = 64;

export interface BackedUpVehicle {
  record: VehicleRecord;
  /** A JPEG in base64. */
  photo: string | null;
}

export interface Backup {
  createdAt: string;
  vehicles: BackedUpVehicle[];
}

export interface BackupRefusal {
  kind: 'backup-foreign' | 'backup-cut' | 'backup-newer' | 'backup-damaged';
}

const headSchema = v.object({ format: v.literal(FORMAT), version: v.number() });

const jpegSchema = v.pipe(
  v.string(),
  v.startsWith('/9j/'),
  v.check((text) => text.length % 4 === 0 && !/[^A-Za-z0-9+/=]|=[^=]|===/.test(text)),
);

const bodySchema = v.object({
  version: v.literal(VERSION),
  createdAt: v.pipe(v.string(), v.isoTimestamp()),
  vehicles: v.array(v.object({ document: v.unknown(), photo: v.nullable(jpegSchema) })),
});

/** A record without what means something only on one device. So no file name ever travels. */
export function portable({ vehicle, lease, readings }: VehicleRecord): VehicleRecord {
  return {
    vehicle: { ...vehicle, photoFile: null },
    lease: lease && { ...lease, reminderIds: [] },
    readings,
  };
}

/** Whether a restore would take this record. */
export function isRestorable(record: VehicleRecord): boolean {
  return isConsistent(record) && serialiseDocument(portable(record), null).ok;
}

export function writeBackup({
  createdAt,
  vehicles,
}: Backup): Outcome<string, { kind: 'garage-too-large' }> {
  const text = JSON.stringify({
    format: FORMAT,
    version: VERSION,
    createdAt,
    vehicles: vehicles.map(({ record, photo }) => ({
      document: toDocument(portable(record)),
      // A photo file that was damaged on the device must not spoil the whole backup.
      photo: v.is(jpegSchema, photo) ? photo : null,
    })),
  });
  return utf8Length(text) > MAX_BACKUP_BYTES ? refuse({ kind: 'garage-too-large' }) : accept(text);
}

/** Checks the whole file: one fault anywhere refuses all of it. */
export function readBackup(bytes: Uint8Array): Outcome<Backup, BackupRefusal> {
  const json = v.safeParse(v.pipe(v.string(), v.parseJson()), decodeUtf8(bytes));
  if (!json.success) {
    const opening = String.fromCharCode(...bytes.subarray(0, OPENING_BYTES));
    return refuse({ kind: opening.includes(FORMAT) ? 'backup-cut' : 'backup-foreign' });
  }
  if (!v.is(headSchema, json.output)) return refuse({ kind: 'backup-foreign' });
  if (json.output.version > VERSION) return refuse({ kind: 'backup-newer' });

  const body = v.safeParse(bodySchema, json.output, { abortEarly: true });
  if (!body.success) return refuse({ kind: 'backup-damaged' });

  const vehicles = new Map<string, BackedUpVehicle>();
  for (const { document, photo } of body.output.vehicles) {
    const record = fromDocument(document);
    if (!record.ok) return refuse({ kind: `backup-${record.refusal}` });
    const { id } = record.value.vehicle;
    if (vehicles.has(id) || !isRestorable(record.value)) return refuse({ kind: 'backup-damaged' });
    vehicles.set(id, { record: portable(record.value), photo });
  }
  return accept({ createdAt: body.output.createdAt, vehicles: [...vehicles.values()] });
}
