import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Columns } from '../../components/Columns';
import { useDialogs } from '../../components/overlay/DialogProvider';
import type { VehicleDocument } from '../../domain/documents/document';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import { useFeedback } from '../../hooks/useFeedback';
import { useServices } from '../../hooks/useRuntime';
import { useAppNavigation } from '../../navigation/routes';
import { sharePhoto } from '../../services/attachments/photoFiles';
import { deleteDocument } from '../../services/documents/documentService';

interface DocumentActionsProps {
  document: VehicleDocument;
  hasPhoto: boolean;
}

export function DocumentActions({ document, hasPhoto }: DocumentActionsProps): ReactNode {
  const services = useServices();
  const navigation = useAppNavigation();
  const { requestConfirmation } = useDialogs();
  const { runAction, showSuccess } = useFeedback();
  const { isRunning: isSharing, runExclusively } = useExclusiveAction();

  async function openShareSheet(): Promise<void> {
    await runAction(() => sharePhoto(services, document), 'The photo couldn’t be shared.');
  }

  async function confirmAndDelete(): Promise<void> {
    const contents = document.reminderId === null ? 'its photo' : 'its photo and its expiry reminder';
    const isConfirmed = await requestConfirmation({
      title: `Delete “${document.title}”?`,
      message: `This also deletes ${contents}. It can’t be undone.`,
      confirmLabel: 'Delete document',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteDocument(services, document.id);
    showSuccess('Document deleted');
    navigation.goBack();
  }

  return (
    <Columns>
      {hasPhoto && (
        <Button
          label="Share"
          icon="share-alt"
          variant="secondary"
          isBusy={isSharing}
          onPress={() => runExclusively(openShareSheet)}
        />
      )}

      <Button label="Delete" icon="trash" variant="destructive" onPress={() => runAction(confirmAndDelete)} />
    </Columns>
  );
}
