import { screen } from '@testing-library/react-native';

import { aLease, aRecord } from '../support/builders';
import { setToday } from '../support/clock';
import { choose, fill, renderApp, tap, toggle } from '../support/renderApp';
import { testServices } from '../support/testServices';

async function editing(lease = aLease()) {
  const services = testServices(aRecord({ lease, readings: [['2025-06-01', 9000]] }));
  await renderApp(services);
  await tap(/AB-123-CD/, 'Edit vehicle');
  return { ...services, record: async () => (await services.stored())[0]! };
}

beforeEach(() => setToday('2026-01-01'));

test.each([
  [{ Make: '  ' }, 'Enter the make'],
  [{ Plate: 'ß'.repeat(8) }, 'Use 15 characters or fewer'],
  [{ 'End date': '2025-01-01' }, 'The end date must be after the start date'],
  [{ 'End date': '2025-01-20' }, 'A contract runs for 1 to 120 months'],
  [{ 'End date': '2035-01-02' }, 'A contract runs for 1 to 120 months'],
  [{ 'Total cap': '0' }, 'Enter 1 or more'],
  [{ 'Excess price per km': '14.9p' }, /^Enter a number, such as 0\.15/],
  [{ 'Odometer at contract start': '9500' }, /more than your reading of 9,000 km on 1 Jun 2025/],
  [{ Currency: '€' }, 'Enter a three-letter code, such as EUR'],
])('%j gets its message, and nothing is saved', async (typed, message) => {
  const { record } = await editing();
  const before = await record();
  await fill(typed);
  await tap('Save');
  expect(screen.getByText(message)).toBeVisible();
  expect(await record()).toBe(before);
});

test('saving an untouched form changes no term', async () => {
  const lease = aLease({
    yearlyAllowance: 15000,
    excessPrice: 0.0714,
    currency: 'CHF',
    tolerance: { distance: 500, kind: 'threshold' },
  });
  const { record } = await editing(lease);
  await tap('Save');
  expect(screen.getByText('Vehicle saved')).toBeVisible();
  expect((await record()).lease).toEqual(lease);
});

test('turning lease mode off asks before the contract is dropped', async () => {
  const { record } = await editing();
  await toggle('Lease mode');
  await tap('Save', 'Cancel');
  expect((await record()).lease).not.toBeNull();
  await tap('Save', 'Remove contract');
  expect(await record()).toMatchObject({ lease: null, readings: { length: 1 } });
});

test('a change of unit says that it only relabels, and the next vehicle starts with it', async () => {
  const { record } = await editing();
  await choose('Miles');
  await tap('Save');
  expect(screen.getByText(/not converted.*will read 9,000 mi/)).toBeVisible();
  await tap('Relabel', 'Back', 'Add vehicle');
  expect(await record()).toMatchObject({ vehicle: { unit: 'mi' }, readings: [{ odometer: 9000 }] });
  expect(screen.getByRole('radio', { name: 'Miles' })).toBeChecked();
});

test('a cancelled form leaves no picture behind', async () => {
  const { drafts, photos } = await editing();
  await tap('Choose photo from library', 'Take photo with camera');
  expect(drafts.size).toBe(1);
  await tap('Back', 'Discard');
  expect([drafts.size, photos.size]).toEqual([0, 0]);
});

test('a denied camera gets a toast, and the vehicle still saves', async () => {
  const { photoPicker, record } = await editing();
  photoPicker.pick.mockResolvedValue({ kind: 'denied' });
  await tap('Take photo with camera');
  expect(screen.getByText(/You can still save without a photo/)).toBeVisible();
  await fill({ Model: '508' });
  await tap('Save');
  expect((await record()).vehicle).toMatchObject({ model: '508', photoFile: null });
});

test('a form that the system ended behind the camera comes back, with the picture', async () => {
  const services = testServices();
  services.photoPicker.pick.mockReturnValue(new Promise(() => {}));
  await renderApp(services);
  await tap('Add vehicle');
  await fill({ Make: 'Kia', Model: 'Niro', Plate: 'k1' });
  await tap('Take photo with camera');

  screen.unmount();
  await renderApp(services);
  await tap('Save');
  expect(await services.stored()).toMatchObject([
    { vehicle: { make: 'Kia', photoFile: expect.any(String) } },
  ]);
  expect((await services.settings.read()).vehicleDraft).toBeNull();
});

test('an archived vehicle leaves the list, keeps its history and can be brought back', async () => {
  await editing();
  await tap('Archive vehicle', 'Archive');
  expect(screen.queryByText('AB-123-CD')).toBeNull();
  await tap('Archived, 1 vehicle', /AB-123-CD/, 'History');
  expect(screen.getByText('9,000 km')).toBeVisible();
  await tap('Back', 'Bring back', 'Back');
  expect(screen.getByLabelText('Add reading for Peugeot 308')).toBeVisible();
});
