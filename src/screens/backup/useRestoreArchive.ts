import { useFeedback } from '../../hooks/useFeedback';
import { useServices } from '../../hooks/useRuntime';
import { useAppNavigation } from '../../navigation/routes';
import { restoreArchive } from '../../services/backup/restoreArchive';
import type { StagedArchive } from '../../services/backup/stageArchive';

/** Returns a function that replaces all data with an archive's, and opens the Dashboard. */
export function useRestoreArchive(): (archive: StagedArchive) => Promise<void> {
  const services = useServices();
  const navigation = useAppNavigation();
  const { showSuccess } = useFeedback();

  return async (archive) => {
    await restoreArchive(services, archive);
    showSuccess('Your data is restored');
    navigation.reset({ routes: [{ name: 'Tabs' }] });
  };
}
