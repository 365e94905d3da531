/** Subdirectories of the document directory. Each file in them belongs to the row with its `filePath`. */
export const PHOTO_DIRECTORY = 'photos';
export const SOUND_DIRECTORY = 'sounds';

/** The subdirectory of the cache directory for files passed to the share sheet. It is emptied at launch. */
export const SHARED_FILE_DIRECTORY = 'shared';

/** The subdirectory of the cache directory for the fields and the picked files of an unsaved form. */
export const DRAFT_DIRECTORY = 'formDraft';

// At up to 4 bytes a character, this keeps a file name below the limit of 255 bytes.
const MAX_NAME_CHARACTER_COUNT = 50;

/** Returns the leading words of `text`, which are safe in a file name. */
export function listFileNameWords(text: string): string[] {
  return (
    [...text]
      .slice(0, MAX_NAME_CHARACTER_COUNT)
      .join('')
      .match(/[\p{L}\p{N}][\p{L}\p{M}\p{N}]*/gu) ?? []
  );
}
