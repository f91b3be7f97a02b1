import { fromDocument, parseDocument, serialiseDocument } from '@/rules/document';

import documentV1 from '../fixtures/document-v1.json';
import { aLease, aRecord } from '../support/builders';

test('a document with only the required fields opens, with defaults for the rest', () => {
  const value = aRecord({ lease: aLease(), readings: [['2026-01-01', 20000]] });
  expect(fromDocument(documentV1)).toEqual({ ok: true, value });
});

test.each([
  ['cut short', JSON.stringify(documentV1).slice(0, -9), 'damaged'],
  ['not an object', 'null', 'damaged'],
  [
    'with a day that does not exist',
    JSON.stringify(documentV1).replace('2027-01-01', '2027-02-30'),
    'damaged',
  ],
  ['with a cap of 0', JSON.stringify(documentV1).replace('30000', '0'), 'damaged'],
  ['from a newer version', '{"version":2}', 'newer'],
])('a document %s is refused', (_, text, refusal) => {
  expect(parseDocument(text)).toEqual({ ok: false, refusal });
});

test('the size limit counts bytes, and a document past it can still shrink', () => {
  const noted = (count, letter) =>
    aRecord({ readings: Array(count).fill(['2025-01-01', 1, letter.repeat(200)]) });
  expect(serialiseDocument(noted(2000, 'e'), null).ok).toBe(true);
  expect(serialiseDocument(noted(2000, 'é'), null).ok).toBe(false);
  expect(serialiseDocument(noted(1999, 'é'), noted(2000, 'é')).ok).toBe(true);
});
