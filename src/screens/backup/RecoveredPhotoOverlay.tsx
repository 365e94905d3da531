import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Overlay } from '../../components/overlay/Overlay';
import { Screen } from '../../components/Screen';
import type { Attachment } from '../../domain/attachments/attachment';
import { SPACING } from '../../theme/metrics';
import { AttachmentViewer } from '../attachments/AttachmentViewer';
import { useShareAttachment } from '../attachments/useShareAttachment';

interface RecoveredPhotoOverlayProps {
  attachment: Attachment;
  onAdd: () => void;
  onDelete: () => void;
  onClose: () => void;
}

const TITLE = 'Recovered file';

export function RecoveredPhotoOverlay({
  attachment,
  onAdd,
  onDelete,
  onClose,
}: RecoveredPhotoOverlayProps): ReactNode {
  const shareAttachment = useShareAttachment();
  return (
    <Overlay accessibilityLabel={TITLE} onClose={onClose}>
      <Screen
        header={
          <View style={styles.header}>
            <IconButton icon="times" accessibilityLabel="Close" onPress={onClose} />
            <View style={styles.spacer} />
            <IconButton
              icon="share-alt"
              accessibilityLabel="Share"
              onPress={() => shareAttachment(attachment, TITLE)}
            />
            <IconButton icon="trash" accessibilityLabel="Delete" onPress={onDelete} />
          </View>
        }
        footer={<Button label="Add as a document" icon="plus" onPress={onAdd} />}
        isScrollable={false}
      >
        <AttachmentViewer
          attachments={[attachment]}
          title={TITLE}
          index={0}
          onIndexChange={() => undefined}
        />
      </Screen>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', gap: SPACING.small },
  spacer: { flex: 1 },
});
