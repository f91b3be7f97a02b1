import { createRepos } from '@/adapters/storage/createRepos';
import { withSafetyCopy } from '@/adapters/storage/withSafetyCopy';
import { accept } from '@/rules/outcome';

import { asyncStorageDouble } from '../doubles/asyncStorage';
import { disk } from '../doubles/fileSystem';
import { aRecord } from '../support/builders';
import { noopReporter } from '../support/testServices';

jest.mock('expo-file-system', () => require('../doubles/fileSystem'));

const database = new Map<string, string>();
const [a, b] = ['a', 'b'].map((id) => aRecord({ id })) as any[];

/** A start of the app. */
function launch(platform) {
  const raw = asyncStorageDouble(platform, database);
  const crashReporter = noopReporter();
  const store = platform === 'android' ? withSafetyCopy(raw, crashReporter) : raw;
  return {
    raw,
    crashReporter,
    ...createRepos({ store, crashReporter, readOnlyAfterFailedRead: platform === 'ios' }),
  };
}

async function launchWithBoth(platform) {
  const app = launch(platform);
  await Promise.all([a, b].map(app.vehicles.replace));
  return app;
}

const recordsAtLaunch = async (platform) => (await launch(platform).vehicles.list()).records;

beforeEach(() => {
  database.clear();
  disk.reset();
});

test('iOS writes nothing after a failed read, so the vehicle is back after a restart', async () => {
  await launchWithBoth('ios');
  const { raw, vehicles, settings } = launch('ios');
  raw.failingReads.add('vehicle:a');

  expect(await vehicles.list()).toEqual({
    records: [b],
    unreadable: [{ id: 'a', fault: 'read-failed' }],
    readOnly: true,
  });
  for (const write of [vehicles.replace(b), vehicles.remove('b'), settings.write({ unit: 'mi' })]) {
    expect(await write).toMatchObject({ refusal: { kind: 'read-only' } });
  }
  expect(await recordsAtLaunch('ios')).toEqual([a, b]);
});

test('a row too large for Android hides no other, and only a restore replaces it', async () => {
  await launchWithBoth('android');
  database.set('vehicle:a', 'x'.repeat(2_000_000));
  const { vehicles } = launch('android');

  expect(await vehicles.list()).toMatchObject({
    records: [b],
    unreadable: [{ id: 'a' }],
    readOnly: false,
  });
  expect(await vehicles.write('a', () => accept(a))).toMatchObject({
    refusal: { kind: 'unreadable' },
  });
  await vehicles.replace(a);
  expect(await vehicles.list()).toMatchObject({ records: [a, b], unreadable: [] });
});

describe('when Android deletes the database, the safety copy', () => {
  test('brings back vehicles and settings, but nothing that was deleted', async () => {
    const { vehicles, settings } = await launchWithBoth('android');
    await vehicles.remove('a');
    await settings.write({ crashReports: false });
    database.clear();

    expect(await recordsAtLaunch('android')).toEqual([b]);
    expect(await launch('android').settings.read()).toMatchObject({ crashReports: false });
  });

  test('finishes a restore that was interrupted', async () => {
    await launchWithBoth('android');
    database.clear();
    const interrupted = launch('android');
    interrupted.raw.failNextWrite = true;
    await expect(interrupted.vehicles.list()).rejects.toThrow();
    expect(await recordsAtLaunch('android')).toEqual([a, b]);
  });

  test('survives a write of its own that stopped halfway, which fails no save', async () => {
    const { vehicles, crashReporter } = await launchWithBoth('android');
    disk.failNextWrite = true;
    expect(await vehicles.replace(aRecord({ id: 'a', make: 'Kia' }))).toMatchObject({ ok: true });
    expect(crashReporter.record).toHaveBeenCalledWith(expect.any(Error), 'safety-copy-failed');

    database.clear();
    expect(await recordsAtLaunch('android')).toEqual([a, b]);
  });

  test('has used no id as a path', async () => {
    await launch('android').vehicles.replace(aRecord({ id: '/../../photos/x' }));
    expect([...disk.files.keys()]).toEqual([
      expect.stringMatching(/Documents\/safety-copy\/[0-9a-f]{64}$/),
    ]);
  });
});
