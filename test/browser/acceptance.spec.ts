import { type App, expect, GREEN, RED, test } from './fixtures';

async function withVehicle(app: App, lease?) {
  await app.startVehicle();
  if (lease) await app.enterLease(lease);
  await app.tap('Save');
}

async function withTwoReadings(app: App) {
  await withVehicle(app);
  await app.addReading('10000', '2025-03-01');
  await app.addReading('12000', '2025-05-01');
}

async function withReminders(app: App) {
  await app.startVehicle();
  await app.enterLease({ 'Start date': '2025-12-31', 'End date': '2026-04-15' });
  await app.toggle('Monthly reminder');
  await app.tap('Save');
}

/** Each starts from a fresh install on 1 January 2026. */
const CHECKS: { name: string; address?: string; run: (app: App) => Promise<void> }[] = [
  {
    name: '1. First launch',
    async run(app) {
      await expect(app.text('Add your first vehicle')).toBeVisible();
      await expect(app.text(/sign.?in|log.?in|password/i)).toHaveCount(0);
    },
  },
  {
    name: '2. Add vehicle',
    async run(app) {
      await app.startVehicle();
      await app.pickPhoto();
      await app.tap('Save');
      await app.button('Edit vehicle').waitFor();
      await app.tap('Back');

      const card = app.button(/AB-123-CD/);
      await expect(card).toContainText('AB-123-CD');
      await expect(card.locator('img')).toHaveJSProperty('naturalWidth', 1024);
      await expect(card.locator('img')).toHaveAttribute('src', /^data:image\/jpeg/);
    },
  },
  {
    name: '3. Timeline violation on new reading',
    async run(app) {
      await withTwoReadings(app);
      await app.addReading('13000', '2025-04-01');
      await expect(
        app.text('more than your later reading of 12,000 km on 1 May 2025'),
      ).toBeVisible();
      expect(String(await app.stored('vehicle:'))).not.toContain(':13000');
    },
  },
  {
    name: '4. Timeline violation on edit',
    async run(app) {
      await withTwoReadings(app);
      await app.tap('History', /1 May 2025/);
      await app.fill({ Odometer: '9000' });
      await app.tap('Save');
      await expect(
        app.text('less than your earlier reading of 10,000 km on 1 Mar 2025'),
      ).toBeVisible();
      expect(String(await app.stored('vehicle:'))).toContain(':12000');
    },
  },
  {
    name: '5. Lease figures',
    async run(app) {
      await withVehicle(app, {});
      await app.addReading('10000');
      await expect(app.text('Remaining').locator('..')).toContainText('20,000 km');
      await expect(app.fact('Expected odometer')).toHaveText('15,000 km');
      await expect(app.fact('Gap vs expected')).toHaveText('−5,000 km');
      await expect(app.fact('Monthly average')).toHaveText('834 km');
      await expect(app.fact('Monthly target')).toHaveText('1,251 km');
      for (const label of ['Gap vs expected', 'Monthly average'])
        await expect(app.fact(label)).toHaveCSS('color', GREEN);
      await expect(app.text('excess cost')).toHaveCount(0);
    },
  },
  {
    name: '6. Excess estimate',
    async run(app) {
      await withVehicle(app, { 'Excess price per km': '0.10' });
      await app.addReading('20000');
      await expect(app.fact('Estimated excess cost')).toHaveText('$1,000.00');
      for (const label of ['Gap vs expected', 'Monthly average'])
        await expect(app.fact(label)).toHaveCSS('color', RED);
      await app.tap('Contract summary');
      await expect(app.fact('From your reading of 1 Jan')).toHaveText('40,000 km');
    },
  },
  {
    name: '7. Chart colours',
    async run(app) {
      await withVehicle(app, {});
      await app.addReading('5000', '2025-07-01');
      await app.addReading('20000');
      await app.tap('Chart');

      const chart = app.page.getByRole('img', { name: /^Odometer chart/ });
      const [first, second] = [chart.locator('path').first(), chart.locator('path').last()];
      await expect(first).toHaveCSS('stroke', GREEN);
      await expect(second).toHaveCSS('stroke', RED);
      expect((await first.boundingBox())!.x).toBeLessThan((await second.boundingBox())!.x);
      await expect(chart.locator('line[stroke-dasharray]')).toHaveCount(1);
    },
  },
  {
    name: '8. Short history',
    async run(app) {
      await withVehicle(app, {});
      await app.addReading('10000');
      await app.tap('Chart');
      await expect(app.text('Add another reading to see the chart')).toBeVisible();
    },
  },
  {
    name: '9. Reminders',
    async run(app) {
      await withReminders(app);
      const times = async () =>
        (await app.stored('reminder:')).map((each) => new Date(JSON.parse(each).at));
      await expect
        .poll(times)
        .toEqual([new Date(2026, 0, 31, 9), new Date(2026, 1, 28, 9), new Date(2026, 2, 31, 9)]);
    },
  },
  {
    name: '10. Permission denied',
    address: '/?notifications=denied',
    async run(app) {
      await withReminders(app);
      await expect(app.button('Contract summary')).toBeVisible();
      await expect(app.text('Notifications disabled in system settings')).toBeVisible();
      expect(await app.stored('reminder:')).toEqual([]);
    },
  },
  {
    name: '11. Delete vehicle',
    async run(app) {
      await withReminders(app);
      await app.addReading('120');
      await expect.poll(() => app.stored('reminder:')).toHaveLength(3);

      await app.tap('Edit vehicle', 'Delete vehicle');
      await expect(app.text('Its 1 reading will be deleted too')).toBeVisible();
      await app.answer('Delete');
      await expect(app.text('Add your first vehicle')).toBeVisible();
      await expect.poll(() => app.stored('reminder:')).toEqual([]);
      expect(await app.stored('vehicle:')).toEqual([]);
    },
  },
];

for (const { name, address, run } of CHECKS) {
  test(name, async ({ app }) => {
    await app.open({ address });
    await run(app);
  });

  test(`12. Offline use: ${name}`, async ({ app, page, context }) => {
    await app.open({ address });
    await page.waitForLoadState('networkidle');
    await context.setOffline(true);
    await run(app);
  });
}
