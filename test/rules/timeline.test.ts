import { findJump } from '@/rules/jump';
import { placeReading } from '@/rules/timeline';

import { aLease, aReading } from '../support/builders';

const TODAY = '2025-06-01';
const march = aReading('2025-03-01', 10000);
const may = aReading('2025-05-01', 12000);

const place = (reading, readings = [march, may], lease: any = null): any =>
  placeReading({ lease, readings }, reading, TODAY);

describe('placing a reading', () => {
  test.each([10000, 11000, 12000])('%d fits between its neighbours', (odometer) => {
    const april = aReading('2025-04-01', odometer);
    expect(place(april).value).toEqual([march, april, may]);
  });

  test('a refusal carries the conflicting reading', () => {
    expect(place(aReading('2025-04-01', 13000)).refusal).toEqual({
      kind: 'above-later',
      neighbour: may,
    });
    expect(place({ ...may, odometer: 9000 }).refusal).toEqual({
      kind: 'below-earlier',
      neighbour: march,
    });
  });

  test('a new reading goes last on its day, so a lower one is refused', () => {
    expect(place(aReading(may.date, 11999)).refusal.neighbour).toBe(may);
    expect(place(aReading(may.date, 12001)).ok).toBe(true);
  });

  test('an edited reading keeps its place in its day, and goes last on another', () => {
    const evening = aReading(may.date, 12100);
    const readings = [march, may, evening];
    expect(place({ ...may, odometer: 12050 }, readings).ok).toBe(true);
    expect(place({ ...may, odometer: 12200 }, readings).refusal.neighbour).toBe(evening);
    expect(place({ ...march, date: may.date }, readings).refusal.neighbour).toBe(evening);
  });

  test('a future date is refused only when it is new or changed', () => {
    const tomorrow = aReading('2025-06-02', 13000);
    expect(place(tomorrow).refusal.kind).toBe('future-date');
    expect(place({ ...tomorrow, note: 'Flew west' }, [tomorrow]).ok).toBe(true);
    expect(place({ ...tomorrow, date: '2025-06-03' }, [tomorrow]).refusal.kind).toBe('future-date');
  });

  test('only a reading before the lease may be below its start odometer', () => {
    const lease = aLease({ startOdometer: 40 });
    expect(place(aReading('2025-01-01', 39), [], lease).refusal.kind).toBe('below-lease-start');
    expect(place(aReading('2024-12-31', 39), [], lease).ok).toBe(true);
  });
});

describe('an implausible jump', () => {
  const tenADay = [aReading('2025-01-01', 1000), aReading('2025-04-11', 2000)];

  test.each([
    ['1,500 in a day is not', '2025-04-12', 3500, false],
    ['1,501 in a day is', '2025-04-12', 3501, true],
    ['the same day counts as one', '2025-04-11', 3500, false],
    ['5,000, however unusual, is not', '2025-05-11', 7000, false],
    ['5,001 at over five times the average is', '2025-05-11', 7001, true],
    ['exactly five times the average is not', '2025-10-28', 12000, false],
  ])('%s', (_, date, odometer, asks) => {
    expect(findJump({ date, odometer }, tenADay, null) !== null).toBe(asks);
  });

  test('without an average only the daily limit counts', () => {
    expect(findJump({ date: '2025-02-01', odometer: 40000 }, tenADay.slice(0, 1), null)).toBeNull();
    expect(findJump({ date: '2025-02-01', odometer: 900000 }, [], null)).toBeNull();
  });

  test('a first reading is measured from the lease start', () => {
    expect(findJump({ date: '2025-01-11', odometer: 18000 }, [], aLease())).toEqual({
      from: { date: '2025-01-01', odometer: 0 },
      rise: 18000,
      days: 10,
    });
  });
});
