import * as v from 'valibot';

import { unitSchema } from './records';

/** The vehicle form as it stood when the camera opened, since Android may end the app behind it. */
const vehicleDraftSchema = v.object({
  vehicleId: v.string(),
  values: v.record(v.string(), v.union([v.string(), v.boolean()])),
});

const settingsSchema = v.object({
  notificationsAsked: v.fallback(v.boolean(), false),
  /** A language tag for numbers. Empty follows the device. */
  locale: v.fallback(v.string(), ''),
  crashReports: v.fallback(v.boolean(), true),
  /** The unit that a new vehicle starts with: the one last chosen. */
  unit: v.fallback(unitSchema, 'km'),
  vehicleDraft: v.fallback(v.nullable(vehicleDraftSchema), null),
});

export type Settings = v.InferOutput<typeof settingsSchema>;
export type VehicleDraft = v.InferOutput<typeof vehicleDraftSchema>;

export const DEFAULT_SETTINGS: Settings = v.getFallbacks(settingsSchema);

/** A setting that is missing or damaged takes its default. */
export function parseSettings(text: string): Settings {
  const parsed = v.safeParse(v.pipe(v.string(), v.parseJson(), settingsSchema), text);
  return parsed.success ? parsed.output : DEFAULT_SETTINGS;
}
