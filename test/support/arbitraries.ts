import * as fc from 'fast-check';

import { addDays } from '@/rules/calendar';
import { shortenNote, tidyNote } from '@/rules/note';

import { aLease, aReading, aRecord } from './builders';

const AWKWARD = [
  '=1+1',
  "'",
  '-',
  '+',
  '@',
  '"',
  ',',
  ';',
  '\t',
  '|',
  '\n',
  ' ',
  'é',
  '🚗',
  '007',
  '1/2',
  '2025-01-01',
  'Date',
  'km',
  'mi',
];

const anyNote = fc
  .oneof(
    fc.constant(''),
    fc.string({ unit: fc.constantFrom(...AWKWARD) }),
    fc.string({ unit: 'grapheme' }),
  )
  .map((text) => tidyNote(shortenNote(text)));

const anyReadings = fc
  .tuple(fc.nat(500_000), fc.array(fc.tuple(fc.nat(40), fc.nat(1500), anyNote), { maxLength: 25 }))
  .map(([start, steps]) => {
    let [date, odometer] = ['2022-01-01', start];
    return steps.map(([days, distance, note], index) => {
      [date, odometer] = [addDays(date, days), odometer + distance];
      return { ...aReading(date, odometer, note), id: `reading-${index}` };
    });
  });

const anyLease = fc
  .record({
    cap: fc.integer({ min: 1, max: 500_000 }),
    excessPrice: fc.option(fc.nat(9999).map((price) => price / 10_000)),
    currency: fc.constantFrom(null, 'EUR', 'GBP'),
    tolerance: fc.option(
      fc.record({ distance: fc.nat(5000), kind: fc.constantFrom('deducted', 'threshold') }),
    ),
  })
  .map(aLease);

/** A valid record whose readings all lie before 2025. */
export const anyRecord = fc
  .record({
    id: fc.uuid(),
    unit: fc.constantFrom('km', 'mi'),
    archived: fc.boolean(),
    lease: fc.option(anyLease),
    readings: anyReadings,
  })
  .map(({ readings, ...parts }) => ({ ...aRecord(parts), readings }));
