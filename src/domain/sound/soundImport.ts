export const MAX_SOUND_MEGABYTES = 5;
export const MAX_SOUND_SECONDS = 10;

const BYTES_PER_MEGABYTE = 1024 * 1024;

export type SoundRejection =
  { cause: 'tooLarge'; megabytes: number } | { cause: 'tooLong'; seconds: number } | { cause: 'unplayable' };

export function findSizeRejection(byteCount: number): SoundRejection | null {
  // Rounded up, so that a rejected size is never displayed as equal to the limit.
  const megabytes = Math.ceil((byteCount / BYTES_PER_MEGABYTE) * 10) / 10;
  return megabytes > MAX_SOUND_MEGABYTES ? { cause: 'tooLarge', megabytes } : null;
}

/** `durationSeconds` is null for a file that the player cannot load. */
export function findDurationRejection(durationSeconds: number | null): SoundRejection | null {
  if (durationSeconds === null) return { cause: 'unplayable' };
  // MP3 and AAC encoders pad a clip of exactly 10 s by a few hundredths of a second.
  const seconds = Math.round(durationSeconds * 10) / 10;
  return seconds > MAX_SOUND_SECONDS ? { cause: 'tooLong', seconds } : null;
}

/** Returns `.mp3` for `Horn.MP3`, or an empty string. iOS selects the decoder by the extension. */
export function getFileExtension(fileName: string): string {
  return /\.[a-z\d]{1,5}$/.exec(fileName.trim().toLowerCase())?.[0] ?? '';
}
