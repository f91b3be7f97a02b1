import { MAX_BACKUP_BYTES, MAX_CSV_BYTES, MAX_VEHICLES } from '@/rules/limits';
import type { Unit } from '@/rules/records';

export const UNIT_WORDS: Record<Unit, { one: string; many: string }> = {
  km: { one: 'km', many: 'kilometres' },
  mi: { one: 'mile', many: 'miles' },
};

/** Stands in for a figure that cannot be known yet. */
export const DASH = '—';

const megabytes = (bytes: number): string => `${bytes / 1_000_000} MB`;

/** What the user reads for each refusal that needs no figures: the cause, then the way on. */
export const REFUSALS = {
  'write-failed': 'Could not save. Nothing is lost: check your free space and try again.',
  'read-only':
    'Some data could not be read, so nothing can be saved for now. Close Leeway fully and open it again.',
  'history-full': 'This vehicle’s history is full. Delete some old readings to make room.',
  'garage-full': `Leeway holds up to ${MAX_VEHICLES} vehicles, archived ones included. Delete some to make room.`,
  'no-such-vehicle': 'This vehicle is no longer in your garage.',
  unreadable: 'This vehicle’s data cannot be read, so it was left as it is.',

  'photo-denied':
    'Photo access is turned off in system settings. You can still save without a photo.',
  'no-camera': 'This device has no camera app. Choose a photo from the library instead.',
  'photo-failed': 'That picture could not be read. Try another one.',

  'file-failed': 'The file could not be read or written. Check your free space and try again.',

  'csv-too-large': `This file is over ${megabytes(MAX_CSV_BYTES)}, the most that Leeway imports. Save only the date, odometer and note columns, and try again.`,
  'not-csv':
    'This is a spreadsheet workbook or a zip archive. Save it as “CSV UTF-8”, or unzip it, and choose the CSV file.',
  'not-utf8':
    'This file is not UTF-8 text. Open it in your spreadsheet, choose Save As and then “CSV UTF-8”, and try again.',
  'no-log': 'No readings were found. The file needs rows with both a date and an odometer value.',
  'too-many-cars': `This file names over ${MAX_VEHICLES} cars. Save one car’s rows as a file of their own.`,
  'import-too-large':
    'These readings would overfill this vehicle’s history, which holds about 5,000. Remove the oldest rows from the file and try again.',
  'preview-outdated': 'The history has changed since this preview. Choose the file again.',

  'garage-too-large': `The backup would be over ${megabytes(MAX_BACKUP_BYTES)}, too large to restore. Remove some photos and try again.`,
  'backup-too-large': `This file is over ${megabytes(MAX_BACKUP_BYTES)}, larger than any Leeway backup.`,
  'backup-foreign':
    'This is not a Leeway backup. To bring in a CSV file, open a vehicle’s History and choose Import.',
  'backup-cut': 'This backup was cut short, perhaps while it was copied. Send the original again.',
  'backup-newer': 'This backup was made by a newer Leeway. Update the app, then try again.',
  'backup-damaged': 'This backup is damaged: some of its data is not valid. Try another backup.',
} as const;

export interface PlainRefusal {
  kind: keyof typeof REFUSALS;
}
