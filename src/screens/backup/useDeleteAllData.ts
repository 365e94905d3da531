import { useDialogs } from '../../components/overlay/DialogProvider';
import { useToast } from '../../components/overlay/ToastProvider';
import { countEntities } from '../../db/backup/snapshot';
import { formatList } from '../../domain/common/text';
import { useFeedback } from '../../hooks/useFeedback';
import { useServices } from '../../hooks/useRuntime';
import { useAppNavigation } from '../../navigation/routes';
import { deleteAllData } from '../../services/backup/deleteAllData';
import { describeCounts } from './archiveMessages';

/** Returns a function that deletes all data after a confirmation, which also offers `onExport` instead. */
export function useDeleteAllData(onExport: () => void): () => Promise<void> {
  const services = useServices();
  const navigation = useAppNavigation();
  const { requestChoice } = useDialogs();
  const { runAction, showSuccess } = useFeedback();
  const showToast = useToast();

  async function confirmAndDelete(): Promise<void> {
    const counts = await services.database.read(countEntities);
    const contents = formatList([
      ...describeCounts(counts),
      'your checklist',
      'sound',
      'chat history',
      'settings',
    ]);
    const choice = await requestChoice<'export' | 'delete'>({
      title: 'Delete all data?',
      message: `This deletes ${contents} from this phone. It can’t be undone.`,
      choices: [
        { label: 'Export first', value: 'export' },
        { label: 'Delete everything', value: 'delete', variant: 'destructive' },
      ],
    });
    if (choice === 'export') onExport();
    if (choice !== 'delete') return;

    const { isComplete } = await deleteAllData(services);
    if (isComplete) showSuccess('All data deleted');
    else
      showToast({
        kind: 'error',
        message: 'Your records are deleted, but some files remain. Try again in Settings.',
      });
    navigation.reset({ routes: [{ name: 'Onboarding' }] });
  }

  return () => runAction(confirmAndDelete);
}
