import type { ReactNode } from 'react';
import { ListRow } from '../../components/ListRow';
import { useDialogs } from '../../components/overlay/DialogProvider';
import { useToast } from '../../components/overlay/ToastProvider';
import { countEntities } from '../../db/backup/tables';
import { deleteAllData } from '../../services/backup/deleteAllData';
import type { RecoveryServices } from '../../services/backup/rewriteDatabase';
import { describeAllData } from './archiveMessages';
import { TaskOverlay } from './TaskOverlay';
import { useArchiveTask } from './useArchiveTask';

interface DeleteAllDataRowProps {
  services: RecoveryServices;
  /** Adds the choice "Export first" to the confirmation. */
  onExport?: () => void;
  onDeleted: () => void;
}

const TITLE = 'Delete all data';
const EXPORT_CHOICE = { label: 'Export first', value: 'export' } as const;
const DELETE_CHOICE = { label: 'Delete everything', value: 'delete', variant: 'destructive' } as const;

export function DeleteAllDataRow({ services, onExport, onDeleted }: DeleteAllDataRowProps): ReactNode {
  const { database, system } = services;
  const { requestChoice } = useDialogs();
  const showToast = useToast();
  const { state, startTask, closeTask } = useArchiveTask(system, async ({ onProgress }) => {
    const { isComplete } = await deleteAllData(services, onProgress);
    if (isComplete) {
      system.playSuccessHaptic();
      showToast({ kind: 'success', message: 'All data deleted' });
    } else {
      showToast({
        kind: 'error',
        message: 'Your records are deleted, but some files remain. Try again in Settings.',
      });
    }
    onDeleted();
    return null;
  });

  async function confirmDeletion(): Promise<void> {
    // The rows of a damaged database cannot be counted, but it can still be deleted.
    const counts = await database?.read(countEntities).catch(system.logError);
    const choice = await requestChoice<'export' | 'delete'>({
      title: 'Delete all data?',
      message: `This deletes ${describeAllData(counts ?? null)} from this phone. It can’t be undone.`,
      choices: onExport ? [EXPORT_CHOICE, DELETE_CHOICE] : [DELETE_CHOICE],
    });
    if (choice === 'export') onExport?.();
    if (choice === 'delete') await startTask();
  }

  return (
    <>
      <ListRow title={TITLE} icon="trash-alt" color="danger" trailing={null} onPress={confirmDeletion} />
      <TaskOverlay
        accessibilityLabel={TITLE}
        state={state}
        icon="trash-alt"
        progressTitle="Deleting your data"
        failureTitle="Couldn’t delete your data"
        getFailureActions={() => [{ label: 'Try again', onPress: startTask }]}
        isCancellable={false}
        onClose={closeTask}
      />
    </>
  );
}
