import { screen } from '@testing-library/react-native';

import { aLease, aRecord } from '../support/builders';
import { setToday } from '../support/clock';
import { renderApp, returnToApp, settled, tap, toggle } from '../support/renderApp';
import { testServices } from '../support/testServices';

const HINT = 'Notifications disabled in system settings';

beforeEach(() => setToday('2026-01-15'));

test('permission is asked with the toggle; refused, the lease saves; allowed later, reminders start', async () => {
  const services = testServices(aRecord({ lease: aLease() }));
  const scheduler = Object.assign(services.scheduler, { status: 'undecided', answer: 'denied' });
  await renderApp(services);
  await tap(/AB-123-CD/, 'Edit vehicle');
  expect(scheduler.status).toBe('undecided');

  await toggle('Monthly reminder');
  expect(screen.getByText(HINT)).toBeVisible();
  await tap('Save', 'Open system settings');
  expect(services.systemSettings.open).toHaveBeenCalled();
  expect(scheduler.pending.size).toBe(0);

  scheduler.status = 'granted';
  await returnToApp();
  expect(screen.queryByText(HINT)).toBeNull();
  expect(scheduler.pending.size).toBe(12);
});

test('a tap opens its vehicle’s reading form, unless that vehicle is gone', async () => {
  const services = testServices(aRecord(), aRecord({ id: 'kia', make: 'Kia', model: 'Niro' }));
  await renderApp(services);
  await settled(() => services.scheduler.tap('deleted'));
  await tap('Settings');
  await settled(() => services.scheduler.tap('kia'));
  expect(screen.getByText('Add reading')).toBeVisible();
  expect(screen.getByText('Kia Niro')).toBeVisible();
});

test('Settings shows the live permission, and its switch turns crash reports off', async () => {
  const services = testServices();
  await renderApp(services);
  await tap('Settings');
  expect(screen.getByText('Allowed')).toBeVisible();
  services.scheduler.status = 'denied';
  await returnToApp();
  expect(screen.getByText('Disabled')).toBeVisible();

  await toggle('Send crash reports');
  expect(services.crashReporter.setEnabled).toHaveBeenLastCalledWith(false);
  expect((await services.settings.read()).crashReports).toBe(false);
});
