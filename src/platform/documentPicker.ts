export interface PickedFile {
  /** A copy in the cache directory, which the caller moves or deletes. */
  uri: string;
  name: string;
}

export interface DocumentPicker {
  /** Resolves to null when cancelled. */
  pickFile: (mimeType: string | string[]) => Promise<PickedFile | null>;
}

/** The subdirectory of the cache directory that holds the copies, on iOS and on Android. */
export const PICKED_FILE_DIRECTORY = 'DocumentPicker';
