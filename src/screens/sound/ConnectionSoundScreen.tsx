import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { ListGroup } from '../../components/ListGroup';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { SwitchRow } from '../../components/SwitchRow';
import type { SqlReader } from '../../db/database';
import { getSoundSettings, listAudioDevices, listVehicleSounds } from '../../db/sound/soundRepository';
import type { SoundSettings } from '../../domain/sound/soundSettings';
import { useFeedback } from '../../hooks/useFeedback';
import { useQuery } from '../../hooks/useQuery';
import { useServices } from '../../hooks/useRuntime';
import { saveSoundSettings } from '../../services/sound/soundSettingsService';
import { QueryView } from '../common/QueryView';
import { StackHeader } from '../common/StackHeader';
import { AutomationGuide } from './AutomationGuide';
import { DeviceSelectionRow } from './DeviceSelectionRow';
import { SoundList } from './SoundList';
import { useSoundPreview } from './useSoundPreview';
import { useSoundState } from './useSoundState';
import { VehicleLinks, type SoundPreferences } from './VehicleLinks';
import { VolumeCard } from './VolumeCard';

async function loadPreferences(sql: SqlReader): Promise<SoundPreferences> {
  return {
    settings: await getSoundSettings(sql),
    devices: await listAudioDevices(sql),
    vehicleSounds: await listVehicleSounds(sql),
  };
}

export function ConnectionSoundScreen(): ReactNode {
  const services = useServices();
  const { runAction } = useFeedback();
  const preview = useSoundPreview();
  const { cancelAutoPlay } = useSoundState();
  const query = useQuery(loadPreferences);

  function saveSettings(changes: Partial<SoundSettings>): Promise<void> {
    return runAction(() => saveSoundSettings(services, changes));
  }

  function switchAutoPlay(isAutoPlayEnabled: boolean): Promise<void> {
    if (!isAutoPlayEnabled) cancelAutoPlay();
    return saveSettings({ isAutoPlayEnabled });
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
        {({ settings, devices, vehicleSounds }) => (
          <>
            <ListGroup>
              <SwitchRow
                title="Play on car audio connect"
                caption="Works while app open"
                isOn={settings.isAutoPlayEnabled}
                onChange={switchAutoPlay}
              />
              {settings.isAutoPlayEnabled && <DeviceSelectionRow devices={devices} />}
              <SwitchRow
                title="Open Driving Mode"
                caption="When the car connects"
                isOn={settings.opensDrivingMode}
                onChange={(opensDrivingMode) => saveSettings({ opensDrivingMode })}
              />
            </ListGroup>
            <VolumeCard volume={settings.volume} onChange={(volume) => saveSettings({ volume })} />
            <SectionHeader title="Sound" />
            <SoundList settings={settings} preview={preview} />
            <VehicleLinks settings={settings} devices={devices} vehicleSounds={vehicleSounds} />
            <AutomationGuide />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
