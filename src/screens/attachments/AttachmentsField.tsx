import { useState, type ReactNode } from 'react';
import { IconBadge } from '../../components/IconBadge';
import { TextButton } from '../../components/TextButton';
import { formatPageCount } from '../../domain/attachments/attachment';
import { AttachmentEditorOverlay } from './AttachmentEditorOverlay';
import { AttachmentRow } from './AttachmentRow';
import { AttachmentThumbnail } from './AttachmentThumbnail';
import { PickerStatus } from './PickerStatus';
import { SourceSheet } from './SourceSheet';
import { useAttachmentPicker } from './useAttachmentPicker';
import type { AttachmentEditor } from './useAttachments';

interface AttachmentsFieldProps {
  /** From `useAttachments`. */
  editor: AttachmentEditor;
  /** A noun, such as `Receipt`. */
  label: string;
  /** True for a vehicle's photo: PDFs are not offered, and a new photo replaces the previous one. */
  isSinglePhoto?: boolean;
}

/** A compact form row that adds attachments. A tap on it opens them for viewing, reordering, rotation and removal. */
export function AttachmentsField({ editor, label, isSinglePhoto = false }: AttachmentsFieldProps): ReactNode {
  const picker = useAttachmentPicker(editor, isSinglePhoto ? 'replacePhoto' : 'addAttachment');
  const [openOverlay, setOpenOverlay] = useState<'sources' | 'editor' | null>(null);
  const [firstAttachment] = editor.attachments;
  const isReplacement = isSinglePhoto && firstAttachment !== undefined;
  const actionLabel = isReplacement ? 'Replace' : 'Add';
  const actionTitle = `${actionLabel} ${label.toLowerCase()}`;
  const emptyCaption = isSinglePhoto ? 'Optional' : 'Photo or PDF';
  const filledCaption = isSinglePhoto ? 'Rotate or remove' : formatPageCount(editor.attachments);

  return (
    <>
      <AttachmentRow
        leading={
          firstAttachment ? (
            <AttachmentThumbnail attachment={firstAttachment} />
          ) : (
            <IconBadge icon={isSinglePhoto ? 'camera' : 'paperclip'} color="textMuted" size={38} />
          )
        }
        title={label}
        caption={firstAttachment ? filledCaption : emptyCaption}
        trailing={
          <TextButton
            label={actionLabel}
            accessibilityLabel={actionTitle}
            icon={isReplacement ? 'camera' : 'plus'}
            onPress={() => setOpenOverlay('sources')}
          />
        }
        onPress={() => setOpenOverlay(firstAttachment ? 'editor' : 'sources')}
      />
      <PickerStatus picker={picker} />
      {openOverlay === 'sources' && (
        <SourceSheet title={actionTitle} picker={picker} onClose={() => setOpenOverlay(null)} />
      )}
      {openOverlay === 'editor' && (
        <AttachmentEditorOverlay editor={editor} title={label} onClose={() => setOpenOverlay(null)} />
      )}
    </>
  );
}
