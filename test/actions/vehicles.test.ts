import { aLease, aRecord } from '../support/builders';
import { setToday } from '../support/clock';
import { actionsOn, testServices } from '../support/testServices';

const { vehicle } = aRecord();
const FORM = { vehicleId: vehicle.id, values: { make: 'Peu' } };

function garage(...records) {
  const services = testServices(...records);
  const actions = actionsOn(services);
  const save = (changes = {}) =>
    actions.saveVehicle({
      id: vehicle.id,
      details: vehicle,
      terms: null,
      photo: { kind: 'unchanged' },
      ...changes,
    });
  async function saveWithNewPhoto() {
    const picked: any = await actions.pickPhoto('library', FORM);
    return save({ photo: { kind: 'draft', uri: picked.value } });
  }
  return { ...services, actions, save, saveWithNewPhoto };
}

beforeEach(() => setToday('2026-01-15'));

test('a start odometer above a reading in the contract is refused, with that reading', async () => {
  const { save } = garage(
    aRecord({
      readings: [
        ['2024-12-01', 10],
        ['2025-03-01', 900],
      ],
    }),
  );
  expect(await save({ terms: aLease({ startOdometer: 901 }) })).toMatchObject({
    refusal: { reading: { odometer: 900 } },
  });
  expect(await save({ terms: aLease({ startOdometer: 900 }) })).toMatchObject({ ok: true });
});

describe('photos', () => {
  test('a replaced, removed or deleted photo leaves no file', async () => {
    const { actions, save, saveWithNewPhoto, photos, stored } = garage();
    await saveWithNewPhoto();
    await saveWithNewPhoto();
    await save();
    expect([...photos.keys()]).toEqual([(await stored())[0]!.vehicle.photoFile]);

    await save({ photo: { kind: 'none' } });
    expect(photos.size).toBe(0);
    await saveWithNewPhoto();
    await actions.deleteVehicle(vehicle.id);
    expect(photos.size).toBe(0);
  });

  test('a failed write keeps the old photo and drops the new copy', async () => {
    const { saveWithNewPhoto, photos, failNextWrite } = garage();
    await saveWithNewPhoto();
    const before = new Map(photos);
    failNextWrite();
    expect(await saveWithNewPhoto()).toMatchObject({ refusal: { kind: 'write-failed' } });
    expect(photos).toEqual(before);
  });

  test('strays are swept at launch, but never from a garage that loaded empty', async () => {
    for (const [records, left] of [
      [[], 1],
      [[aRecord()], 0],
    ] as const) {
      const { actions, photos } = garage(...records);
      photos.set('stray.jpg', '');
      await actions.open();
      expect(photos.size).toBe(left);
    }
  });

  test('the form is stored while the camera is open, and no longer', async () => {
    const { actions, photoPicker, settings } = garage();
    let whileOpen;
    photoPicker.pick.mockImplementation(async () => {
      whileOpen = (await settings.read()).vehicleDraft;
      return { kind: 'cancelled' };
    });
    await actions.pickPhoto('camera', FORM);
    expect([whileOpen, (await settings.read()).vehicleDraft]).toEqual([FORM, null]);
  });
});

describe('reminders', () => {
  const terms = aLease({ reminderEnabled: true });

  test('follow the dates and the name, and their ids are stored', async () => {
    const { actions, save, scheduler, stored } = garage();
    await save({ terms });
    await save({
      terms: { ...terms, endDate: '2026-03-01' },
      details: { ...vehicle, model: '508' },
    });
    await actions.refreshReminders();

    const ids = ['peugeot:2026-02-01', 'peugeot:2026-03-01'];
    expect([...scheduler.pending.keys()]).toEqual(ids);
    expect(scheduler.pending.get(ids[0]!)?.text).toMatch(/Peugeot 508$/);
    expect((await stored())[0]!.lease?.reminderIds).toEqual(ids);
  });

  test('are topped up at launch, which writes nothing if they have not changed', async () => {
    const { actions, scheduler, stored } = garage(
      aRecord({ lease: { ...terms, endDate: '2035-01-01' } }),
    );
    await actions.refreshReminders();
    const [before] = await stored();
    await actions.refreshReminders();
    expect((await stored())[0]).toBe(before);

    setToday('2026-04-15');
    await actions.refreshReminders();
    expect([scheduler.pending.size, [...scheduler.pending.keys()].at(-1)]).toEqual([
      60,
      'peugeot:2031-04-01',
    ]);
  });

  test('stop while the vehicle is archived', async () => {
    const { actions, scheduler } = garage(aRecord({ lease: terms }));
    for (const [archived, pending] of [
      [false, 12],
      [true, 0],
      [false, 12],
    ] as const) {
      await actions.setArchived(vehicle.id, archived);
      await actions.refreshReminders();
      expect(scheduler.pending.size).toBe(pending);
    }
  });

  test('a scheduler that fails is reported, and fails no save', async () => {
    const { actions, save, scheduler, crashReporter } = garage();
    scheduler.schedule = () => Promise.reject(new Error('No alarms'));
    expect(await save({ terms })).toMatchObject({ ok: true });
    await actions.refreshReminders();
    expect(crashReporter.record).toHaveBeenCalledWith(expect.any(Error), 'reminders-failed');
  });
});
