import * as fc from 'fast-check';

import { createFormat } from '@/utils/format';
import { parsePrice, parseWholeNumber } from '@/utils/parse';

test.each([
  '12345',
  '12 345',
  '12,345',
  '12.345',
  "12'345",
  '12’345',
  '12\u202f345',
  ' 012345 ',
  '١٢٬٣٤٥',
  '१२३४५',
  '１２３４５',
])('%j is 12345', (typed) => expect(parseWholeNumber(typed)).toBe(12345));

test('Indian grouping is read', () => expect(parseWholeNumber('1,23,456')).toBe(123456));

test.each([
  '12345.6',
  '12345,6',
  '12,345.6',
  '12.34',
  '1,234.567',
  '0.345',
  '12345.678',
  '-5',
  '1e5',
  '12 km',
  '',
])('%j is no whole number', (typed) => expect(parseWholeNumber(typed)).toBeNull());

test.each([
  ['0.149', { value: 0.149 }],
  ['0,0714', { value: 0.0714 }],
  ['.1', { value: 0.1 }],
  ['0.10000', { value: 0.1 }],
  ['0.07145', { refusal: 'too-many-decimals' }],
  ['14.9p', { refusal: 'not-a-price' }],
  ['-1', { refusal: 'not-a-price' }],
])('the price %j', (typed, outcome) => expect(parsePrice(typed)).toMatchObject(outcome));

test.each(['en-US', 'fr-FR', 'de-DE', 'de-CH', 'en-IN', 'ar-EG'])(
  'what %s shows can be typed back',
  (locale) => {
    const format = createFormat(() => locale);
    fc.assert(
      fc.property(fc.nat(2_000_000), (value) => {
        expect(parseWholeNumber(format.number(value))).toBe(value);
        expect(parsePrice(format.price(value / 10_000, null))).toMatchObject({
          value: value / 10_000,
        });
      }),
    );
  },
);

test.each([
  ['en-US', '12,345 km', '€1,000.00'],
  ['fr-FR', '12 345 km', '1 000,00 €'],
  ['de-DE', '12.345 km', '1.000,00 €'],
])('%s groups its own way', (locale, ...expected) => {
  const format = createFormat(() => locale);
  const shown = [format.distance(12345, 'km'), format.money(1000, 'EUR')];
  expect(shown.map((text) => text.replace(/\s/g, ' '))).toEqual(expected);
  expect(shown.join('')).not.toContain(' ');
});

test('nothing reads as minus zero, or as 100% unless it is', () => {
  const format = createFormat(() => 'en-US');
  expect([format.number(-0.2), format.change(-0.2, 'mi')]).toEqual(['0', '0\u00a0mi']);
  expect([0.999, 1, 1.001].map(format.percent)).toEqual(['99%', '100%', '101%']);
});
