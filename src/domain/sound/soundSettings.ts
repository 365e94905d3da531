import builtinSounds from '../../data/builtinSounds.json';

export const BUILTIN_SOUNDS = builtinSounds;
export type BuiltinSoundId = keyof typeof BUILTIN_SOUNDS;
export const BUILTIN_SOUND_IDS = Object.keys(BUILTIN_SOUNDS) as BuiltinSoundId[];

/** The first built-in sound. It also replaces a custom file that cannot be played. */
export const DEFAULT_SOUND_ID: BuiltinSoundId = 'welcome';

export type SoundId = BuiltinSoundId | 'custom';

export interface SoundSettings {
  source: 'builtin' | 'custom';
  builtinId: string | null;
  filePath: string | null;
  /** The name that the custom file had when it was imported. */
  fileName: string | null;
  /** From 0 to 1. */
  volume: number;
  isAutoPlayEnabled: boolean;
  /** Whether a car's connection opens Driving Mode. */
  opensDrivingMode: boolean;
}

export const DEFAULT_SOUND_SETTINGS: SoundSettings = {
  source: 'builtin',
  builtinId: DEFAULT_SOUND_ID,
  filePath: null,
  fileName: null,
  volume: 0.7,
  isAutoPlayEnabled: false,
  opensDrivingMode: false,
};

/** An unknown `builtinId`, as in an archive from another version, selects the default sound. */
export function getSelectedSoundId({ source, builtinId, filePath }: SoundSettings): SoundId {
  if (source === 'custom' && filePath !== null) return 'custom';
  return BUILTIN_SOUND_IDS.find((soundId) => soundId === builtinId) ?? DEFAULT_SOUND_ID;
}

/** Returns the sounds that can be selected: the built-in ones, and the imported one if there is one. */
export function listSoundIds({ filePath }: SoundSettings): SoundId[] {
  return filePath === null ? BUILTIN_SOUND_IDS : [...BUILTIN_SOUND_IDS, 'custom'];
}

/** Returns null when a vehicle's `storedSoundId` is absent, or names a sound that no longer exists. */
export function findOwnSoundId(settings: SoundSettings, storedSoundId: string | undefined): SoundId | null {
  return listSoundIds(settings).find((soundId) => soundId === storedSoundId) ?? null;
}

export function getSoundTitle(soundId: SoundId, { fileName }: Pick<SoundSettings, 'fileName'>): string {
  return soundId === 'custom' ? (fileName ?? 'Your sound') : BUILTIN_SOUNDS[soundId].title;
}
