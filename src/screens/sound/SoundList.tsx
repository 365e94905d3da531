import type { ReactNode } from 'react';
import { Banner } from '../../components/Banner';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { joinDetails } from '../../domain/common/text';
import { MAX_SOUND_MEGABYTES, MAX_SOUND_SECONDS } from '../../domain/sound/soundImport';
import {
  BUILTIN_SOUND_IDS,
  BUILTIN_SOUNDS,
  DEFAULT_SOUND_ID,
  getSelectedSoundId,
  type SoundId,
  type SoundSettings,
} from '../../domain/sound/soundSettings';
import { useFeedback } from '../../hooks/useFeedback';
import { useFormatter } from '../../hooks/useFormatter';
import { useServices } from '../../hooks/useRuntime';
import { saveSoundSettings } from '../../services/sound/soundSettingsService';
import { SoundRow } from './SoundRow';
import { useCustomSound } from './useCustomSound';
import { useSoundFileActions } from './useSoundFileActions';
import type { SoundPreview } from './useSoundPreview';

const LIMITS_CAPTION = `Up to ${MAX_SOUND_SECONDS} seconds and ${MAX_SOUND_MEGABYTES} MB`;

export function SoundList({
  settings,
  preview,
}: {
  settings: SoundSettings;
  preview: SoundPreview;
}): ReactNode {
  const services = useServices();
  const { formatNumber } = useFormatter();
  const { runAction } = useFeedback();
  const { isImporting, importSound, removeSound } = useSoundFileActions();
  const customSound = useCustomSound(settings);
  const isFallback = settings.source === 'custom' && customSound?.isUnplayable;
  const selectedId = isFallback ? DEFAULT_SOUND_ID : getSelectedSoundId(settings);

  function formatDuration(seconds: number): string {
    return `${formatNumber(seconds, 1)} s`;
  }

  function selectSound(soundId: SoundId): Promise<void> {
    return runAction(async () => {
      await saveSoundSettings(
        services,
        soundId === 'custom' ? { source: 'custom' } : { source: 'builtin', builtinId: soundId },
      );
      await preview.playPreview(soundId);
    });
  }

  return (
    <>
      {customSound?.isUnplayable && (
        <Banner
          icon="exclamation-triangle"
          color="warning"
          title={
            isFallback
              ? `${BUILTIN_SOUNDS[DEFAULT_SOUND_ID].title} plays instead of your sound`
              : 'Your sound can’t be played'
          }
          message={`“${customSound.title}” is missing or damaged. Import it again, or pick another sound.`}
        />
      )}
      <ListGroup>
        {BUILTIN_SOUND_IDS.map((soundId) => (
          <SoundRow
            key={soundId}
            soundId={soundId}
            title={BUILTIN_SOUNDS[soundId].title}
            caption={formatDuration(BUILTIN_SOUNDS[soundId].durationSeconds)}
            waveform={BUILTIN_SOUNDS[soundId].waveform}
            isSelected={soundId === selectedId}
            preview={preview}
            onSelect={selectSound}
          />
        ))}
        {customSound && !customSound.isUnplayable && (
          <SoundRow
            soundId="custom"
            title={customSound.title}
            caption={joinDetails([
              customSound.durationSeconds !== null && formatDuration(customSound.durationSeconds),
              'Imported',
            ])}
            isSelected={selectedId === 'custom'}
            preview={preview}
            onSelect={selectSound}
          />
        )}
        <ListRow
          title={customSound ? 'Replace your sound' : 'Import a sound'}
          caption={isImporting ? 'Checking the file…' : LIMITS_CAPTION}
          icon="file-audio"
          color="info"
          onPress={importSound}
        />
        {customSound && (
          <ListRow
            title="Remove your sound"
            icon="trash"
            color="danger"
            trailing={null}
            onPress={() => removeSound(customSound.title)}
          />
        )}
      </ListGroup>
    </>
  );
}
