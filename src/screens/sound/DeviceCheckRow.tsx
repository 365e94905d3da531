import type { ReactNode } from 'react';
import { CheckRow } from '../../components/CheckRow';
import { useSoundState } from './useSoundState';

export const UNKNOWN_DEVICE_HINT =
  'Don’t see your car? Open Dashkeep once while your phone is connected to it.';

export function DeviceCheckRow({
  name,
  isChecked,
  onPress,
}: {
  name: string;
  isChecked: boolean;
  onPress: () => void;
}): ReactNode {
  const isConnected = useSoundState().connectedDeviceNames.includes(name);
  return (
    <CheckRow
      role="checkbox"
      title={name}
      tag={isConnected ? { label: 'Connected', color: 'success' } : undefined}
      isChecked={isChecked}
      onPress={onPress}
    />
  );
}
