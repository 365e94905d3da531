import { updateSoundSettings } from '../../db/sound/soundRepository';
import type { SoundSettings } from '../../domain/sound/soundSettings';
import type { Services } from '../services';

export function saveSoundSettings({ database }: Services, changes: Partial<SoundSettings>): Promise<void> {
  return database.write((sql) => updateSoundSettings(sql, changes));
}
