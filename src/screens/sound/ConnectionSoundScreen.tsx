import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { Button } from '../../components/Button';
import { ListGroup } from '../../components/ListGroup';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { SwitchRow } from '../../components/SwitchRow';
import type { SqlReader } from '../../db/database';
import { getSoundSettings, listAudioDevices } from '../../db/sound/soundRepository';
import type { AudioDevice } from '../../domain/sound/audioOutputs';
import type { SoundSettings } from '../../domain/sound/soundSettings';
import { useFeedback } from '../../hooks/useFeedback';
import { useQuery } from '../../hooks/useQuery';
import { useServices } from '../../hooks/useRuntime';
import { saveSoundSettings } from '../../services/sound/soundSettingsService';
import { QueryView } from '../common/QueryView';
import { StackHeader } from '../common/StackHeader';
import { DeviceSelectionRow } from './DeviceSelectionRow';
import { ShortcutsGuide } from './ShortcutsGuide';
import { SoundList } from './SoundList';
import { useSoundPreview } from './useSoundPreview';
import { VolumeCard } from './VolumeCard';

async function loadPreferences(sql: SqlReader): Promise<{ settings: SoundSettings; devices: AudioDevice[] }> {
  return { settings: await getSoundSettings(sql), devices: await listAudioDevices(sql) };
}

export function ConnectionSoundScreen(): ReactNode {
  const services = useServices();
  const { runAction } = useFeedback();
  const preview = useSoundPreview();
  const query = useQuery(loadPreferences);

  function saveSettings(changes: Partial<SoundSettings>): Promise<void> {
    return runAction(() => saveSoundSettings(services, changes));
  }

  const testButton = preview.playingSoundId ? (
    <Button label="Stop" icon="stop" onPress={preview.stopPreview} />
  ) : (
    <Button label="Test sound" icon="play" onPress={preview.playPreview} />
  );

  return (
    <Screen
      header={<StackHeader title="Connection sound" />}
      footer={query.status !== 'failed' && testButton}
    >
      <QueryView query={query}>
        {({ settings, devices }) => (
          <>
            <ListGroup>
              <SwitchRow
                title="Play on car audio connect"
                caption="Works while app open"
                isOn={settings.isAutoPlayEnabled}
                onChange={(isAutoPlayEnabled) => saveSettings({ isAutoPlayEnabled })}
              />
              {settings.isAutoPlayEnabled && <DeviceSelectionRow devices={devices} />}
            </ListGroup>
            <VolumeCard volume={settings.volume} onChange={(volume) => saveSettings({ volume })} />
            <SectionHeader title="Sound" />
            <SoundList settings={settings} preview={preview} />
            {Platform.OS !== 'android' && <ShortcutsGuide />}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
