import { useDialogs } from '../../components/overlay/DialogProvider';
import { formatCount } from '../../domain/common/text';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import { useFeedback } from '../../hooks/useFeedback';
import { useServices } from '../../hooks/useRuntime';
import { undoImport } from '../../services/import/undoImport';

/** Returns a function that asks for confirmation, undoes the import, and then calls `onUndone`. */
export function useUndoImport(onUndone?: () => void): (batchId: string, entryCount: number) => Promise<void> {
  const services = useServices();
  const { requestConfirmation } = useDialogs();
  const { runAction, showSuccess } = useFeedback();
  const { runExclusively } = useExclusiveAction();

  async function confirmUndo(batchId: string, entryCount: number): Promise<void> {
    const rows = formatCount(entryCount, 'row');
    const isConfirmed = await requestConfirmation({
      title: 'Undo this import?',
      message:
        'Its rows are removed, with any changes and attachments you added to them. A vehicle that it created is removed too, unless you added something to it.',
      confirmLabel: `Remove ${rows}`,
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await undoImport(services, batchId);
    showSuccess(`${rows} removed`);
    onUndone?.();
  }

  return (batchId, entryCount) => runExclusively(() => runAction(() => confirmUndo(batchId, entryCount)));
}
