import { aLease, aRecord } from '../support/builders';
import { expect, test } from './fixtures';

const leased = aRecord({
  lease: aLease(),
  readings: [
    ['2025-07-01', 5000],
    ['2026-01-01', 20000],
  ],
});

for (const [locale, timezoneId, typed] of [
  ['en-US', 'America/Chicago', '12,345'],
  ['fr-FR', 'Europe/Paris', '12 345'],
  ['de-DE', 'Pacific/Auckland', '12.345'],
]) {
  test.describe(`in ${locale} and ${timezoneId}`, () => {
    test.use({ locale, timezoneId });

    test('a grouped number and a date are shown as typed, also after a reload', async ({
      app,
      page,
    }) => {
      await app.open();
      await app.startVehicle();
      await app.pickPhoto();
      await app.tap('Save');
      await app.addReading(typed, '2025-03-30');
      await expect(app.text('Reading saved')).toBeVisible();

      await page.reload();
      await app.tap(/AB-123-CD/);
      await expect(app.text(`${typed} km`)).toBeVisible();
      await expect(app.text('30 Mar 2025')).toBeVisible();
      await expect(page.getByRole('img', { name: 'Photo of Peugeot 308' })).toBeVisible();
    });
  });
}

test('a sample garage leaves what the user typed alone', async ({ app, page }) => {
  await app.open({ records: [leased] });
  const before = await app.stored('');
  await page.goto('/?sample=no-lease');
  await app.tap(/JK-789-LM/, 'Edit vehicle', 'Delete vehicle');
  await app.answer('Delete');
  await expect(app.text('Vehicle deleted')).toBeVisible();
  expect(await app.stored('')).toEqual(before);
});

test('today moves at midnight', async ({ app, page }) => {
  await app.open({ records: [leased] });
  await app.tap(/AB-123-CD/);
  await page.clock.fastForward('12:01:00');
  await expect(app.text('Today, if it still reads 20,000')).toBeVisible();
});

test('the first error is brought into view, from inside the fold too', async ({ app }) => {
  await app.open({ records: [leased] });
  await app.tap(/AB-123-CD/, 'Edit vehicle', /^More terms/);
  await app.fill({ Make: '', 'Free tolerance': 'some' });
  await app.tap(/^More terms/, 'Save');
  await expect(app.text('Enter the make')).toBeInViewport();
  await expect(app.field('Make')).toBeFocused();

  await app.fill({ Make: 'Peugeot' });
  await app.tap('Save');
  await expect(app.text('Enter a whole number')).toBeInViewport();
});

test('a swipe shows Edit and Delete, and does not open the reading', async ({ app, page }) => {
  await app.open({ records: [leased] });
  await app.tap(/AB-123-CD/, 'History');
  const row = app.button(/1 Jul 2025/);
  await row.hover();
  await page.mouse.down();
  await page.mouse.move(10, (await row.boundingBox())!.y + 36, { steps: 12 });
  await page.mouse.up();

  await expect(app.button('Edit')).toBeVisible();
  await app.tap('Delete');
  await app.answer('Delete');
  await expect(row).toHaveCount(0);
  await app.tap(/1 Jan 2026, First reading/);
  await expect(app.field('Odometer')).toHaveValue('20000');
});

test('ten years of history mount few rows, and keep their place under a form', async ({
  app,
  page,
}) => {
  await app.open({ address: '/?sample=decade' });
  await app.tap(/TR-365-DY/, 'History');
  const mounted = page.locator('[aria-label*="km on "]');
  const middleRow = () =>
    page.evaluate(
      () => document.elementFromPoint(195, 420)?.closest('[aria-label]')?.ariaLabel ?? '',
    );

  await mounted.first().hover();
  await page.mouse.wheel(0, 4000);
  await expect.poll(middleRow).toMatch(/Nov 2025/);
  await page.waitForTimeout(500);
  const before = await middleRow();

  await page.mouse.click(195, 420);
  await app.button('Delete reading').waitFor();
  expect(await mounted.count()).toBeLessThan(40);
  await app.tap('Back');
  await expect.poll(middleRow).toBe(before);
});

test('a tap on the chart picks the nearest point', async ({ app, page }) => {
  await app.open({ records: [leased] });
  await app.tap(/AB-123-CD/, 'Chart');
  const dot = (await page
    .getByRole('img', { name: /^Odometer chart/ })
    .locator('circle')
    .first()
    .boundingBox())!;
  await page.mouse.click(dot.x + 20, dot.y - 12);
  await expect(app.text('1 Jul 2025')).toBeVisible();
  await expect(app.text('−2,438 km vs expected')).toBeVisible();
});

test('the help sheet closes by its button, Escape, the backdrop and a pull', async ({
  app,
  page,
}) => {
  await app.open({ records: [leased] });
  await app.tap(/AB-123-CD/, 'Contract summary');
  const title = app.text('What the colours mean');

  async function pullDown() {
    const { y } = (await title.boundingBox())!;
    await page.mouse.move(195, y - 30);
    await page.mouse.down();
    await page.mouse.move(195, 840, { steps: 12 });
    await page.mouse.up();
  }

  for (const close of [
    () => app.tap('Close'),
    () => page.keyboard.press('Escape'),
    () => page.mouse.click(195, 40),
    pullDown,
  ]) {
    await app.tap('Help with the colours');
    await expect(app.text(/against a target/)).toBeInViewport({ ratio: 1 });
    await title.hover();
    await close();
    await expect(title).toHaveCount(0);
  }
});

test.describe('on a tablet', () => {
  test.use({ viewport: { width: 1180, height: 820 } });

  test('the selection follows adding, turning and deleting', async ({ app, page }) => {
    const shown = (name) => expect(page.getByRole('heading', { name })).toBeVisible();
    await app.open({ records: [leased] });
    await shown('Peugeot 308');

    await app.startVehicle({ Make: 'Kia', Model: 'Niro', Plate: 'k-1' });
    await app.tap('Save');
    await shown('Kia Niro');
    for (const [width, cards] of [
      [820, 1],
      [700, 0],
      [1180, 1],
    ] as const) {
      await page.setViewportSize({ width, height: 900 });
      await expect(app.button(/AB-123-CD/)).toHaveCount(cards);
      await shown('Kia Niro');
    }

    await app.tap('Edit vehicle', 'Delete vehicle');
    await app.answer('Delete');
    await shown('Peugeot 308');
  });
});
