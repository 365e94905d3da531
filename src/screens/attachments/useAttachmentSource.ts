import type { Attachment } from '../../domain/attachments/attachment';
import { useServices } from '../../hooks/useRuntime';
import { getAttachmentUri } from '../../services/attachments/attachmentService';
import { usePhotoSource, type PhotoSource } from './Photo';

/** Returns the source for `Photo` or the PDF viewer, or null when the file is missing or cannot be decoded. */
export function useAttachmentSource(attachment: Attachment | undefined): PhotoSource | null {
  const { fileStore } = useServices();
  return usePhotoSource(attachment ? getAttachmentUri(fileStore, attachment) : null);
}
