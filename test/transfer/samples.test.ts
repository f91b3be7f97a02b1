import { readFileSync } from 'node:fs';

import expectations from '../fixtures/import-samples/expected.json';
import { imported } from '../support/importing';

const TOPICS = {
  'which car': 'car',
  'day or month first': 'date order',
  'which column': 'odometer column',
};

test.each<[string, any]>(Object.entries(expectations))(
  '%s',
  (name, { asks, answer, ...expected }) => {
    const file = readFileSync(`${__dirname}/../fixtures/import-samples/${name}`);
    expect(imported(file).topic).toBe(TOPICS[asks]);

    const { unit, readings, leftOut } = imported(file, { answers: { [TOPICS[asks]]: answer } });
    expect({ unit, readings, leftOut }).toEqual(expected);
  },
);
