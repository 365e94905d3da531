export interface AudioOutput {
  /** `other` includes the phone's speaker and wired headphones. */
  type: 'bluetoothA2dp' | 'bluetoothLe' | 'bluetoothHfp' | 'carAudio' | 'other';
  name: string;
}

/** A Bluetooth or car output that has been connected at least once. */
export interface AudioDevice {
  name: string;
  isSelected: boolean;
  /** The vehicle that becomes active when this device connects. */
  vehicleId: string | null;
}

// HFP carries only calls: until a media profile connects, a sound would play on the phone's speaker.
const MEDIA_OUTPUT_TYPES: AudioOutput['type'][] = ['bluetoothA2dp', 'bluetoothLe', 'carAudio'];

/** Returns the names of the Bluetooth and car outputs that can play a sound. */
export function listMediaDeviceNames(outputs: AudioOutput[]): string[] {
  return outputs.filter(({ type }) => MEDIA_OUTPUT_TYPES.includes(type)).map(({ name }) => name);
}

export function listSelectedDeviceNames(devices: AudioDevice[]): string[] {
  return devices.filter(({ isSelected }) => isSelected).map(({ name }) => name);
}

/** Whether one of `deviceNames` is selected in "Play for". An empty selection matches any device. */
export function matchesDeviceSelection(deviceNames: string[], devices: AudioDevice[]): boolean {
  const selectedNames = listSelectedDeviceNames(devices);
  return deviceNames.some((name) => selectedNames.length === 0 || selectedNames.includes(name));
}

/** Returns the id of the vehicle that one of `deviceNames` is linked to. */
export function findLinkedVehicleId(deviceNames: string[], devices: AudioDevice[]): string | null {
  return (
    devices.find(({ name, vehicleId }) => vehicleId !== null && deviceNames.includes(name))?.vehicleId ?? null
  );
}

/** Whether one of `deviceNames` is a car: a linked device or, while none is linked, one that "Play for" includes. */
export function includesCarDevice(deviceNames: string[], devices: AudioDevice[]): boolean {
  if (devices.every(({ vehicleId }) => vehicleId === null))
    return matchesDeviceSelection(deviceNames, devices);
  return findLinkedVehicleId(deviceNames, devices) !== null;
}
