import { localDay } from '@/rules/calendar';
import { accept, type Outcome, refuse } from '@/rules/outcome';
import type { Services } from '@/services';
import type { OutgoingFile } from '@/services/files';
import { slug } from '@/utils/text';

import { attempt } from './attempt';

export interface FileFailed {
  kind: 'file-failed';
}

export interface IncomingFile {
  name: string;
  bytes: Uint8Array;
}

/** Resolves to null if the user cancelled. */
export function pickFile<const TooLarge>(
  services: Services,
  maxBytes: number,
  tooLarge: TooLarge,
): Promise<Outcome<IncomingFile | null, TooLarge | FileFailed>> {
  return attempt(services, 'file-failed', async () => {
    const pick = await services.files.pick(maxBytes);
    if (pick.kind === 'too-large') return refuse(tooLarge);
    return accept(pick.kind === 'picked' ? pick : null);
  });
}

/** Shares a file named after its subject and today's date. */
export function shareFile(
  services: Services,
  subject: string,
  { type, text }: Omit<OutgoingFile, 'name'>,
): Promise<Outcome<void, FileFailed>> {
  const name = `${slug(`leeway ${subject} ${localDay(new Date())}`)}.${type}`;
  return attempt(services, 'file-failed', async () =>
    accept(await services.files.share({ name, type, text })),
  );
}
