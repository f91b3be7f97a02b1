import { readFileSync } from 'node:fs';

import { textFile } from '@/dev/tools/driver';

import { aRecord } from '../support/builders';
import { App, expect, test } from './fixtures';

const sample = (name) => `${__dirname}/../fixtures/import-samples/${name}`;

async function garageOf({ page }: App) {
  await expect(page.getByRole('img')).toHaveCount(3);
  const cards = page.getByRole('button', { name: /CAR-/ }).locator('..');
  return cards.evaluateAll((all: HTMLElement[]) =>
    all.map((card) => [card.innerText.replace(/[^ -~]/g, ''), card.querySelector('img')!.src]),
  );
}

test('three cars with photos move to a fresh profile, where a sample is then imported', async ({
  app,
  browser,
}) => {
  await app.open();
  for (const [index, colour] of ['teal', 'orange', 'purple'].entries()) {
    await app.startVehicle({ Model: colour, Plate: `car-${index}` });
    await app.pickPhoto(colour);
    if (index > 0) await app.enterLease();
    await app.tap('Save');
    await app.addReading(`${index + 1}4000`);
    await app.button('History').waitFor();
    await app.tap('Back');
  }
  const before = await garageOf(app);
  await app.tap('Settings');
  const backup = await app.receiveFile('Back up');
  expect(backup.name).toBe('leeway-backup-2026-01-01.json');

  const fresh = new App(await browser.newPage());
  await fresh.open();
  await fresh.pickFile('Restore a backup', backup.path);
  await fresh.tap('Restore 3 vehicles');
  await expect(fresh.text('3 vehicles restored')).toBeVisible();
  expect(await garageOf(fresh)).toEqual(before);

  await fresh.tap(/CAR-0/, 'History');
  await fresh.pickFile('Import readings', sample('own-sheet-french.csv'));
  await expect(fresh.text('Line 7: no such date')).toBeVisible();
  await fresh.tap('Import 3 readings');
  await expect(fresh.button(/10,240\skm on 15 Feb 2025.*Révision/)).toBeVisible();

  const exported = await fresh.receiveFile('Export readings');
  expect(readFileSync(exported.path, 'utf8')).toContain("2025-04-15,12310,'=1+1");
  await fresh.pickFile('Import readings', exported.path);
  await expect(fresh.text('nothing new to import')).toBeVisible();
  await fresh.page.close();
});

test('a restore says how many readings a replacement would lose, and can be declined', async ({
  app,
}) => {
  await app.open({ records: [aRecord({ readings: [['2025-06-01', 900]] })] });
  await app.tap('Settings');
  const backup = await app.receiveFile('Back up');
  await app.tap('Back', 'Add reading for Peugeot 308');
  await app.fill({ Odometer: '1777' });
  await app.tap('Save', 'Settings');

  await app.pickFile('Restore a backup', backup.path);
  await app.tap('Restore 1 vehicle');
  await expect(app.text('You would lose 1 reading')).toBeVisible();
  await app.answer('Keep mine');
  expect(String(await app.stored('vehicle:'))).toContain(':1777');

  await app.tap('Restore 1 vehicle');
  await app.answer('Replace');
  await expect(app.text('900 km')).toBeVisible();
});

test('an import asks which car, and what to do about miles', async ({ app }) => {
  await app.open({ records: [aRecord()] });
  await app.tap(/AB-123-CD/, 'History');
  await app.pickFile('Import readings', sample('two-cars-fuelly.csv'));
  await app.tap(/^van/, /^Convert to kilometres/, 'Import 2 readings');
  await expect(app.button(/49,310\skm on 19 May 2025/)).toBeVisible();
});

test('files that cannot be used are refused with their cause', async ({ app }) => {
  await app.open({ records: [aRecord()] });
  await app.tap(/AB-123-CD/, 'History');
  await app.pickFile('Import readings', textFile('huge.csv', Buffer.alloc(5_000_001)));
  await expect(app.text('over 5 MB')).toBeVisible();

  await app.tap('Back', 'Back', 'Back', 'Settings');
  await app.pickFile('Restore a backup', sample('no-header.csv'));
  await expect(app.text('not a Leeway backup')).toBeVisible();
});
