/** The keys of a web storage that begin with `prefix`, without it. */
export function namesUnder(shelf: Storage, prefix: string): string[] {
  return Object.keys(shelf).flatMap((key) =>
    key.startsWith(prefix) ? key.slice(prefix.length) : [],
  );
}
