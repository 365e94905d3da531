import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { moveAttachment, type Attachment } from '../../domain/attachments/attachment';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import { useFeedback } from '../../hooks/useFeedback';
import { useServices } from '../../hooks/useRuntime';
import { createRotatedDraft } from '../../services/attachments/draftAttachments';
import { ToolButton } from './ToolButton';
import type { AttachmentEditor } from './useAttachments';

interface AttachmentToolbarProps {
  editor: AttachmentEditor;
  attachment: Attachment;
  onIndexChange: (index: number) => void;
  /** Called after the last attachment is removed. */
  onEmpty: () => void;
}

const ROTATION_FAILURE_MESSAGES: Record<Attachment['mediaType'], string> = {
  photo: 'The photo couldn’t be rotated.',
  pdf: 'The PDF couldn’t be rotated. It may be protected against changes.',
};

/** Moves, rotates or removes `attachment` in the form's field. */
export function AttachmentToolbar({
  editor: { attachments, setAttachments },
  attachment,
  onIndexChange,
  onEmpty,
}: AttachmentToolbarProps): ReactNode {
  const services = useServices();
  const { runAction } = useFeedback();
  const { isRunning: isRotating, runExclusively } = useExclusiveAction();
  const index = attachments.indexOf(attachment);
  const lastIndex = attachments.length - 1;

  function moveToIndex(targetIndex: number): void {
    setAttachments(moveAttachment(attachments, attachment, targetIndex));
    onIndexChange(targetIndex);
  }

  async function rotateAttachment(): Promise<void> {
    const rotatedDraft = await createRotatedDraft(services, attachment);
    setAttachments(attachments.map((other) => (other === attachment ? rotatedDraft : other)));
  }

  function removeAttachment(): void {
    setAttachments(attachments.filter((other) => other !== attachment));
    if (lastIndex === 0) onEmpty();
    else onIndexChange(Math.min(index, lastIndex - 1));
  }

  return (
    <View style={styles.toolbar}>
      {lastIndex > 0 && (
        <>
          <ToolButton
            title="Move left"
            icon="arrow-left"
            isDisabled={isRotating || index === 0}
            onPress={() => moveToIndex(index - 1)}
          />
          <ToolButton
            title="Move right"
            icon="arrow-right"
            isDisabled={isRotating || index === lastIndex}
            onPress={() => moveToIndex(index + 1)}
          />
        </>
      )}
      <ToolButton
        title="Rotate"
        icon="redo"
        isDisabled={isRotating}
        onPress={() =>
          runExclusively(() => runAction(rotateAttachment, ROTATION_FAILURE_MESSAGES[attachment.mediaType]))
        }
      />
      <ToolButton
        title="Remove"
        icon="trash"
        color="danger"
        isDisabled={isRotating}
        onPress={removeAttachment}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row' },
});
