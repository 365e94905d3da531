import { updateSettings } from '../../db/settings/settingsRepository';
import type { Settings } from '../../domain/settings/settings';
import type { Services } from '../services';

export function saveSettings({ database }: Services, changes: Partial<Settings>): Promise<void> {
  return database.write((sql) => updateSettings(sql, changes));
}
