import type { Attachment } from '../../src/domain/attachments/attachment';
import { createDraftAttachment } from '../../src/services/attachments/draftAttachments';
import type { Services } from '../../src/services/services';
import { drawDocumentPhoto, type Paper } from './drawDocumentPhoto';

/** Draws `paper` and passes it through the app's encoder. */
export async function createPaperPhoto(services: Services, paper: Paper): Promise<Attachment> {
  const { fileStore, generateId, photoEncoder } = services;
  const drawingUri = fileStore.getCacheUri(`${generateId()}.bmp`);
  await fileStore.writeBytes(drawingUri, drawDocumentPhoto(paper));
  const photoUri = await photoEncoder.encodeJpeg(drawingUri);
  await fileStore.deleteFile(drawingUri);
  return createDraftAttachment(services, photoUri);
}
