import { randomUUID } from 'expo-crypto';

import type { PhotoStore } from '@/services/photos';

import { blobAt, discardBlob } from './browserFiles';
import { namesUnder } from './shelf';

const KEY_PREFIX = 'photo:';
const URI_PREFIX = 'data:image/jpeg;base64,';

function toDataUri(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

/** Web storage in place of the photo folder. Its quota holds about fifteen photos. */
export function browserPhotoStore(shelf: Storage): PhotoStore {
  function store(dataUri: string): string {
    const name = `${randomUUID()}.jpg`;
    shelf.setItem(KEY_PREFIX + name, dataUri);
    return name;
  }
  const uriOf = (name: string): string | null => shelf.getItem(KEY_PREFIX + name);

  return {
    keep: async (draftUri) => store(await toDataUri(await blobAt(draftUri))),
    writeBase64: async (base64) => store(URI_PREFIX + base64),
    discard: discardBlob,
    uriOf,
    readBase64: async (name) => uriOf(name)?.slice(URI_PREFIX.length) ?? null,
    remove: async (name) => shelf.removeItem(KEY_PREFIX + name),
    names: async () => namesUnder(shelf, KEY_PREFIX),
  };
}
