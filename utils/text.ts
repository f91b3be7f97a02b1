/** Lower case without accents, for comparing words as people vary them. */
export function fold(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

/** Letters, digits and hyphens only: safe as a file name anywhere. */
export function slug(text: string): string {
  return (
    fold(text)
      .match(/[a-z0-9]+/g)
      ?.join('-') ?? ''
  );
}

/** Null for bytes that are not UTF-8. A byte-order mark is dropped. */
export function decodeUtf8(bytes: Uint8Array): string | null {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    return null;
  }
}
