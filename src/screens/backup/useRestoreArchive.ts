import { useFeedback } from '../../hooks/useFeedback';
import { useServices } from '../../hooks/useRuntime';
import type { TaskMonitor } from '../../lib/taskMonitor';
import { useAppNavigation } from '../../navigation/routes';
import { restoreArchive } from '../../services/backup/restoreArchive';
import type { StagedArchive } from '../../services/backup/stageArchive';

/** Returns a function that replaces all data with an archive's, and opens the Dashboard. */
export function useRestoreArchive(): (archive: StagedArchive, monitor: TaskMonitor) => Promise<void> {
  const services = useServices();
  const navigation = useAppNavigation();
  const { showSuccess } = useFeedback();

  return async (archive, monitor) => {
    await restoreArchive(services, archive, monitor);
    showSuccess('Your data is restored');
    navigation.reset({ routes: [{ name: 'Tabs' }] });
  };
}
