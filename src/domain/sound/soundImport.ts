export const MAX_SOUND_MEGABYTES = 5;
export const MAX_SOUND_SECONDS = 10;

// A player reports a duration below this for the first bytes of a file.
const MIN_SOUND_SECONDS = 0.1;
const BYTES_PER_MEGABYTE = 1024 * 1024;
const RIFF_HEADER_SIZE = 8;
// A recorder that streams a WAV file cannot know its size, and declares about 2 or 4 GB instead.
const MIN_PLACEHOLDER_RIFF_SIZE = 2_000_000_000;

export type SoundRejection =
  { cause: 'tooLarge'; megabytes: number } | { cause: 'tooLong'; seconds: number } | { cause: 'unplayable' };

export function findSizeRejection(byteCount: number): SoundRejection | null {
  // Rounded up, so that a rejected size is never displayed as equal to the limit.
  const megabytes = Math.ceil((byteCount / BYTES_PER_MEGABYTE) * 10) / 10;
  return megabytes > MAX_SOUND_MEGABYTES ? { cause: 'tooLarge', megabytes } : null;
}

/** `durationSeconds` is null for a file that the player cannot load. */
export function findDurationRejection(durationSeconds: number | null): SoundRejection | null {
  if (durationSeconds === null || durationSeconds < MIN_SOUND_SECONDS) return { cause: 'unplayable' };
  // MP3 and AAC encoders pad a clip of exactly 10 s by a few hundredths of a second.
  const seconds = Math.round(durationSeconds * 10) / 10;
  return seconds > MAX_SOUND_SECONDS ? { cause: 'tooLong', seconds } : null;
}

/** Rejects a WAV file that is shorter than its header declares, for which a player can report any duration. */
export function findTruncationRejection(bytes: Uint8Array): SoundRejection | null {
  if (bytes.length < RIFF_HEADER_SIZE || String.fromCharCode(...bytes.subarray(0, 4)) !== 'RIFF') return null;
  const declaredSize = new DataView(bytes.buffer, bytes.byteOffset).getUint32(4, true);
  return declaredSize > bytes.length && declaredSize < MIN_PLACEHOLDER_RIFF_SIZE
    ? { cause: 'unplayable' }
    : null;
}

/** Returns `.mp3` for `Horn.MP3`, or an empty string. iOS selects the decoder by the extension. */
export function getFileExtension(fileName: string): string {
  return /\.[a-z\d]{1,5}$/.exec(fileName.trim().toLowerCase())?.[0] ?? '';
}
