import { replaceVehicleSound, updateSoundSettings } from '../../db/sound/soundRepository';
import type { SoundId, SoundSettings } from '../../domain/sound/soundSettings';
import type { Services } from '../services';

export function saveSoundSettings({ database }: Services, changes: Partial<SoundSettings>): Promise<void> {
  return database.write((sql) => updateSoundSettings(sql, changes));
}

/** With a null `soundId`, the vehicle plays the selected sound. */
export function saveVehicleSound(
  { database }: Services,
  vehicleId: string,
  soundId: SoundId | null,
): Promise<void> {
  return database.write((sql) => replaceVehicleSound(sql, vehicleId, soundId));
}
