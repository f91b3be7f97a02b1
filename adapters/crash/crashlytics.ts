import type * as FirebaseApp from '@react-native-firebase/app';
import type * as FirebaseCrashlytics from '@react-native-firebase/crashlytics';
import Constants from 'expo-constants';

export interface CrashlyticsClient {
  recordError(error: Error): void;
  setCollectionEnabled(enabled: boolean): Promise<unknown>;
}

/** Null in a build without the Firebase config files. Its packages are not linked then. */
export function connectCrashlytics(): CrashlyticsClient | null {
  if (!Constants.expoConfig?.extra?.hasFirebase) return null;

  /* eslint-disable @typescript-eslint/no-require-imports -- they throw on import unless linked */
  const app: typeof FirebaseApp = require('@react-native-firebase/app');
  const sdk: typeof FirebaseCrashlytics = require('@react-native-firebase/crashlytics');
  /* eslint-enable @typescript-eslint/no-require-imports */
  if (app.getApps().length === 0) return null;

  const crashlytics = sdk.getCrashlytics();
  return {
    recordError: (error) => sdk.recordError(crashlytics, error),
    setCollectionEnabled: (enabled) => sdk.setCrashlyticsCollectionEnabled(crashlytics, enabled),
  };
}
