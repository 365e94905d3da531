export interface PickedFile {
  /** A copy in the cache directory, which the caller moves or deletes. */
  uri: string;
  name: string;
}

export interface DocumentPicker {
  /** Resolves to null when cancelled. */
  pickFile: (mimeType: string) => Promise<PickedFile | null>;
}
