import * as fc from 'fast-check';

import { addDays } from '@/rules/calendar';

import { anyRecord } from '../support/arbitraries';
import { aRecord } from '../support/builders';
import { actionsOn, aFile, testServices } from '../support/testServices';

const entries = ({ readings }) =>
  readings.map(({ date, odometer, note }) => [date, odometer, note]);

function garage(record = aRecord()) {
  const services = testServices(record);
  const actions = actionsOn(services);
  const current = async () => (await services.stored())[0]!;
  return {
    ...services,
    current,
    preview: async (text, choices = {}): Promise<any> =>
      actions.previewImport(await current(), aFile(text), choices),
    commit: ({ value }) => actions.importReadings(record.vehicle.id, value),
    async exported() {
      await actions.exportReadings(record);
      return services.files.share.mock.calls[0][0];
    },
  };
}

test('an export has a byte-order mark, and no note that a spreadsheet would compute', async () => {
  const record = aRecord({
    unit: 'mi',
    readings: [
      ['2025-01-01', 5, '=1+1'],
      ['2025-01-02', 6, 'Révision, "A"'],
      ['2025-01-03', 7, '007'],
    ],
  });
  expect(await garage(record).exported()).toMatchObject({
    name: expect.stringMatching(/^leeway-ab-123-cd-[\d-]+\.csv$/),
    text: `\ufeffDate,Odometer (mi),Note\r\n2025-01-01,5,'=1+1\r\n2025-01-02,6,"Révision, ""A"""\r\n2025-01-03,7,'007\r\n`,
  });
});

test('importing an export gives back its readings and notes, and importing it again adds nothing', () => {
  const hasNoRepeats = ({ readings }) =>
    new Set(readings.map(({ date, odometer }) => date + odometer)).size === readings.length;
  return fc.assert(
    fc.asyncProperty(
      anyRecord.filter((record) => record.readings.length > 0 && hasNoRepeats(record)),
      async (record) => {
        const { text } = await garage(record).exported();
        const fresh = garage({ ...record, readings: [] });
        await fresh.commit(await fresh.preview(text));

        expect(entries(await fresh.current())).toEqual(entries(record));
        expect((await fresh.preview(text)).value.readings).toEqual([]);
      },
    ),
    { numRuns: 300 },
  );
});

test('a file in the other unit is converted or kept, but only on request', async () => {
  const { preview } = garage();
  const file = 'Date,Odometer (mi)\n2025-01-01,1000';
  expect((await preview(file)).value).toEqual({
    kind: 'other-unit',
    unit: 'mi',
    odometer: 1000,
    converted: 1609,
  });
  expect((await preview(file, { otherUnit: 'convert' })).value.readings).toMatchObject([
    { odometer: 1609 },
  ]);
  expect((await preview(file, { otherUnit: 'keep' })).value.readings).toMatchObject([
    { odometer: 1000 },
  ]);
});

test('an import is all or nothing, and one preview is never added twice', async () => {
  const { preview, commit, current, failNextWrite } = garage();
  const previewed = await preview('Date,Odometer\n2025-01-01,1000\n2025-02-01,2000');
  failNextWrite();
  expect(await commit(previewed)).toMatchObject({ refusal: { kind: 'write-failed' } });
  expect((await current()).readings).toHaveLength(0);

  await commit(previewed);
  expect(await commit(previewed)).toMatchObject({ refusal: { kind: 'preview-outdated' } });
  expect((await current()).readings).toHaveLength(2);
});

test('more rows than a history holds are refused before any preview', async () => {
  const rows = Array.from(
    { length: 6000 },
    (_, day) => `${addDays('2005-01-01', day)},${day * 30}`,
  );
  expect(await garage().preview(rows.join('\n'))).toMatchObject({
    refusal: { kind: 'import-too-large' },
  });
});
