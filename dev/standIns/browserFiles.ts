import { createFilePicker } from '@/adapters/files/createFilePicker';
import type { Files } from '@/services/files';

export async function blobAt(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

export async function discardBlob(uri: string): Promise<void> {
  URL.revokeObjectURL(uri);
}

/** The real document picker on blobs, and a download in place of the share sheet. */
export const browserFiles: Files = {
  pick: createFilePicker({
    size: async (uri) => (await blobAt(uri)).size,
    read: async (uri) => new Uint8Array(await (await blobAt(uri)).arrayBuffer()),
    discard: discardBlob,
  }),

  async share({ name, text }) {
    const href = URL.createObjectURL(new Blob([text]));
    Object.assign(document.createElement('a'), { href, download: name }).click();
    await discardBlob(href);
  },
};
