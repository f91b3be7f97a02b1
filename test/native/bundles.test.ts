import { readFileSync } from 'node:fs';
import path from 'node:path';

import { EXPORT_FOLDER, exportBundles } from './expo';

const readJson = (file) => JSON.parse(readFileSync(path.join(EXPORT_FOLDER, file), 'utf8'));

beforeAll(() => exportBundles('ios', 'android'), 20 * 60_000);

test.each(['ios', 'android'])(
  'the %s bundle holds the real adapters, and nothing from dev/ or test/',
  (platform) => {
    const { bundle } = readJson('metadata.json').fileMetadata[platform];
    const ours = readJson(`${bundle}.map`).sources.filter(
      (source) => !source.includes('node_modules'),
    );

    expect(ours).toContainEqual(expect.stringMatching(/adapters\/createScheduler\.ts$/));
    expect(ours).toContainEqual(expect.stringMatching(/app\/screens\/ChartScreen\.tsx$/));
    expect(ours.filter((source) => /^\/?(dev|test)\//.test(source))).toEqual([]);
    expect(ours).toContain('/index.ts');
  },
);
