import { localDay } from '@/rules/calendar';
import { findJump, type Jump } from '@/rules/jump';
import { accept, refuse } from '@/rules/outcome';
import type { ReadingEntry, VehicleRecord } from '@/rules/records';
import { comparePoints, placeReading, type TimelineRefusal } from '@/rules/timeline';
import type { Services } from '@/services';

import { attempt, type Attempted } from './attempt';

export type ReadingRefusal =
  { kind: 'timeline'; conflict: TimelineRefusal } | { kind: 'implausible-jump'; jump: Jump };

export interface ReadingRequest {
  vehicleId: string;
  /** Made when the form opens, so that a retry replaces the reading rather than adding it twice. */
  readingId: string;
  entry: ReadingEntry;
  /** The user was asked about an implausible jump, and stands by the number. */
  jumpConfirmed: boolean;
}

export function saveReading(
  services: Services,
  { vehicleId, readingId, entry, jumpConfirmed }: ReadingRequest,
): Attempted<VehicleRecord, ReadingRefusal> {
  const now = new Date();
  const updatedAt = now.toISOString();

  return attempt(services, 'write-failed', () =>
    services.readings.write<ReadingRefusal>(vehicleId, (record) => {
      const before = record.readings.find(({ id }) => id === readingId);
      const reading = {
        id: readingId,
        ...entry,
        createdAt: before?.createdAt ?? updatedAt,
        updatedAt,
      };

      const placed = placeReading(record, reading, localDay(now));
      if (!placed.ok) return refuse({ kind: 'timeline', conflict: placed.refusal });

      const onlyTheNoteChanged = before && comparePoints(before, reading) === 0;
      if (jumpConfirmed || onlyTheNoteChanged) return placed;

      const others = record.readings.filter((each) => each !== before);
      const jump = findJump(reading, others, record.lease);
      return jump ? refuse({ kind: 'implausible-jump', jump }) : placed;
    }),
  );
}

/** Always allowed: removing a point cannot break the order. */
export function deleteReading(
  services: Services,
  vehicleId: string,
  readingId: string,
): Attempted<VehicleRecord> {
  return attempt(services, 'write-failed', () =>
    services.readings.write(vehicleId, ({ readings }) =>
      accept(readings.filter(({ id }) => id !== readingId)),
    ),
  );
}
