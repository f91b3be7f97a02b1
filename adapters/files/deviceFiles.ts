import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { Files } from '@/services/files';

import { createFilePicker } from './createFilePicker';
import { deleteIfPresent, discardFile } from './localFile';

const TYPES = {
  csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
  json: { mimeType: 'application/json', UTI: 'public.json' },
};

export const deviceFiles: Files = {
  pick: createFilePicker({
    size: async (uri) => new File(uri).size,
    read: (uri) => new File(uri).bytes(),
    discard: discardFile,
  }),

  async share({ name, type, text }) {
    // The receiving app may read a file after the sheet has closed, so each goes with the next share.
    const outbox = new Directory(Paths.cache, 'outbox');
    deleteIfPresent(outbox);
    outbox.create();

    const file = new File(outbox, name);
    file.write(text);
    await shareAsync(file.uri, TYPES[type]);
  },
};
