import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';

import { createPhotoPicker } from '@/adapters/photos/createPhotoPicker';
import { createRepos } from '@/adapters/storage/createRepos';
import { createApp } from '@/app/createApp';

import { sampleStore } from './samples/sampleStore';
import { BrowserDatePicker } from './standIns/BrowserDatePicker';
import { browserFiles } from './standIns/browserFiles';
import { browserPhotoStore } from './standIns/browserPhotoStore';
import { consoleReporter } from './standIns/consoleReporter';
import { pretendNotifications } from './standIns/pretendNotifications';

const address = new URLSearchParams(location.search);
const sample = address.get('sample');
// A sample garage lives in memory, and its photos and reminders apart from the user's own.
const shelf = sample === null ? localStorage : sessionStorage;
const photoStore = browserPhotoStore(shelf);

registerRootComponent(
  createApp({
    ...createRepos({
      store: sample === null ? AsyncStorage : sampleStore(sample),
      crashReporter: consoleReporter,
      readOnlyAfterFailedRead: false,
    }),
    ...pretendNotifications(shelf, address.get('notifications') === 'denied'),
    crashReporter: consoleReporter,
    photoPicker: createPhotoPicker(photoStore),
    photoStore,
    files: browserFiles,
    DatePicker: BrowserDatePicker,
  }),
);
