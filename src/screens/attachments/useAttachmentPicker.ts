import { useRef, useState } from 'react';
import type { Attachment, PickPurpose } from '../../domain/attachments/attachment';
import { useServices } from '../../hooks/useRuntime';
import {
  deleteDraftAttachments,
  pickAttachment,
  type AttachmentSource,
  type PickFailure,
} from '../../services/attachments/draftAttachments';
import type { AttachmentEditor } from './useAttachments';

export interface AttachmentPicker {
  sources: AttachmentSource[];
  isBusy: boolean;
  failure?: PickFailure;
  startPick: (source: AttachmentSource) => Promise<void>;
  cancelPick: () => void;
}

/** Picks files into `editor`, and stays busy until `onAttach` resolves. Render `PickerStatus` with the result. */
export function useAttachmentPicker(
  { addAttachment, getDraft, recoveredForm }: AttachmentEditor,
  purpose: PickPurpose,
  onAttach?: (attachment: Attachment) => Promise<void>,
): AttachmentPicker {
  const services = useServices();
  const activePickRef = useRef<AbortController | null>(null);
  const [isBusy, setIsBusy] = useState(false);
  const [failure, setFailure] = useState(
    recoveredForm?.purpose === purpose ? recoveredForm.failure : undefined,
  );

  function endPick(): void {
    activePickRef.current?.abort();
    activePickRef.current = null;
    setIsBusy(false);
  }

  async function startPick(source: AttachmentSource): Promise<void> {
    if (activePickRef.current) return;
    activePickRef.current = new AbortController();
    const { signal } = activePickRef.current;
    setIsBusy(true);
    const result = await pickAttachment(services, source, getDraft(purpose));
    if (signal.aborted) return deleteDraftAttachments(services, result.attachment ? [result.attachment] : []);

    setFailure(result.failure);
    if (result.attachment) {
      addAttachment(result.attachment, purpose);
      await onAttach?.(result.attachment).catch(services.system.logError);
    }
    if (!signal.aborted) endPick();
  }

  return {
    sources: purpose === 'addAttachment' ? ['camera', 'library', 'files'] : ['camera', 'library'],
    isBusy,
    failure,
    startPick,
    cancelPick: endPick,
  };
}
