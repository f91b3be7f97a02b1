import AsyncStorage from '@react-native-async-storage/async-storage';
import { openSettings } from 'expo-linking';
import { Platform } from 'react-native';

import type { Services } from '@/services';

import { createCrashReporter } from './crash/createCrashReporter';
import { createScheduler } from './createScheduler';
import { DeviceDatePicker } from './DeviceDatePicker';
import { deviceFiles } from './files/deviceFiles';
import { createPhotoPicker } from './photos/createPhotoPicker';
import { devicePhotoStore } from './photos/devicePhotoStore';
import { createRepos } from './storage/createRepos';
import { withSafetyCopy } from './storage/withSafetyCopy';

/** The services on a phone. */
export function createDeviceServices(): Services {
  const crashReporter = createCrashReporter();
  return {
    ...createRepos({
      store: Platform.OS === 'android' ? withSafetyCopy(AsyncStorage, crashReporter) : AsyncStorage,
      crashReporter,
      readOnlyAfterFailedRead: Platform.OS === 'ios',
    }),
    crashReporter,
    scheduler: createScheduler(),
    photoPicker: createPhotoPicker(devicePhotoStore),
    photoStore: devicePhotoStore,
    files: deviceFiles,
    systemSettings: { open: () => openSettings() },
    DatePicker: DeviceDatePicker,
  };
}
