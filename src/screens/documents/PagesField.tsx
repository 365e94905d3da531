import { useRef, useState, type ComponentRef, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { FieldMessage } from '../../components/form/FieldFrame';
import { IconBadge } from '../../components/IconBadge';
import { describeAttachment } from '../../domain/attachments/attachment';
import { SPACING } from '../../theme/metrics';
import { createStylesHook } from '../../theme/theme';
import { useIsNarrowLayout } from '../../theme/useScaledWidth';
import { AttachmentEditorOverlay } from '../attachments/AttachmentEditorOverlay';
import { PickerStatus } from '../attachments/PickerStatus';
import { SOURCE_APPEARANCES } from '../attachments/SourceSheet';
import { ToolButton } from '../attachments/ToolButton';
import { useAttachmentPicker } from '../attachments/useAttachmentPicker';
import type { AttachmentEditor } from '../attachments/useAttachments';
import { PageTile } from './PageTile';

/** The document form's photos and PDFs, with one button for each source. */
export function PagesField({ editor }: { editor: AttachmentEditor }): ReactNode {
  const { attachments, error, setAttachments } = editor;
  const styles = useStyles();
  const height = useIsNarrowLayout() ? 132 : 188;
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const picker = useAttachmentPicker(editor, 'addAttachment');
  const [openIndex, setOpenIndex] = useState<number | null>(null);

  function scrollToPickedAttachment(): void {
    if (attachments.at(-1)?.isDraft) scrollViewRef.current?.scrollToEnd();
  }

  return (
    <View style={styles.field}>
      <Card isPadded={false}>
        {attachments.length === 0 ? (
          <View style={[styles.placeholder, { minHeight: height }]}>
            <IconBadge icon="file-image" color="accentText" size={height * 0.3} />
            <AppText variant="caption" style={styles.hint}>
              Photograph each side, or choose a PDF. They stay on this phone.
            </AppText>
          </View>
        ) : (
          <ScrollView
            ref={scrollViewRef}
            horizontal
            keyboardShouldPersistTaps="handled"
            onContentSizeChange={scrollToPickedAttachment}
            contentContainerStyle={styles.tiles}
          >
            {attachments.map((attachment, index) => (
              <PageTile
                key={attachment.id}
                attachment={attachment}
                label={describeAttachment(attachment, attachments)}
                height={height - 2 * SPACING.medium}
                onOpen={() => setOpenIndex(index)}
                onRemove={() => setAttachments(attachments.filter((other) => other !== attachment))}
              />
            ))}
          </ScrollView>
        )}
        <View style={styles.buttonRow}>
          {picker.sources.map((source) => (
            <ToolButton
              key={source}
              {...SOURCE_APPEARANCES[source]}
              color="accentText"
              onPress={() => picker.startPick(source)}
            />
          ))}
        </View>
      </Card>
      <FieldMessage error={error} />
      <PickerStatus picker={picker} />
      {openIndex !== null && (
        <AttachmentEditorOverlay
          editor={editor}
          title="Document"
          initialIndex={openIndex}
          onClose={() => setOpenIndex(null)}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  field: { gap: SPACING.small },
  placeholder: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.medium,
    padding: SPACING.large,
    backgroundColor: palette.surfaceRaised,
  },
  hint: { maxWidth: 232, textAlign: 'center' },
  tiles: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: SPACING.medium,
    padding: SPACING.medium,
    backgroundColor: palette.surfaceRaised,
  },
  buttonRow: { flexDirection: 'row' },
}));
