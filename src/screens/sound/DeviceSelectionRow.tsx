import { useState, type ReactNode } from 'react';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { CheckRow } from '../../components/CheckRow';
import { Footnote } from '../../components/Footnote';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/overlay/Sheet';
import { formatCount } from '../../domain/common/text';
import { listSelectedDeviceNames, type AudioDevice } from '../../domain/sound/audioOutputs';
import { useFeedback } from '../../hooks/useFeedback';
import { useServices } from '../../hooks/useRuntime';
import { saveDeviceSelection } from '../../services/sound/audioDeviceService';
import { DeviceCheckRow, UNKNOWN_DEVICE_HINT } from './DeviceCheckRow';

/** The "Play for" row and its sheet. */
export function DeviceSelectionRow({ devices }: { devices: AudioDevice[] }): ReactNode {
  const services = useServices();
  const { runAction } = useFeedback();
  const [isOpen, setIsOpen] = useState(false);
  const selectedNames = listSelectedDeviceNames(devices);
  const summary = selectedNames.length > 1 ? formatCount(selectedNames.length, 'device') : selectedNames[0];

  function saveSelection(names: string[]): Promise<void> {
    return runAction(() => saveDeviceSelection(services, names));
  }

  function toggleDevice({ name, isSelected }: AudioDevice): Promise<void> {
    return saveSelection(
      isSelected ? selectedNames.filter((otherName) => otherName !== name) : [...selectedNames, name],
    );
  }

  return (
    <>
      <ListRow title="Play for" value={summary ?? 'Any device'} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title="Play for" onClose={() => setIsOpen(false)}>
          <AppText color="textMuted">Choose your car, so that earbuds and speakers stay quiet.</AppText>
          <ListGroup>
            <CheckRow
              role="checkbox"
              title="Any Bluetooth or car audio"
              isChecked={selectedNames.length === 0}
              onPress={() => saveSelection([])}
            />
            {devices.map((device) => (
              <DeviceCheckRow
                key={device.name}
                name={device.name}
                isChecked={device.isSelected}
                onPress={() => toggleDevice(device)}
              />
            ))}
          </ListGroup>
          <Footnote text={UNKNOWN_DEVICE_HINT} />
          <Button label="Done" onPress={() => setIsOpen(false)} />
        </Sheet>
      )}
    </>
  );
}
