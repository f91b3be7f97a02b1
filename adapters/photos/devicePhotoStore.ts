import type * as NativeFs from '@dr.pogodin/react-native-fs';
import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import type { PhotoStore } from '@/services/photos';

import { discardFile } from '../files/localFile';

const folder = (): Directory => new Directory(Paths.document, 'photos');

/** Null for a missing file, and for a name that could lead out of the folder. */
function existingFile(name: string): File | null {
  const file = /^\w[\w.-]*$/.test(name) ? new File(folder(), name) : null;
  return file?.exists ? file : null;
}

/** Each photo gets a new name, since expo-image caches by address. */
async function newFile(): Promise<File> {
  folder().create({ idempotent: true });
  if (Platform.OS === 'ios') {
    // Linked on iOS alone, for what expo-file-system cannot do: keep a folder out of iCloud.
    // eslint-disable-next-line @typescript-eslint/no-require-imports -- it throws on import unless linked
    const { mkdir }: typeof NativeFs = require('@dr.pogodin/react-native-fs');
    await mkdir(decodeURI(folder().uri), { NSURLIsExcludedFromBackupKey: true });
  }
  return new File(folder(), `${randomUUID()}.jpg`);
}

export const devicePhotoStore: PhotoStore = {
  async keep(draftUri) {
    const file = await newFile();
    await new File(draftUri).copy(file);
    return file.name;
  },

  async writeBase64(base64) {
    const file = await newFile();
    file.write(base64, { encoding: 'base64' });
    return file.name;
  },

  discard: discardFile,
  uriOf: (name) => existingFile(name)?.uri ?? null,
  names: async () =>
    folder().exists
      ? folder()
          .list()
          .map(({ name }) => name)
      : [],
  remove: async (name) => existingFile(name)?.delete(),
  readBase64: async (name) => existingFile(name)?.base64() ?? null,
};
