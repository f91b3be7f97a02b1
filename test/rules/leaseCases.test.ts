import { planAhead } from '@/rules/planning';
import { leaseStanding } from '@/rules/standing';

import cases from '../fixtures/lease-cases.json';
import { aLease, aReading } from '../support/builders';

const toTheCent = (figures) =>
  figures &&
  expect.objectContaining(
    Object.fromEntries(
      Object.entries(figures).map(([name, value]) => [
        name,
        typeof value === 'number' ? expect.closeTo(value, 2) : value,
      ]),
    ),
  );

test.each(cases)('$name', ({ lease, readings, today, ...expected }) => {
  const history = readings.map(([date, odometer]) => aReading(date, odometer));
  const standing = leaseStanding(aLease(lease), history, today);

  expect(standing.state).toBe(expected.state);
  expect(standing.verdict).toEqual(toTheCent(expected.verdict));
  expect(standing.current).toEqual(toTheCent(expected.todaysFigures));
  expect(planAhead(standing)?.budget.perWeek ?? null).toBe(expected.weeklyBudget);
});
