import { File } from 'expo-file-system';

/** Deleting a missing file throws. */
export function deleteIfPresent(entry: { exists: boolean; delete(): void }): void {
  if (entry.exists) entry.delete();
}

export async function discardFile(uri: string): Promise<void> {
  deleteIfPresent(new File(uri));
}
