export type PhotoSource = 'library' | 'camera';

export type PhotoPick =
  /** A draft: a temporary JPEG, resized and stripped of metadata. */
  { kind: 'picked'; draftUri: string } | { kind: 'cancelled' | 'denied' | 'no-camera' };

export interface PhotoPicker {
  /** Throws if the chosen file is no readable picture. */
  pick(source: PhotoSource): Promise<PhotoPick>;
  /** The result of a pick that Android ended the app behind; `cancelled` if there is none. */
  resume(): Promise<PhotoPick>;
}

/** The app's photo folder. Records hold names, since the folder moves when the app is updated. */
export interface PhotoStore {
  /** Copies a draft into the folder and resolves to its new name. The draft stays. */
  keep(draftUri: string): Promise<string>;
  /** Deletes a temporary file, if it is still there. */
  discard(draftUri: string): Promise<void>;
  /** An address to show, or null when the file is missing. */
  uriOf(name: string): string | null;
  names(): Promise<string[]>;
  /** Deletes a photo, if it is still there. */
  remove(name: string): Promise<void>;
  /** Null when the file is missing. */
  readBase64(name: string): Promise<string | null>;
  /** Stores a JPEG and resolves to its new name. */
  writeBase64(base64: string): Promise<string>;
}
