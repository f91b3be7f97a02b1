import type { CrashReporter } from '@/services/crashReporter';

export const consoleReporter: CrashReporter = {
  record: (error, code = 'unexpected') => console.warn(`Crash report: ${code}`, error),
  setEnabled: () => undefined,
};
