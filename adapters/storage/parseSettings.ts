import * as v from 'valibot';

import { unitSchema } from '@/rules/records';
import { DEFAULT_SETTINGS, type Settings } from '@/rules/settings';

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
