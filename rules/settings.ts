import * as v from 'valibot';

import { type Unit, unitSchema } from './records';

/** The vehicle form as it stood when the camera opened, since Android may end the app behind it. */
export interface VehicleDraft {
  vehicleId: string;
  values: Record<string, string | boolean>;
}

export interface Settings {
  notificationsAsked: boolean;
  /** A language tag for numbers. Empty follows the device. */
  locale: string;
  crashReports: boolean;
  /** The unit that a new vehicle starts with: the one last chosen. */
  unit: Unit;
  vehicleDraft: VehicleDraft | null;
}

export const DEFAULT_SETTINGS: Settings = {
  notificationsAsked: false,
  locale: '',
  crashReports: true,
  unit: 'km',
  vehicleDraft: null,
};

/**
 * A setting that is missing takes its default. If the text cannot be read at all, the user's
 * choice about crash reports is unknown, so it is taken to be the one that sends nothing.
 */
export function parseSettings(text: string | null): Settings {
  const schema = v.object({
    notificationsAsked: v.boolean(),
    locale: v.string(),
    crashReports: v.boolean(),
    unit: unitSchema,
    vehicleDraft: v.nullable(
      v.object({
        vehicleId: v.string(),
        values: v.record(v.string(), v.union([v.string(), v.boolean()])),
      }),
    ),
  });
  const stored = v.safeParse(v.pipe(v.string(), v.parseJson(), v.partial(schema)), text);
  return { ...DEFAULT_SETTINGS, ...(stored.success ? stored.output : { crashReports: false }) };
}
