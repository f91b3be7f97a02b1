import type { CrashReporter } from '@/services/crashReporter';

import { connectCrashlytics } from './crashlytics';
import { scrub } from './scrub';

interface Hermes {
  enablePromiseRejectionTracker?(options: {
    allRejections: boolean;
    onUnhandled: (id: number, error: unknown) => void;
  }): void;
}

/** Reports to Crashlytics, and takes over the runtime's handlers of last resort. */
export function createCrashReporter(): CrashReporter {
  const runtimeHandler = ErrorUtils.getGlobalHandler();
  const client = connectCrashlytics();
  // Crashlytics remembers the choice itself, but heeds a change only from the next launch.
  let enabled = true;

  const reporter: CrashReporter = {
    record(error, code = 'unexpected') {
      if (enabled) client?.recordError(scrub(error, code));
    },
    setEnabled(choice) {
      enabled = choice;
      client?.setCollectionEnabled(choice).catch(reporter.record);
    },
  };
  if (!client) return reporter;

  // Connecting installed a handler that sends messages unchanged. Ours goes in front of it.
  const crashlyticsHandler = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error: unknown, isFatal) => {
    (enabled ? crashlyticsHandler : runtimeHandler)(scrub(error, 'crash'), isFatal);
  });

  // Crashlytics watches a promise library that Hermes does not use.
  (globalThis as { HermesInternal?: Hermes }).HermesInternal?.enablePromiseRejectionTracker?.({
    allRejections: true,
    onUnhandled: (_, error) => reporter.record(error, 'unhandled-rejection'),
  });
  return reporter;
}
