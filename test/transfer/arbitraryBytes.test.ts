import * as fc from 'fast-check';

import { REFUSALS } from '@/constants/words';
import { readBackup, writeBackup } from '@/transfer/backup';

import { aLease, aRecord } from '../support/builders';
import { imported } from '../support/importing';

const PIECES = [
  ',',
  ',',
  ';',
  '\n',
  '\n',
  '"',
  '\r',
  ' ',
  'Date',
  'Odometer',
  'km',
  'Car',
  'Note',
  '## Log',
  '2025-01-05',
  '1/2/25',
  '31.02.2025',
  '0',
  '12,345',
  '900',
  'é',
];
const csvLike = fc
  .array(fc.constantFrom(...PIECES), { size: 'medium' })
  .map((pieces) => Buffer.from(pieces.join('')));

test('any bytes, and any answers to its questions, give a CSV preview or a worded refusal', () => {
  fc.assert(
    fc.property(fc.oneof(fc.uint8Array({ size: 'medium' }), csvLike), fc.nat(), (bytes, pick) => {
      const answers = {};
      let result = imported(bytes);
      while (result.kind === 'question') {
        expect(answers).not.toHaveProperty([result.topic]);
        answers[result.topic] = result.options[pick % result.options.length].answer;
        result = imported(bytes, { answers });
      }
      expect(result.readings ?? REFUSALS[result.kind]).toBeDefined();
    }),
    { numRuns: 1500 },
  );
});

test.each(['"', ',', '\n', '"a"b', 'a\n', 'Date,Odo\n', '1 ', ' "'])(
  '200 kB of %j is refused',
  (piece) => {
    expect(imported(piece.repeat(200_000 / piece.length))).toEqual({ kind: 'no-log' });
  },
);

describe('a backup', () => {
  const record = aRecord({ lease: aLease(), readings: [['2025-03-01', 900, 'Révision']] });
  const written: any = writeBackup({
    createdAt: '2025-03-02T10:00:00.000Z',
    vehicles: [{ record, photo: null }],
  });
  const whole = Buffer.from(written.value);

  test('cut anywhere after its name says that it was cut', () => {
    for (let length = 30; length < whole.length; length += 1) {
      expect(readBackup(whole.subarray(0, length))).toMatchObject({
        refusal: { kind: 'backup-cut' },
      });
    }
  });

  test('with any byte changed, or made of any bytes, is read or refused in words', () => {
    const changed = fc
      .tuple(fc.nat(whole.length - 1), fc.nat(255))
      .map(([at, byte]) => Buffer.from(whole).fill(byte, at, at + 1));
    fc.assert(
      fc.property(fc.oneof(changed, fc.uint8Array()), (bytes) => {
        const read = readBackup(bytes);
        expect(read.ok ? read.value.vehicles[0] : REFUSALS[read.refusal.kind]).toBeDefined();
      }),
      { numRuns: 1000 },
    );
  });
});
