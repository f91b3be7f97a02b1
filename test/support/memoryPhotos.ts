export const aJpeg = (content: string) =>
  Buffer.concat([Buffer.from([0xff, 0xd8, 0xff]), Buffer.from(content)]).toString('base64');

/** A picker and a store whose drafts and photos are base64 in two maps. */
export function memoryPhotos() {
  const drafts = new Map<string, string>();
  const photos = new Map<string, string>();
  let serial = 0;

  async function writeBase64(base64) {
    const name = `${++serial}.jpg`;
    photos.set(name, base64);
    return name;
  }

  async function pick() {
    const draftUri = `cache/${++serial}.jpg`;
    drafts.set(draftUri, aJpeg(draftUri));
    return { kind: 'picked', draftUri };
  }

  return {
    drafts,
    photos,
    photoPicker: {
      pick: jest.fn().mockImplementation(pick),
      resume: jest.fn().mockImplementation(pick),
    },
    photoStore: {
      writeBase64,
      keep: (draftUri) => writeBase64(drafts.get(draftUri)),
      discard: async (draftUri) => void drafts.delete(draftUri),
      uriOf: (name) => (photos.has(name) ? `photos/${name}` : null),
      names: async () => [...photos.keys()],
      remove: async (name) => void photos.delete(name),
      readBase64: async (name) => photos.get(name) ?? null,
    },
  };
}
