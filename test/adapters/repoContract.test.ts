import { Platform } from 'react-native';

import { createRepos } from '@/adapters/storage/createRepos';
import { accept, refuse } from '@/rules/outcome';
import { DEFAULT_SETTINGS } from '@/rules/settings';

import { asyncStorageDouble } from '../doubles/asyncStorage';
import { aLease, aReading, aRecord } from '../support/builders';
import { memoryRepos } from '../support/memoryRepos';
import { noopReporter } from '../support/testServices';

function storageRepos() {
  const store = asyncStorageDouble(Platform.OS);
  const repos = createRepos({
    store,
    crashReporter: noopReporter(),
    readOnlyAfterFailedRead: false,
  });
  return { ...repos, failNextWrite: () => (store.failNextWrite = true) };
}

describe.each([
  ['in memory', memoryRepos],
  ['on async-storage', storageRepos],
])('the repos %s', (_, create) => {
  let repos;
  const records = async () => (await repos.vehicles.list()).records;
  const append = (...added) =>
    repos.readings.write('peugeot', ({ readings }) => accept([...readings, ...added]));

  beforeEach(async () => {
    repos = create();
    await repos.vehicles.write('peugeot', () => accept(aRecord()));
  });

  test('list vehicles as they were added, and forget a removed one', async () => {
    const later = aRecord({ id: 'audi', createdAt: '2025-02-01T00:00:00.000Z' });
    await repos.vehicles.replace(later);
    expect(await records()).toEqual([aRecord(), later]);
    await repos.vehicles.remove('peugeot');
    expect(await records()).toEqual([later]);
    expect(await append()).toMatchObject({ refusal: { kind: 'no-such-vehicle' } });
  });

  test('lose nothing when both repos write one document at once', async () => {
    await Promise.all([
      append(aReading('2025-01-01', 1)),
      repos.vehicles.write('peugeot', (current) => accept({ ...current, lease: aLease() })),
      append(aReading('2025-01-02', 2)),
    ]);
    expect(await records()).toEqual([
      aRecord({
        lease: aLease(),
        readings: [
          ['2025-01-01', 1],
          ['2025-01-02', 2],
        ],
      }),
    ]);
  });

  test('hand a rule’s refusal back, and write nothing', async () => {
    expect(await repos.vehicles.write('new', () => refuse('no'))).toEqual({
      ok: false,
      refusal: 'no',
    });
    expect(await records()).toHaveLength(1);
  });

  test('throw when a write fails, and build the next on what was confirmed', async () => {
    repos.failNextWrite();
    await expect(append(aReading('2025-01-01', 1))).rejects.toThrow();
    await append(aReading('2025-01-02', 2));
    expect(await records()).toEqual([aRecord({ readings: [['2025-01-02', 2]] })]);
  });

  test('refuse to grow past 900 KB a vehicle, or past 100 vehicles', async () => {
    expect(await append(...Array(7000).fill(aReading('2025-01-01', 1)))).toMatchObject({
      refusal: { kind: 'history-full' },
    });

    const added = await Promise.all(
      Array.from({ length: 100 }, (_, id) => repos.vehicles.replace(aRecord({ id: `${id}` }))),
    );
    expect(added.filter(({ ok }) => !ok)).toEqual([refuse({ kind: 'garage-full' })]);
    expect(await append(aReading('2025-01-01', 1))).toMatchObject({ ok: true });
  });

  test('merge changes into the settings', async () => {
    await Promise.all([
      repos.settings.write({ unit: 'mi' }),
      repos.settings.write({ crashReports: false }),
    ]);
    expect(await repos.settings.read()).toEqual({
      ...DEFAULT_SETTINGS,
      unit: 'mi',
      crashReports: false,
    });
  });
});
