import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { useAnnouncement } from '../../components/useAnnouncement';
import { SPACING } from '../../theme/metrics';
import { AttachmentEditorOverlay } from '../attachments/AttachmentEditorOverlay';
import { AttachmentRow } from '../attachments/AttachmentRow';
import { AttachmentThumbnail } from '../attachments/AttachmentThumbnail';
import { PickerStatus } from '../attachments/PickerStatus';
import { SourceSheet } from '../attachments/SourceSheet';
import { RecognitionDisclosure } from '../common/RecognitionDisclosure';
import type { ReceiptScan } from './useReceiptScan';

const READABLE_TEXTS = { title: 'Read from your receipt', caption: 'Check the figures, then save.' };
const UNREADABLE_TEXTS = {
  title: 'Couldn’t read the figures',
  caption: 'The photo is attached. Type them in.',
};

function ResultRow({ scan: { editor, result, dismissResult } }: { scan: ReceiptScan }): ReactNode {
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  const texts = result?.isReadable ? READABLE_TEXTS : UNREADABLE_TEXTS;
  // After the scanned photo is rotated or removed, the row shows the first attachment.
  const photoIndex = Math.max(
    0,
    editor.attachments.findIndex(({ id }) => id === result?.photo.id),
  );
  const photo = editor.attachments[photoIndex];
  useAnnouncement(texts.title);
  if (!photo) return null;

  return (
    <>
      <AttachmentRow
        {...texts}
        leading={<AttachmentThumbnail attachment={photo} />}
        trailing={
          <View style={styles.hideButton}>
            <IconButton
              icon="times"
              variant="plain"
              accessibilityLabel="Hide this note"
              onPress={dismissResult}
            />
          </View>
        }
        onPress={() => setIsViewerOpen(true)}
      />
      {isViewerOpen && (
        <AttachmentEditorOverlay
          editor={editor}
          title="Receipt"
          initialIndex={photoIndex}
          onClose={() => setIsViewerOpen(false)}
        />
      )}
    </>
  );
}

/** Renders the sheet, the progress and the outcome of `scan`. Keep it mounted; it takes no space before a scan. */
export function ReceiptScanBanner({ scan }: { scan: ReceiptScan }): ReactNode {
  return (
    <>
      {scan.result && <ResultRow scan={scan} />}
      <PickerStatus picker={scan.picker} progressText="Reading the receipt…" />
      {scan.isSheetOpen && (
        <SourceSheet
          title="Scan receipt"
          picker={scan.picker}
          onClose={scan.closeSheet}
          header={
            <AppText color="textMuted">
              Lay it flat in good light. You check the figures before saving.
            </AppText>
          }
          footer={<RecognitionDisclosure />}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  hideButton: { marginHorizontal: -SPACING.medium },
});
