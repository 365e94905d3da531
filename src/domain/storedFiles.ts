/** Subdirectories of the document directory. Each file in them belongs to the row with its `filePath`. */
export const PHOTO_DIRECTORY = 'photos';
export const SOUND_DIRECTORY = 'sounds';

/** The subdirectory of the cache directory for files passed to the share sheet. It is emptied at launch. */
export const SHARED_FILE_DIRECTORY = 'shared';
