import * as fc from 'fast-check';

import { createRepos } from '@/adapters/storage/createRepos';
import { addDays } from '@/rules/calendar';

import { asyncStorageDouble } from '../doubles/asyncStorage';
import { aLease, aRecord } from '../support/builders';
import { setToday } from '../support/clock';
import { actionsOn, noopReporter, testServices } from '../support/testServices';

const anyDay = fc.nat(12).map((days) => addDays('2025-01-01', days));
/** So few ids that adds turn into edits, and deletes find their reading. */
const anyId = fc.nat(7).map(String);

const anyStep = fc.record({
  fails: fc.nat(4).map((roll) => roll === 0),
  command: fc.oneof(
    { weight: 5, arbitrary: fc.record({ save: anyId, date: anyDay, odometer: fc.nat(30) }) },
    { weight: 1, arbitrary: fc.record({ remove: anyId }) },
    {
      weight: 1,
      arbitrary: fc.record({
        lease: fc.option(fc.record({ startDate: anyDay, startOdometer: fc.nat(20) })),
      }),
    },
  ),
});

const reposOn = (store) =>
  createRepos({ store, crashReporter: noopReporter(), readOnlyAfterFailedRead: true });

beforeAll(() => setToday('2025-01-11'));

test.each(['ios', 'android'])(
  'on %s, no sequence of edits and failed writes breaks the timeline or loses a reading',
  (platform) =>
    fc.assert(
      fc.asyncProperty(fc.array(anyStep, { size: 'medium', maxLength: 50 }), async (steps) => {
        const store = asyncStorageDouble(platform);
        const services = { ...testServices(), ...reposOn(store) };
        const actions = actionsOn(services);
        const { vehicle } = aRecord();
        await services.vehicles.replace(aRecord());
        const confirmed = {};

        async function run({ save, remove, lease, ...point }: any) {
          if (save) {
            const request = {
              vehicleId: vehicle.id,
              readingId: save,
              entry: { ...point, note: null },
              jumpConfirmed: true,
            };
            if ((await actions.saveReading(request)).ok) confirmed[save] = point;
          } else if (remove) {
            if ((await actions.deleteReading(vehicle.id, remove)).ok) delete confirmed[remove];
          } else {
            await actions.saveVehicle({
              id: vehicle.id,
              details: vehicle,
              terms: lease && aLease(lease),
              photo: { kind: 'unchanged' },
            });
          }
        }

        async function expectSound(repos) {
          const [{ lease, readings }] = (await repos.vehicles.list()).records;
          expect(
            Object.fromEntries(readings.map(({ id, date, odometer }) => [id, { date, odometer }])),
          ).toEqual(confirmed);

          const outOfOrder = readings.filter((later, index) =>
            readings
              .slice(0, index)
              .some((earlier) => earlier.date > later.date || earlier.odometer > later.odometer),
          );
          const belowStart = readings.filter(
            ({ date, odometer }) =>
              lease && date >= lease.startDate && odometer < lease.startOdometer,
          );
          expect([...outOfOrder, ...belowStart]).toEqual([]);
        }

        for (const { fails, command } of steps) {
          store.failNextWrite = fails;
          await run(command);
          await expectSound(services);
        }
        await expectSound(reposOn(asyncStorageDouble(platform, store.disk)));
      }),
    ),
);
