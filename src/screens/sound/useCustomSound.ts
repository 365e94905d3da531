import { useEffect, useState } from 'react';
import { getSoundTitle, type SoundSettings } from '../../domain/sound/soundSettings';
import { useServices } from '../../hooks/useRuntime';
import { findSoundDuration } from '../../services/sound/soundFileService';
import { useSoundState } from './useSoundState';

export interface CustomSound {
  title: string;
  /** Null until the file has loaded, and when it fails to load. */
  durationSeconds: number | null;
  isUnplayable: boolean;
}

/** Loads the imported file, to detect one that went missing or corrupt. Returns null when none is imported. */
export function useCustomSound({ filePath, fileName }: SoundSettings): CustomSound | null {
  const services = useServices();
  const { unplayableFilePath } = useSoundState();
  const [durationsByPath, setDurationsByPath] = useState<Record<string, number | null>>({});

  useEffect(() => {
    if (filePath === null) return;
    findSoundDuration(services, services.fileStore.getDocumentUri(filePath))
      .then((duration) => setDurationsByPath((durations) => ({ ...durations, [filePath]: duration })))
      .catch(services.system.logError);
  }, [filePath, services]);

  if (filePath === null) return null;
  return {
    title: getSoundTitle('custom', { fileName }),
    durationSeconds: durationsByPath[filePath] ?? null,
    isUnplayable: durationsByPath[filePath] === null || unplayableFilePath === filePath,
  };
}
