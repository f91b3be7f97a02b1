import { screen } from '@testing-library/react-native';

import { aRecord } from '../support/builders';
import { setToday } from '../support/clock';
import { renderApp } from '../support/renderApp';
import { testServices } from '../support/testServices';

const record = aRecord({ readings: [['2026-01-01', 20000]] });

test('a vehicle card omits the age of a reading that is 31 days old', async () => {
  setToday('2026-02-01');
  await renderApp(testServices(record));
  expect(screen.getByText('20,000 km')).toBeVisible();
  expect(screen.queryByText(/days ago/)).toBeNull();
});

test('a vehicle card shows the age of a reading that is 32 days old', async () => {
  setToday('2026-02-02');
  await renderApp(testServices(record));
  expect(screen.getByText('32 days ago')).toBeVisible();
});
