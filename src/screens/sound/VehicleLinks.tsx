import { useState, type ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Footnote } from '../../components/Footnote';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import type { Option } from '../../components/option';
import { OptionList } from '../../components/OptionList';
import { Sheet } from '../../components/overlay/Sheet';
import { SectionHeader } from '../../components/SectionHeader';
import { formatList, joinDetails } from '../../domain/common/text';
import type { AudioDevice } from '../../domain/sound/audioOutputs';
import {
  findOwnSoundId,
  getSelectedSoundId,
  getSoundTitle,
  listSoundIds,
  type SoundId,
  type SoundSettings,
} from '../../domain/sound/soundSettings';
import type { Vehicle } from '../../domain/vehicles/vehicle';
import { useUnarchivedVehicles } from '../../hooks/useAppState';
import { useFeedback } from '../../hooks/useFeedback';
import { useServices } from '../../hooks/useRuntime';
import { linkDevice } from '../../services/sound/audioDeviceService';
import { saveVehicleSound } from '../../services/sound/soundSettingsService';
import { VehicleThumbnail } from '../vehicles/VehicleThumbnail';
import { DeviceCheckRow, UNKNOWN_DEVICE_HINT } from './DeviceCheckRow';
import { useSoundPreview } from './useSoundPreview';

export interface SoundPreferences {
  settings: SoundSettings;
  devices: AudioDevice[];
  /** The stored sound ids, by vehicle id. */
  vehicleSounds: Record<string, string>;
}

type VehicleLinkProps = SoundPreferences & { vehicle: Vehicle };

function VehicleLinkSheet({
  vehicle,
  settings,
  devices,
  vehicleSounds,
  onClose,
}: VehicleLinkProps & { onClose: () => void }): ReactNode {
  const services = useServices();
  const { runAction } = useFeedback();
  const { playPreview } = useSoundPreview();
  const soundOptions: Option<SoundId | 'default'>[] = [
    {
      value: 'default',
      label: 'Same as other vehicles',
      caption: getSoundTitle(getSelectedSoundId(settings), settings),
    },
    ...listSoundIds(settings).map((value) => ({ value, label: getSoundTitle(value, settings) })),
  ];

  async function selectSound(value: SoundId | 'default'): Promise<void> {
    const soundId = value === 'default' ? undefined : value;
    await saveVehicleSound(services, vehicle.id, soundId ?? null);
    await playPreview(soundId);
  }

  return (
    <Sheet title={vehicle.nickname} onClose={onClose}>
      <SectionHeader title="Its audio device" />
      {devices.length > 0 && (
        <ListGroup>
          {devices.map(({ name, vehicleId }) => (
            <DeviceCheckRow
              key={name}
              name={name}
              isChecked={vehicleId === vehicle.id}
              onPress={() =>
                runAction(() => linkDevice(services, name, vehicleId === vehicle.id ? null : vehicle.id))
              }
            />
          ))}
        </ListGroup>
      )}
      <Footnote text={UNKNOWN_DEVICE_HINT} />
      <SectionHeader title="Its sound" />
      <OptionList
        options={soundOptions}
        value={findOwnSoundId(settings, vehicleSounds[vehicle.id]) ?? 'default'}
        onChange={(value) => runAction(() => selectSound(value))}
      />
      <Button label="Done" onPress={onClose} />
    </Sheet>
  );
}

function VehicleLinkRow(props: VehicleLinkProps): ReactNode {
  const { vehicle, settings, devices, vehicleSounds } = props;
  const [isOpen, setIsOpen] = useState(false);
  const deviceNames = devices.filter(({ vehicleId }) => vehicleId === vehicle.id).map(({ name }) => name);
  const ownSoundId = findOwnSoundId(settings, vehicleSounds[vehicle.id]);
  return (
    <>
      <ListRow
        title={vehicle.nickname}
        caption={joinDetails([
          formatList(deviceNames) || 'No device linked',
          ownSoundId && getSoundTitle(ownSoundId, settings),
        ])}
        leading={<VehicleThumbnail vehicle={vehicle} />}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <VehicleLinkSheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}

/** One row for each vehicle, which opens the choice of its audio device and its own sound. */
export function VehicleLinks(preferences: SoundPreferences): ReactNode {
  const vehicles = useUnarchivedVehicles();
  if (vehicles.length === 0) return null;
  return (
    <>
      <SectionHeader title="Vehicles" />
      <ListGroup>
        {vehicles.map((vehicle) => (
          <VehicleLinkRow key={vehicle.id} vehicle={vehicle} {...preferences} />
        ))}
      </ListGroup>
      <Footnote text="When a linked device connects, Dashkeep switches to its vehicle." />
    </>
  );
}
