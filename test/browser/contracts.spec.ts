import { aLease, aRecord } from '../support/builders';
import { expect, test } from './fixtures';

test.use({ locale: 'en-GB' });

test('8,000 miles a year for 36 months at 0.149, ending 500 over, costs £74.50 and never says km', async ({
  app,
  page,
}) => {
  const expectNoKm = async () =>
    expect(await page.locator('body').ariaSnapshot()).not.toMatch(/\bkm\b/);
  await app.open({ today: '2026-03-02' });
  await app.startVehicle();
  await app.choose('Miles');
  await app.toggle('Lease mode');
  await app.fill({ 'Start date': '2023-03-01' });
  await app.choose('36 months');
  await app.choose('Per year');
  await app.fill({
    'Odometer at contract start': '10',
    'Yearly allowance': '8,000',
    'Excess price per mile': '0.149',
  });
  await expect(app.text('24,000 mi in total over 36 months')).toBeVisible();
  await expect(app.text('1,000 mi over would cost £149.00')).toBeVisible();
  await expectNoKm();

  await app.tap('Save');
  await app.addReading('8000', '2024-03-01');
  await app.tap('Add final reading');
  await app.fill({ Odometer: '24510' });
  await app.tap('Save');
  await expect(
    app.text('You finished 500 mi over the cap. Expect a charge of about £74.50.'),
  ).toBeVisible();

  for (const taps of [
    ['History'],
    ['Back', 'Chart'],
    ['Back'],
    ['Contract summary', 'Help with the colours'],
  ]) {
    await app.tap(...taps);
    await expectNoKm();
  }
});

for (const [kind, charge] of [
  ['Deducted', '€50.00'],
  ['Threshold', '€300.00'],
] as const) {
  test(`3,000 over with a tolerance of 2,500: ${kind} costs ${charge}`, async ({ app }) => {
    await app.open({ today: '2027-01-01' });
    await app.startVehicle();
    await app.enterLease({ 'Excess price per km': '0.10' });
    await app.tap(/^More terms/);
    await app.choose('EUR');
    await app.fill({ 'Free tolerance': '2500' });
    await app.choose(kind);
    await app.tap('Save');
    await app.addReading('33000');
    await expect(app.fact('Estimated excess cost')).toHaveText(charge);
    await expect(app.text('over cap by 3,000 km')).toBeVisible();
  });
}

test('5,000 over at halfway leaves 191 km a week or 122 days parked, and 2,000 km more add 200.00', async ({
  app,
}) => {
  await app.open({ records: [aRecord({ lease: aLease(), readings: [['2026-01-01', 20000]] })] });
  await app.tap(/AB-123-CD/, /191\skm a week/);
  await expect(app.fact('Back on pace after')).toHaveText('122 days parked');
  await app.fill({ 'Trip distance': '2000' });
  await expect(app.fact('The trip adds')).toHaveText('200.00');
});

test('1,000, 2,000 and 2,800 on the first of three months give bars of 1,000 and 800', async ({
  app,
}) => {
  await app.open({
    records: [
      aRecord({
        readings: [
          ['2025-01-01', 1000],
          ['2025-02-01', 2000],
          ['2025-03-01', 2800],
        ],
      }),
    ],
  });
  await app.tap(/AB-123-CD/, 'Chart');
  await expect(app.fact('Jan 2025')).toHaveText('1,000 km');
  await expect(app.fact('Feb 2025')).toHaveText('800 km');
  await expect(app.page.getByRole('group', { name: /2025/ })).toHaveCount(2);
});
