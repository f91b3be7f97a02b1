export type FilePick =
  | { kind: 'picked'; name: string; bytes: Uint8Array }
  | { kind: 'cancelled' }
  | { kind: 'too-large' };

export interface OutgoingFile {
  /** A plain file name, made by the app. */
  name: string;
  type: 'csv' | 'json';
  text: string;
}

export interface Files {
  /** Opens the document picker. A file past `maxBytes` is refused from its size, unread. */
  pick(maxBytes: number): Promise<FilePick>;
  /** Opens the share sheet. It resolves the same whether the user shares or cancels. */
  share(file: OutgoingFile): Promise<void>;
}
