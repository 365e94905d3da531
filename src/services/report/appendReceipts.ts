import { ParseSpeeds, PDFDocument } from '@cantoo/pdf-lib';
import type { Attachment } from '../../domain/attachments/attachment';
import type { ReportProgress } from '../../lib/taskMonitor';
import type { Services } from '../services';
import { PAGE_MARGIN, type PageWriter } from './PageWriter';

/** The whole report is built in memory, and should stay small enough to send by e-mail. */
export const MAX_RECEIPT_MEGABYTES = 20;

const CAPTION_GAP = 12;

export interface Receipt {
  attachment: Attachment;
  /** Names the visit that it belongs to. */
  caption: string;
}

async function appendPhoto(writer: PageWriter, bytes: Uint8Array, caption: string): Promise<void> {
  const image = await writer.pdf.embedJpg(bytes);
  writer.addPage();
  writer.writeParagraph('RECEIPT', 'label');
  writer.writeParagraph(caption, 'strong');
  const { width, height } = image.scaleToFit(writer.contentWidth, writer.freeHeight - CAPTION_GAP);
  writer.page.drawImage(image, {
    x: PAGE_MARGIN + (writer.contentWidth - width) / 2,
    y: writer.cursorY - CAPTION_GAP - height,
    width,
    height,
  });
}

async function appendPdf({ pdf }: PageWriter, bytes: Uint8Array): Promise<void> {
  const source = await PDFDocument.load(bytes, { password: '', parseSpeed: ParseSpeeds.Slow });
  for (const page of await pdf.copyPages(source, source.getPageIndices())) pdf.addPage(page);
}

/** Appends `receipts` in order, and returns how many were missing, unreadable or past the size limit. */
export async function appendReceipts(
  services: Services,
  writer: PageWriter,
  receipts: Receipt[],
  reportProgress: ReportProgress,
): Promise<number> {
  const { fileStore, system } = services;
  let freeByteCount = MAX_RECEIPT_MEGABYTES * 1_000_000;
  let appendedCount = 0;
  for (const { attachment, caption } of receipts) {
    await reportProgress(1);
    const uri = fileStore.getDocumentUri(attachment.filePath);
    const size = await fileStore.findFileSize(uri);
    if (size === null || size > freeByteCount) continue;
    try {
      const bytes = await fileStore.readBytes(uri);
      await (attachment.mediaType === 'pdf' ? appendPdf(writer, bytes) : appendPhoto(writer, bytes, caption));
      freeByteCount -= size;
      appendedCount += 1;
    } catch (error) {
      system.logError(error);
    }
  }
  return receipts.length - appendedCount;
}
