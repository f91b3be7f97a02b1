import type { CrashReporter } from './crashReporter';
import type { DatePicker } from './datePicker';
import type { Files } from './files';
import type { PhotoPicker, PhotoStore } from './photos';
import type { Repos } from './repos';
import type { ReminderScheduler } from './scheduler';
import type { SystemSettings } from './systemSettings';

/** All that the app needs from the device. An entry point hands it in. */
export interface Services extends Repos {
  scheduler: ReminderScheduler;
  crashReporter: CrashReporter;
  photoPicker: PhotoPicker;
  photoStore: PhotoStore;
  files: Files;
  systemSettings: SystemSettings;
  DatePicker: DatePicker;
}
