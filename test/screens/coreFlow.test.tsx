import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { aLease, aRecord } from '../support/builders';
import { setToday } from '../support/clock';
import { button, fill, renderApp, returnToApp, settled, tap, toggle } from '../support/renderApp';
import { testServices } from '../support/testServices';

const twoReadings = () =>
  testServices(
    aRecord({
      readings: [
        ['2025-03-01', 10000],
        ['2025-05-01', 12000],
      ],
    }),
  );
const odometers = async ({ stored }) =>
  (await stored())[0].readings.map(({ odometer }) => odometer);

beforeEach(() => setToday('2026-01-01'));

test('a leased car with a photo, a reading, its pace, and all of it again after a restart', async () => {
  const services = testServices();
  await renderApp(services);
  await tap('Add vehicle', 'Choose photo from library');
  await toggle('Lease mode');
  await fill({
    Make: 'Peugeot',
    Model: '308',
    Plate: 'ab-123-cd',
    'Start date': '2025-01-01',
    'End date': '2027-01-01',
    'Odometer at contract start': '0',
    'Total cap': '30 000',
    'Excess price per km': '0,10',
  });
  await tap('Save', 'Add first reading');
  await fill({ Odometer: '20.000', Note: ' New year ' });
  await tap('Save');
  expect(screen.getByText(/5,000 km over pace.*10,000 km over the cap.*1,000\.00/)).toBeVisible();

  screen.unmount();
  await renderApp(services);
  expect(screen.getByLabelText('Photo of Peugeot 308')).toBeVisible();
  await tap('Peugeot 308, AB-123-CD, Over pace, 10,000 km left', 'History');
  expect(button('20,000 km on 1 Jan 2026, First reading, New year')).toBeVisible();
  expect(services.drafts.size).toBe(0);
});

test('a reading takes two taps and the digits, and a double tap saves it once', async () => {
  const services = twoReadings();
  const write = jest.spyOn(services.readings, 'write');
  await renderApp(services);
  await tap('Add reading for Peugeot 308');
  expect(screen.getByLabelText('Odometer').props).toMatchObject({
    autoFocus: true,
    inputMode: 'numeric',
  });

  await fill({ Odometer: '15000' });
  const save = button('Save');
  await settled(() => [fireEvent.press(save), fireEvent.press(save)]);
  expect(write).toHaveBeenCalledTimes(1);
  expect(screen.getByText('15,000 km')).toBeVisible();
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Reading saved');
});

test('a conflict names its neighbour and leads to it, and the form keeps what was typed', async () => {
  const services = twoReadings();
  const message = 'This is more than your later reading of 12,000\u00a0km on 1 May 2025.';
  await renderApp(services);
  await tap('Add reading for Peugeot 308');
  await fill({ Odometer: '13000', Date: '2025-04-01' });
  await tap('Save');
  expect(screen.getByText(message)).toBeVisible();
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(message);

  await tap('Edit that reading');
  await fill({ Odometer: '14000' });
  await tap('Save');
  expect(screen.queryByText(message)).toBeNull();
  await tap('Save');
  expect(await odometers(services)).toEqual([10000, 13000, 14000]);
});

test.each([
  [{ Odometer: '' }, 'Enter the odometer reading'],
  [{ Odometer: '12345.6' }, 'Enter a whole number'],
  [{ Odometer: '2000001' }, 'Enter 2,000,000 or less'],
  [{ Odometer: '13000', Date: '2026-01-02' }, 'A reading cannot be dated in the future.'],
  [{ Odometer: '13000', Note: 'x'.repeat(201) }, 'Use 200 characters or fewer'],
])('bad input %# gets its message', async (typed, message) => {
  const services = twoReadings();
  await renderApp(services);
  await tap('Add reading for Peugeot 308');
  await fill(typed);
  await tap('Save');
  expect(screen.getByText(message)).toBeVisible();
  expect(await odometers(services)).toHaveLength(2);
});

test('an implausible jump is saved only once the user stands by it', async () => {
  const services = twoReadings();
  await renderApp(services);
  await tap('Add reading for Peugeot 308');
  await fill({ Odometer: '150000' });
  await tap('Save', 'Correct it');
  expect(await odometers(services)).toHaveLength(2);
  await tap('Save', 'Yes, save it');
  expect(await odometers(services)).toContain(150000);
});

test('a failed write keeps the form and is reported, and the retry saves one reading', async () => {
  const services = twoReadings();
  await renderApp(services);
  await tap('Add reading for Peugeot 308');
  await fill({ Odometer: '15000' });
  services.failNextWrite();
  await tap('Save');
  expect(screen.getByText(/Could not save/)).toBeVisible();
  expect(screen.getByLabelText('Odometer')).toHaveDisplayValue('15000');
  expect(services.crashReporter.record).toHaveBeenCalledWith(expect.any(Error), 'write-failed');

  await tap('Save');
  expect(await odometers(services)).toEqual([10000, 12000, 15000]);
});

test('leaving with changes asks first', async () => {
  await renderApp(twoReadings());
  await tap('Add reading for Peugeot 308');
  await fill({ Odometer: '15' });
  await tap('Back', 'Keep editing');
  expect(screen.getByLabelText('Odometer')).toHaveDisplayValue('15');
  await tap('Back', 'Discard');
  expect(screen.getByText('Garage')).toBeVisible();
});

test('a reading can be deleted without a swipe, after a question', async () => {
  const services = twoReadings();
  await renderApp(services);
  await tap(
    /AB-123-CD/,
    'History',
    '12,000 km on 1 May 2025, +2,000 km',
    'Delete reading',
    'Cancel',
  );
  expect(await odometers(services)).toHaveLength(2);
  await tap('Delete reading', 'Delete');

  await settled(() => fireEvent(button(/1 Mar 2025/), 'accessibilityAction'));
  await tap('Delete');
  expect(screen.getByText('No readings yet')).toBeVisible();
});

test('today moves on return to the app, and the verdict stays with its reading', async () => {
  await renderApp(testServices(aRecord({ lease: aLease(), readings: [['2026-01-01', 20000]] })));
  await tap(/AB-123-CD/);
  setToday('2026-05-03');
  await returnToApp();

  expect(screen.getByText('Today, if it still reads 20,000')).toBeVisible();
  expect(
    screen.getByLabelText('Estimated excess cost: 0.00, if not driven since 1 Jan'),
  ).toBeVisible();
  expect(screen.getByText(/over pace at that reading.*1,000\.00/)).toBeVisible();
  expect(
    screen.getByText(/over pace on 1 Jan: any figure in green assumes no driving/),
  ).toBeVisible();
});
