import { Platform } from 'react-native';

import { createScheduler } from '@/adapters/createScheduler';

import { AndroidImportance, system } from '../doubles/notifications';
import { aLease, aRecord } from '../support/builders';
import { setToday } from '../support/clock';
import { actionsOn, testServices } from '../support/testServices';

jest.mock('expo-notifications', () => require('../doubles/notifications'));

const leased = (id, startDate) =>
  aRecord({ id, lease: aLease({ startDate, endDate: '2034-12-31', reminderEnabled: true }) });

async function allowedWith(...records) {
  const services = { ...testServices(...records), scheduler: createScheduler() };
  const actions = actionsOn(services);
  await actions.askForNotifications();
  return { ...services, actions };
}

beforeEach(() => {
  setToday('2026-01-15');
  system.reset();
});

test.each([
  ['AUTHORIZED', 'granted'],
  ['DENIED', 'denied'],
])(
  'a fresh install can be asked, whatever its status says, and %s is then %s',
  async (answer, permission) => {
    const scheduler = createScheduler();
    system.answer = answer;
    expect(await scheduler.permission()).toBe('undecided');
    expect(await scheduler.requestPermission()).toBe(permission);
  },
);

test('provisional counts as allowed on iOS, and a muted channel as disabled on Android', async () => {
  system.authorisation = Platform.OS === 'ios' ? 'PROVISIONAL' : 'AUTHORIZED';
  system.channels.set('reminders', { importance: AndroidImportance.NONE });
  expect(await createScheduler().permission()).toBe(Platform.OS === 'ios' ? 'granted' : 'denied');
});

test('with three leased cars each keeps its next reminder, and none is dropped or fired at once', async () => {
  const { vehicles, actions } = await allowedWith(leased('a', '2025-01-01'));
  await vehicles.replace(leased('b', '2025-01-20'));
  await vehicles.replace(leased('c', '2025-01-31'));
  await Promise.all([actions.refreshReminders(), actions.refreshReminders()]);

  expect([system.listed.size, system.firedAtOnce]).toEqual([60, []]);
  expect([...system.listed.keys()]).toEqual(
    expect.arrayContaining(['a:2026-02-01', 'b:2026-01-20', 'c:2026-01-31']),
  );
  expect(system.listed.get('c:2026-02-28')).toMatchObject({
    content: { body: 'Time to log your odometer for Peugeot 308', data: { vehicleId: 'c' } },
    trigger: { date: new Date(2026, 1, 28, 9) },
  });
});

test('alarms that a force-stop cleared are set again', async () => {
  const { actions } = await allowedWith(leased('a', '2025-01-01'));
  system.alarms.clear();
  await actions.refreshReminders();
  expect(system.alarms.size).toBe(60);
});

test('the tap that started the app is reported once, and later taps as they come', () => {
  const scheduler = createScheduler();
  const listener = jest.fn();
  system.tap('a:2026-01-01', { vehicleId: 'a' });

  const unsubscribe = scheduler.onTap(listener);
  system.tap('a:2026-01-01', { vehicleId: 'a' });
  unsubscribe();
  scheduler.onTap(listener);
  system.tap('b:2026-01-01', { vehicleId: 'b' });
  expect(listener.mock.calls).toEqual([['a'], ['b']]);
});

test('a reminder shows while the app is open', async () => {
  createScheduler();
  expect(await system.handler.handleNotification()).toMatchObject({
    shouldShowBanner: true,
    shouldShowList: true,
  });
});
