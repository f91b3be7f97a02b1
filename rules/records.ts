import * as v from 'valibot';

import { isDay } from './calendar';
import {
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_ODOMETER,
  MAX_PLATE_LENGTH,
  MAX_PRICE,
} from './limits';

const id = v.pipe(v.string(), v.nonEmpty());
const instant = v.string();
const day = v.pipe(v.string(), v.check(isDay));
const distance = v.pipe(v.number(), v.integer(), v.minValue(0), v.maxValue(MAX_ODOMETER));
const allowance = v.pipe(distance, v.minValue(1));
const name = v.pipe(v.string(), v.nonEmpty(), v.maxLength(MAX_NAME_LENGTH));

export const unitSchema = v.picklist(['km', 'mi']);
export const toleranceKindSchema = v.picklist(['deducted', 'threshold']);

const vehicleSchema = v.object({
  id,
  make: name,
  model: name,
  plate: v.pipe(v.string(), v.nonEmpty(), v.maxLength(MAX_PLATE_LENGTH)),
  unit: v.optional(unitSchema, 'km'),
  /** A name inside the app's photo folder, never a path. */
  photoFile: v.nullable(v.string()),
  archived: v.optional(v.boolean(), false),
  createdAt: instant,
  updatedAt: instant,
});

const leaseSchema = v.pipe(
  v.object({
    startDate: day,
    endDate: day,
    startOdometer: distance,
    /** The allowance for the whole contract. Every figure uses this one. */
    cap: allowance,
    /** Set when the cap was entered per year, so that the form shows it as it was typed. */
    yearlyAllowance: v.nullish(allowance, null),
    excessPrice: v.nullable(v.pipe(v.number(), v.minValue(0), v.maxValue(MAX_PRICE))),
    currency: v.nullish(v.pipe(v.string(), v.regex(/^[A-Z]{3}$/)), null),
    tolerance: v.nullish(v.object({ distance, kind: toleranceKindSchema }), null),
    reminderEnabled: v.boolean(),
    reminderIds: v.array(v.string()),
  }),
  v.check((lease) => lease.startDate < lease.endDate),
);

const readingSchema = v.object({
  id,
  date: day,
  odometer: distance,
  note: v.nullable(v.pipe(v.string(), v.maxLength(MAX_NOTE_LENGTH))),
  createdAt: instant,
  updatedAt: instant,
});

export const vehicleRecordSchema = v.object({
  vehicle: vehicleSchema,
  lease: v.nullable(leaseSchema),
  /** In timeline order, oldest first. */
  readings: v.array(readingSchema),
});

export type Unit = v.InferOutput<typeof unitSchema>;
export type ToleranceKind = v.InferOutput<typeof toleranceKindSchema>;
export type Vehicle = v.InferOutput<typeof vehicleSchema>;
export type Lease = v.InferOutput<typeof leaseSchema>;
export type Reading = v.InferOutput<typeof readingSchema>;

/** All that is stored about one vehicle. Distances are in its unit, as they were typed. */
export type VehicleRecord = v.InferOutput<typeof vehicleRecordSchema>;

/** What the odometer showed on a day: a reading, or the start of a lease. */
export type Point = Pick<Reading, 'date' | 'odometer'>;

/** The part of a reading that a person or a file supplies. */
export type ReadingEntry = Pick<Reading, 'date' | 'odometer' | 'note'>;
