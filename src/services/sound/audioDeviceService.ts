import {
  insertAudioDevices,
  listAudioDevices,
  updateDeviceSelection,
  updateDeviceVehicle,
} from '../../db/sound/soundRepository';
import type { Services } from '../services';

export async function storeUnknownDevices({ database }: Services, names: string[]): Promise<void> {
  if (names.length === 0) return;
  const devices = await database.read(listAudioDevices);
  const unknownNames = names.filter((name) => !devices.some((device) => device.name === name));
  if (unknownNames.length > 0) await database.write((sql) => insertAudioDevices(sql, unknownNames));
}

/** Selects the devices in `names` and deselects all others. */
export function saveDeviceSelection({ database }: Services, names: string[]): Promise<void> {
  return database.write((sql) => updateDeviceSelection(sql, names));
}

export function linkDevice({ database }: Services, name: string, vehicleId: string | null): Promise<void> {
  return database.write((sql) => updateDeviceVehicle(sql, name, vehicleId));
}
