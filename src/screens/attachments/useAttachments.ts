import { useEffect, useRef } from 'react';
import { useController, type Path, type UseFormReturn } from 'react-hook-form';
import { addPickedAttachment, type Attachment, type PickPurpose } from '../../domain/attachments/attachment';
import { useServices } from '../../hooks/useRuntime';
import { deleteDraftAttachments } from '../../services/attachments/draftAttachments';
import { useFormDraft, type FormDraftState } from '../common/useFormDraft';

export interface AttachmentEditor extends FormDraftState {
  attachments: Attachment[];
  error?: string;
  setAttachments: (attachments: Attachment[]) => void;
  addAttachment: (attachment: Attachment, purpose: PickPurpose) => void;
}

/**
 * Manages the `attachments` field of `form`. It includes `useFormDraft`, and deletes the picked files when the form
 * closes, so call it once in the component that creates the form.
 *
 * @example
 * // The schema has `attachments: attachmentsSchema`, whose stored value comes from `listAttachments`.
 * const attachmentEditor = useAttachments(form);
 * <AttachmentsField editor={attachmentEditor} label="Receipt" />
 * // On submit: saveExpense(services, expense, values.attachments)
 */
export function useAttachments<Fields extends { attachments: Attachment[] }, Output>(
  form: UseFormReturn<Fields, unknown, Output>,
): AttachmentEditor {
  const services = useServices();
  const formDraft = useFormDraft(form);
  const { field, fieldState } = useController({ control: form.control, name: 'attachments' as Path<Fields> });
  const attachments = field.value as Attachment[];
  // Includes the drafts that have since been removed or replaced by a rotated copy.
  const draftsByIdRef = useRef(new Map<string, Attachment>());

  useEffect(() => {
    for (const attachment of attachments) {
      if (attachment.isDraft) draftsByIdRef.current.set(attachment.id, attachment);
    }
  }, [attachments]);

  useEffect(() => {
    const draftsById = draftsByIdRef.current;
    return () => void deleteDraftAttachments(services, [...draftsById.values()]);
  }, [services]);

  return {
    ...formDraft,
    attachments,
    error: fieldState.error?.message,
    setAttachments: field.onChange,
    addAttachment: (attachment, purpose) =>
      field.onChange(addPickedAttachment(form.getValues().attachments, attachment, purpose)),
  };
}
