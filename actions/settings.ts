import type { Settings } from '@/rules/settings';
import type { Services } from '@/services';

import { attempt, type Attempted } from './attempt';

export async function changeSettings(
  services: Services,
  changes: Partial<Settings>,
): Attempted<Settings> {
  const saved = await attempt(services, 'write-failed', () => services.settings.write(changes));
  if (saved.ok && changes.crashReports !== undefined) {
    services.crashReporter.setEnabled(changes.crashReports);
  }
  return saved;
}
