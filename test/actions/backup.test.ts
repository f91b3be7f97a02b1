import * as fc from 'fast-check';

import { anyRecord } from '../support/arbitraries';
import { aLease, aRecord } from '../support/builders';
import { setToday } from '../support/clock';
import { aJpeg } from '../support/memoryPhotos';
import { actionsOn, aFile, testServices } from '../support/testServices';

/** A device on which every vehicle has a photo. */
function device(...records) {
  const pictured = records.map((record) => ({
    ...record,
    vehicle: { ...record.vehicle, photoFile: `of-${record.vehicle.id}` },
  }));
  const services = testServices(...pictured);
  pictured.forEach(({ vehicle }) => services.photos.set(vehicle.photoFile, aJpeg(vehicle.id)));
  const actions = actionsOn(services);
  const preview = (text): Promise<any> => actions.previewRestore(aFile(text));

  return {
    ...services,
    actions,
    preview,
    restore: async (text) =>
      actions.restoreVehicles(
        (await preview(text)).value.items.filter(({ local }) => local !== 'same'),
      ),
    async backUp() {
      await actions.shareBackup();
      return services.files.share.mock.lastCall[0].text;
    },
    /** With each photo's content in place of its name. */
    contents: async () =>
      (await services.stored()).map(({ vehicle, ...rest }) => ({
        ...rest,
        ...vehicle,
        photoFile: services.photos.get(vehicle.photoFile!),
      })),
  };
}

const [a, b, c] = ['a', 'b', 'c'].map((id) =>
  aRecord({
    id,
    readings: [
      ['2025-01-01', 100],
      ['2025-02-01', 900],
    ],
  }),
);

beforeAll(() => setToday('2026-01-15'));

test('any garage arrives whole on a fresh install', () =>
  fc.assert(
    fc.asyncProperty(
      fc.uniqueArray(anyRecord, { maxLength: 4, selector: ({ vehicle }) => vehicle.id }),
      async (records) => {
        const [old, fresh] = [device(...records), device()];
        await fresh.restore(await old.backUp());
        expect(await fresh.contents()).toEqual(await old.contents());
      },
    ),
  ));

test('the preview tells what is missing, the same or different, and what replacing would lose', async () => {
  const grown = aRecord({
    id: 'b',
    readings: [
      ['2025-01-01', 100],
      ['2025-03-01', 1500],
      ['2025-04-01', 1900],
    ],
  });
  const { value } = await device(a, grown).preview(await device(a, b, c).backUp());
  expect(value.items.map(({ local, readingsLost }) => [local, readingsLost])).toEqual([
    ['same', 0],
    ['different', 2],
    ['missing', 0],
  ]);
});

test('a failure midway loses nothing, and restoring again finishes the job', async () => {
  const text = await device(a, b).backUp();
  const phone = device(c);
  phone.failNextWrite(1);
  expect(await phone.restore(text)).toMatchObject({ refusal: { kind: 'write-failed' } });
  expect(await phone.contents()).toEqual(await device(a, c).contents());

  await phone.restore(text);
  expect(await phone.contents()).toEqual(await device(a, b, c).contents());
  expect(phone.photos.size).toBe(3);
});

test('reminders are scheduled for what was restored', async () => {
  const phone = device();
  await phone.restore(await device(aRecord({ lease: aLease({ reminderEnabled: true }) })).backUp());
  await new Promise((resolve) => setTimeout(resolve));
  expect(phone.scheduler.pending.size).toBe(12);
});

test('a file name in a backup is ignored', async () => {
  const backup = JSON.parse(await device(a).backUp());
  Object.assign(backup.vehicles[0], { photo: null }).document.vehicle.photoFile = '../../settings';
  const phone = device();
  await phone.restore(JSON.stringify(backup));
  expect((await phone.stored())[0]!.vehicle.photoFile).toBeNull();
});

test.each<[string, (backup) => unknown, string]>([
  ['another app’s file', (backup) => delete backup.format, 'backup-foreign'],
  ['a newer backup', (backup) => (backup.version = 2), 'backup-newer'],
  ['a newer vehicle', (backup) => (backup.vehicles[1].document.version = 2), 'backup-newer'],
  [
    'a broken timeline',
    (backup) => (backup.vehicles[1].document.readings[0].odometer = 999),
    'backup-damaged',
  ],
  ['a vehicle held twice', (backup) => backup.vehicles.push(backup.vehicles[0]), 'backup-damaged'],
  [
    'a photo that is no JPEG',
    (backup) => (backup.vehicles[1].photo = 'PHN2Zz4='),
    'backup-damaged',
  ],
])('%s is refused whole', async (_, spoil, kind) => {
  const backup = JSON.parse(await device(a, b).backUp());
  spoil(backup);
  expect(await device().preview(JSON.stringify(backup))).toEqual({ ok: false, refusal: { kind } });
});

test('a backup that would overfill the garage is refused before any write', async () => {
  const fleet = Array.from({ length: 99 }, (_, index) => aRecord({ id: `car-${index}` }));
  expect(await device(...fleet).preview(await device(a, b).backUp())).toMatchObject({
    refusal: { kind: 'garage-full' },
  });
});
