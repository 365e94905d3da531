import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { useDialogs } from '../../components/overlay/DialogProvider';
import { countPages, formatPageCount, type Attachment } from '../../domain/attachments/attachment';
import type { DocumentWithAttachments } from '../../domain/documents/document';
import { useFeedback } from '../../hooks/useFeedback';
import { useServices } from '../../hooks/useRuntime';
import { useAppNavigation } from '../../navigation/routes';
import { deleteDocument } from '../../services/documents/documentService';
import { SPACING } from '../../theme/metrics';
import { useAttachmentSource } from '../attachments/useAttachmentSource';
import { useShareAttachment } from '../attachments/useShareAttachment';

interface DocumentActionsProps {
  document: DocumentWithAttachments;
  /** The attachment that is on screen. */
  attachment: Attachment | undefined;
  onShow: () => void;
}

export function DocumentActions({ document, attachment, onShow }: DocumentActionsProps): ReactNode {
  const services = useServices();
  const navigation = useAppNavigation();
  const { requestConfirmation } = useDialogs();
  const { runAction, showSuccess } = useFeedback();
  const shareAttachment = useShareAttachment();
  const hasFile = useAttachmentSource(attachment) !== null;

  async function confirmAndDelete(): Promise<void> {
    const pages = countPages(document.attachments) > 1 ? formatPageCount(document.attachments) : 'page';
    const contents = document.reminderId === null ? `its ${pages}` : `its ${pages} and its expiry reminder`;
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
    <View style={styles.row}>
      <View style={styles.mainAction}>
        <Button label="Show" icon="expand" isDisabled={!hasFile} onPress={onShow} />
      </View>
      {attachment && hasFile && (
        <IconButton
          icon="share-alt"
          accessibilityLabel="Share"
          onPress={() => shareAttachment(attachment, document.title)}
        />
      )}
      <IconButton icon="trash" accessibilityLabel="Delete" onPress={() => runAction(confirmAndDelete)} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.medium },
  mainAction: { flex: 1 },
});
