import { fireEvent, screen } from '@testing-library/react-native';
import { Circle, Path } from 'react-native-svg';

import { colors } from '@/constants/tokens';

import { aLease, aRecord } from '../support/builders';
import { setToday } from '../support/clock';
import {
  button,
  fill,
  PHONE,
  renderApp,
  settled,
  setWindow,
  TABLET,
  tap,
} from '../support/renderApp';
import { aFile, testServices } from '../support/testServices';

const overPace = aRecord({
  lease: aLease(),
  readings: [
    ['2025-07-01', 5000],
    ['2026-01-01', 20000],
  ],
});

async function openDashboard(record = overPace) {
  const services = testServices(record);
  await renderApp(services);
  await tap(/AB-123-CD/);
  return services;
}

beforeEach(() => setToday('2026-01-01'));

test.each<[string, string, any[], RegExp[]]>([
  ['not started', '2024-12-01', [], [/^Starts on 1 Jan 2025$/]],
  ['no reading', '2025-06-01', [], [/^No reading yet$/]],
  [
    'early',
    '2025-01-01',
    [['2025-01-01', 180]],
    [/^180 km over pace\. That says little so early[^\d]*31 Jan or later\.$/],
  ],
  ['on pace', '2026-01-01', [['2026-01-01', 15000]], [/^On pace$/, /you end right at the cap\.$/]],
  ['over the cap', '2026-10-01', [['2026-10-01', 31250]], [/^over cap by 1,250 km$/, /^125\.00$/]],
  [
    'ended',
    '2027-07-01',
    [
      ['2027-01-01', 29100],
      ['2027-07-01', 36400],
    ],
    [/^Contract ended$/, /^At contract end$/, /^You finished 900 km under the cap\.$/],
  ],
])('the dashboard of a lease that is %s', async (_, today, readings, texts) => {
  setToday(today);
  await openDashboard(aRecord({ lease: aLease(), readings }));
  for (const text of texts) expect(screen.getByText(text)).toBeVisible();
  expect(screen.queryAllByLabelText(/not known yet/)).toHaveLength(readings.length > 0 ? 0 : 3);
});

test('an ended contract without a final reading offers one on its end date', async () => {
  setToday('2027-02-01');
  await openDashboard();
  expect(screen.getByText('At contract end, from your reading of 1 Jan 2026')).toBeVisible();
  await tap('Add final reading');
  expect(screen.getByLabelText('Date')).toHaveDisplayValue('2027-01-01');
});

test('an ended contract with a final reading offers to archive the vehicle', async () => {
  setToday('2027-02-01');
  const services = await openDashboard(
    aRecord({ lease: aLease(), readings: [['2027-01-01', 29100]] }),
  );
  await tap('Returned it? Archive it', 'Archive');
  expect(await services.stored()).toMatchObject([{ vehicle: { archived: true } }]);
  expect(screen.queryByText('Returned it? Archive it')).toBeNull();
});

test('the budget omits the week and the month when only 3 days are left', async () => {
  setToday('2026-12-29');
  await openDashboard(aRecord({ lease: aLease(), readings: [['2026-12-29', 29940]] }));
  await tap(/^You can drive 60 km more/);
  expect(screen.getByLabelText('Per day: 20 km')).toBeVisible();
  expect(screen.queryByText(/per (week|month)/i)).toBeNull();
});

test('the contract summary speaks its gauge, and explains it with the user’s numbers', async () => {
  await openDashboard();
  await tap('Contract summary');
  expect(screen.getByLabelText(/^Gauge: 50% .* 67% of the cap is used\. Over pace/)).toBeVisible();
  expect(screen.getByLabelText('Days left: 365')).toBeVisible();
  await tap('Help with the colours');
  expect(
    screen.getByText('Yours is red: 1,668 km a month, against a target of 1,251 km.'),
  ).toBeOnTheScreen();
});

async function openChart() {
  await openDashboard();
  await tap('Chart');
  const chart = screen.getByLabelText(/^Odometer chart/);
  fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 320 } } });
  return chart;
}

test('the chart draws a green segment under pace and a red segment over pace', async () => {
  await openChart();
  expect(screen.UNSAFE_getAllByType(Path).map(({ props }) => props.stroke)).toEqual([
    colors.under,
    colors.over,
  ]);
});

test('the chart selects its last point by default', async () => {
  await openChart();
  expect(screen.getByText('+5,000 km vs expected')).toBeVisible();
  expect(button('Next point')).toBeDisabled();
});

test('"Previous point" selects the preceding point of the chart', async () => {
  await openChart();
  await tap('Previous point');
  expect(screen.getByText('−2,438 km vs expected')).toBeVisible();
});

test('a tap on the chart selects the nearest point', async () => {
  const chart = await openChart();
  const { cx, cy } = screen.UNSAFE_getAllByType(Circle)[0].props;
  fireEvent(chart, 'responderRelease', { nativeEvent: { locationX: cx + 8, locationY: cy - 8 } });
  expect(screen.getByText('−2,438 km vs expected')).toBeVisible();
});

test('the trip check answers as it is typed, and stores nothing', async () => {
  const { stored } = await openDashboard();
  await tap(/191 km a week/);
  await fill({ 'Trip distance': '2 000' });
  expect(screen.getByLabelText('The trip adds: 200.00')).toBeVisible();
  await fill({ 'Trip distance': '20,5' });
  expect(screen.getByText('Enter a whole number')).toBeVisible();
  expect((await stored())[0]).toBe(overPace);
});

test('an import asks, previews, and only then writes', async () => {
  const { files, stored } = await openDashboard();
  files.pick.mockResolvedValue({
    kind: 'picked',
    ...aFile('date,mileage\n01/02/2025,1000\n03/04/2025,2100\n,'),
  });
  await tap('History', 'Import readings');
  await screen.findByText('Day or month first?');
  await tap(/^Day first/);
  expect(await screen.findByLabelText('To 3 Apr 2025: 2,100 km')).toBeVisible();
  expect((await stored())[0]).toBe(overPace);

  await tap('Import 2 readings');
  expect(button(/^1,000 km on 1 Feb 2025/)).toBeVisible();
});

test('a turn of the device keeps the open vehicle, and a form above it', async () => {
  await renderApp(testServices(overPace, aRecord({ id: 'volvo', make: 'Volvo', plate: 'V-60' })));
  await tap(/V-60/, 'Add reading');
  await fill({ Odometer: '777' });
  await settled(() => setWindow(TABLET));
  await tap('Save');
  expect(button('Volvo 308, V-60, selected')).toBeVisible();

  await settled(() => setWindow(PHONE));
  expect(screen.getByText('777 km')).toBeVisible();
  await tap('Back');
  expect(button(/AB-123-CD/)).toBeVisible();
});
