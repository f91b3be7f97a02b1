import { localDay, localTime } from '@/rules/calendar';
import { wantedReminders } from '@/rules/reminders';

import { aLease, aRecord } from '../support/builders';

const reminded = (terms = {}, vehicle = {}) =>
  aRecord({ lease: aLease({ reminderEnabled: true, ...terms }), ...vehicle });
const daysOf = (reminders) => reminders.map(({ at }) => localDay(at));

test('month ends are clamped one by one, up to the end date', () => {
  const record = reminded({ startDate: '2025-01-31', endDate: '2025-05-30' });
  const reminders = wantedReminders([record], localTime('2025-01-31'));
  expect(daysOf(reminders)).toEqual(['2025-02-28', '2025-03-31', '2025-04-30']);
  expect(reminders[0]).toMatchObject({
    id: 'peugeot:2025-02-28',
    text: 'Time to log your odometer for Peugeot 308',
  });
});

test('today’s reminder is wanted until 09:00', () => {
  const nextAt = (hour) => daysOf(wantedReminders([reminded()], localTime('2025-06-01', hour)))[0];
  expect([nextAt(8), nextAt(9)]).toEqual(['2025-06-01', '2025-07-01']);
});

test('sixty are shared by all vehicles, soonest first', () => {
  const fleet = ['a', 'b', 'c'].map((id) => reminded({ endDate: '2035-01-01' }, { id }));
  const reminders = wantedReminders(fleet, localTime('2025-01-02'));
  expect(reminders.map(({ vehicleId }) => vehicleId).join('')).toBe('abc'.repeat(20));
});

test('none without a lease, with the toggle off, or for an archived vehicle', () => {
  const silent = [aRecord(), aRecord({ lease: aLease() }), reminded({}, { archived: true })];
  expect(wantedReminders(silent, localTime('2025-01-02'))).toEqual([]);
});
