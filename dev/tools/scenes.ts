import { readFileSync } from 'node:fs';

import { type Driver, textFile } from './driver';

/** The samples are dated from today, so a fixed day gives the same pictures every time. */
const SCENE_TIME = new Date('2026-10-14T10:00:00');

interface Scene {
  /** Left out for a fresh install. */
  sample?: string;
  act?: (app: Driver) => Promise<unknown>;
}

const CARD = /^[^,]+, [A-Z0-9][A-Z0-9 -]+(,|$)/;
const HISTORY_ROW = /\d on \d+ \w+ \d{4}|(km|mi) on \d/;

const MESSY_LOG = [
  'Date;Odometer;Note',
  '03.01.2020;20 100;',
  '31.02.2020;21 000;',
  '05.03.2020;220 400;',
  `06.04.2020;23 900;${'A long note. '.repeat(20)}`,
  '13.10.2026;1 431 000;',
].join('\n');

/** Opens a sample's dashboard and taps on from there. */
const within = (sample: string, ...taps: (string | RegExp)[]): Scene => ({
  sample,
  act: (app) => app.tap(CARD, ...taps),
});

const then = (scene: Scene, more: Required<Scene>['act']): Scene => ({
  ...scene,
  act: async (app) => {
    await scene.act?.(app);
    await more(app);
  },
});

const importing = (text: string | Buffer): Scene =>
  then(within('no-lease', 'History'), async (app) => {
    await app.pickFile('Import readings', textFile('my-log.csv', text));
    await app.text('Choose another file').waitFor();
  });

const saving = (sample: string, odometer: string): Scene =>
  then(within(sample, 'Add reading'), async (app) => {
    await app.fill({ Odometer: odometer });
    await app.tap('Save');
  });

const planning = (sample: string): Scene =>
  then(within(sample, /Plan your budget/), (app) => app.fill({ 'Trip distance': '2000' }));

const each = (
  prefix: string,
  samples: string[],
  scene: (sample: string) => Scene,
): Record<string, Scene> =>
  Object.fromEntries(samples.map((sample) => [`${prefix}-${sample}`, scene(sample)]));

const RUNNING = ['over-pace', 'under-pace', 'over-cap', 'early', 'extreme'];
const LEASED = [...RUNNING, 'old-reading', 'ended', 'no-reading', 'not-started'];

/** Every screen, dialog and sheet in every state, for the screenshots and the accessibility test. */
export const SCENES: Record<string, Scene> = {
  'garage-empty': {},
  garage: { sample: '' },
  'garage-extreme': { sample: 'extreme,not-started,no-reading' },
  'garage-archive': { sample: 'ended,archived', act: (app) => app.tap(/^Archived/) },
  'garage-unreadable': {
    async act({ page }) {
      await page.evaluate(() => localStorage.setItem('vehicle:damaged', '{'));
      await page.reload();
    },
  },

  ...each('dashboard', [...LEASED, 'no-lease'], (sample) => within(sample)),
  'dashboard-archived': { sample: 'archived', act: (app) => app.tap(/^Archived/, CARD) },
  ...each('contract', LEASED, (sample) => within(sample, 'Contract summary')),
  'contract-help': within('over-pace', 'Contract summary', 'Help with the colours'),
  ...each('chart', [...LEASED.slice(0, -1), 'no-lease', 'decade'], (sample) =>
    within(sample, 'Chart'),
  ),
  ...each('plan', RUNNING, planning),
  ...each('history', ['over-pace', 'extreme', 'no-reading'], (sample) => within(sample, 'History')),

  'reading-new': within('over-pace', 'Add reading'),
  'reading-edit': within('extreme', 'History', HISTORY_ROW),
  'reading-delete': within('extreme', 'History', HISTORY_ROW, 'Delete reading'),
  'reading-conflict': saving('over-pace', '13000'),
  'reading-jump': saving('under-pace', '95000'),
  'reading-saved': saving('under-pace', '9400'),

  'vehicle-new': { act: (app) => app.tap('Add vehicle') },
  'vehicle-errors': {
    async act(app) {
      await app.tap('Add vehicle');
      await app.pickFile('Choose photo from library', 'assets/icon.png');
      await app.button('Remove photo').waitFor();
      await app.toggle('Lease mode');
      await app.tap('Save');
    },
  },
  'vehicle-photo-refused': {
    async act(app) {
      await app.tap('Add vehicle');
      await app.pickFile('Choose photo from library', textFile('notes.txt', 'not a picture'));
    },
  },
  'vehicle-edit': within('under-pace', 'Edit vehicle', /^More terms/),
  'vehicle-delete': within('extreme', 'Edit vehicle', 'Delete vehicle'),

  settings: { sample: '', act: (app) => app.tap('Settings') },
  'import-start': within('no-reading', 'History', 'Import readings'),
  'import-question': importing('Date,Odometer\n01/02/2020,1000\n03/04/2020,2100'),
  'import-unit': importing('Date,Odometer (mi)\n2020-02-01,1000'),
  'import-preview': importing(MESSY_LOG),
  'import-refused': importing(Buffer.from('Kilométrage', 'latin1')),
  'restore-start': { act: (app) => app.tap('Restore a backup') },
  'restore-preview': {
    sample: 'over-pace,extreme',
    async act(app) {
      await app.tap('Settings');
      const { name, path } = await app.receiveFile('Back up');
      await app.page.goto('/?sample=over-pace');
      await app.tap('Settings');
      await app.pickFile('Restore a backup', textFile(name, readFileSync(path)));
      await app.button('Restore 1 vehicle').waitFor();
    },
  },
  recovery: {
    async act({ page }) {
      await page.addInitScript('Storage.prototype.key = () => { throw new Error("No store") }');
      await page.evaluate(() => localStorage.setItem('settings', '{}'));
      await page.reload();
    },
  },
};

/** Plays a scene, and waits until its fonts and springs have come to rest. */
export async function stage(app: Driver, { sample, act }: Scene): Promise<void> {
  const { page } = app;
  await page.clock.setSystemTime(SCENE_TIME);
  await page.goto(sample === undefined ? '/' : `/?sample=${sample}`);
  await act?.(app);
  await page.getByRole('button').first().waitFor();
  await page.evaluate(() => document.fonts.ready);
  await page.waitForTimeout(500);
}
