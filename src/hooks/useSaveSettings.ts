import { updateSettings } from '../db/settings/settingsRepository';
import type { Settings } from '../domain/settings/settings';
import { useFeedback } from './useFeedback';
import { useServices } from './useRuntime';

export function useSaveSettings(): (changes: Partial<Settings>) => Promise<void> {
  const { database } = useServices();
  const { runAction } = useFeedback();
  return (changes) => runAction(() => database.write((sql) => updateSettings(sql, changes)));
}
