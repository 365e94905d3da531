import type { Settings } from '../domain/settings/settings';
import { saveSettings } from '../services/settings/settingsService';
import { useFeedback } from './useFeedback';
import { useServices } from './useRuntime';

export function useSaveSettings(): (changes: Partial<Settings>) => Promise<void> {
  const services = useServices();
  const { runAction } = useFeedback();
  return (changes) => runAction(() => saveSettings(services, changes));
}
