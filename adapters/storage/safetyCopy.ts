import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import * as v from 'valibot';

import { deleteIfPresent } from '../files/localFile';

const DRAFT_SUFFIX = '.draft';

const entrySchema = v.pipe(v.string(), v.parseJson(), v.tuple([v.string(), v.string()]));

function folder(): Directory {
  const directory = new Directory(Paths.document, 'safety-copy');
  directory.create({ idempotent: true });
  return directory;
}

/** A key can come from a backup file, so it is never used as a path. */
async function filesOf(key: string): Promise<{ file: File; draft: File }> {
  const name = await digestStringAsync(CryptoDigestAlgorithm.SHA256, key);
  return { file: new File(folder(), name), draft: new File(folder(), name + DRAFT_SUFFIX) };
}

/** A second copy of the store in the app's files, one file a key. */
export const safetyCopy = {
  /** File writes are not atomic, so the old copy stays until the new one is whole. */
  async write(key: string, value: string): Promise<void> {
    const { file, draft } = await filesOf(key);
    draft.write(JSON.stringify([key, value]));
    await draft.move(file, { overwrite: true });
  },

  async remove(key: string): Promise<void> {
    Object.values(await filesOf(key)).forEach(deleteIfPresent);
  },

  /** A draft that is whole is newer than the file beside it. One that was cut short is skipped. */
  async readAll(): Promise<Map<string, string>> {
    const entries = new Map<string, string>();
    const files = folder()
      .list()
      .filter((entry) => entry instanceof File);

    for (const file of files) {
      const entry = v.safeParse(entrySchema, await file.text());
      if (entry.success && (file.name.endsWith(DRAFT_SUFFIX) || !entries.has(entry.output[0]))) {
        entries.set(...entry.output);
      }
    }
    return entries;
  },
};
