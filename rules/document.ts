import * as v from 'valibot';

import { MAX_DOCUMENT_BYTES } from './limits';
import { accept, type Outcome, refuse } from './outcome';
import { type VehicleRecord, vehicleRecordSchema } from './records';
import { inTimelineOrder } from './timeline';

const DOCUMENT_VERSION = 1;

export type DocumentFault = 'damaged' | 'newer';

const versioned = v.object({ version: v.number() });

/** A record as it is stored and backed up. */
export function toDocument(record: VehicleRecord): VehicleRecord & { version: number } {
  return { version: DOCUMENT_VERSION, ...record };
}

export function fromDocument(document: unknown): Outcome<VehicleRecord, DocumentFault> {
  if (!v.is(versioned, document)) return refuse('damaged');
  if (document.version > DOCUMENT_VERSION) return refuse('newer');

  const parsed = v.safeParse(vehicleRecordSchema, document, { abortEarly: true });
  if (!parsed.success || document.version !== DOCUMENT_VERSION) return refuse('damaged');
  return accept({ ...parsed.output, readings: inTimelineOrder(parsed.output.readings) });
}

export function parseDocument(text: string): Outcome<VehicleRecord, DocumentFault> {
  const json = v.safeParse(v.pipe(v.string(), v.parseJson()), text);
  return json.success ? fromDocument(json.output) : refuse('damaged');
}

export function utf8Length(text: string): number {
  return new TextEncoder().encode(text).length;
}

/** The text to store. Growth past the size limit is refused; shrinking always works. */
export function serialiseDocument(
  record: VehicleRecord,
  previous: VehicleRecord | null,
): Outcome<string, { kind: 'history-full' }> {
  const text = JSON.stringify(toDocument(record));
  const bytes = utf8Length(text);
  const fits =
    bytes <= MAX_DOCUMENT_BYTES ||
    (previous !== null && bytes <= utf8Length(JSON.stringify(toDocument(previous))));
  return fits ? accept(text) : refuse({ kind: 'history-full' });
}
