import { getDocumentAsync } from 'expo-document-picker';

import type { Files } from '@/services/files';

/** Access to the copy that the document picker makes of a chosen file. */
export interface PickedCopies {
  size(uri: string): Promise<number>;
  read(uri: string): Promise<Uint8Array>;
  discard(uri: string): Promise<void>;
}

export function createFilePicker(copies: PickedCopies): Files['pick'] {
  return async (maxBytes) => {
    // Any type: Android labels CSV files inconsistently.
    const [asset] = (await getDocumentAsync({ type: '*/*', base64: false })).assets ?? [];
    if (!asset) return { kind: 'cancelled' };

    try {
      if ((await copies.size(asset.uri)) > maxBytes) return { kind: 'too-large' };
      return { kind: 'picked', name: asset.name, bytes: await copies.read(asset.uri) };
    } finally {
      await copies.discard(asset.uri);
    }
  };
}
