import type { Attachment } from '../../domain/attachments/attachment';
import type { CurrencyCode } from '../../domain/common/money';
import type { RecognizedLine } from '../../domain/common/recognizedText';
import { parseReceipt, type ParsedReceipt } from '../../domain/receipts/parseReceipt';
import type { Adapters } from '../../platform/adapters';
import { getAttachmentUri } from '../attachments/attachmentService';
import { getToday } from '../services';

export interface ScannedReceipt extends ParsedReceipt {
  /** The input for `findNamedJobs`. */
  lines: RecognizedLine[];
}

/** Recognizes and parses `photo` on the device. When recognition fails, every field of the result is null. */
export async function readReceipt(
  adapters: Adapters,
  photo: Attachment,
  currency: CurrencyCode,
): Promise<ScannedReceipt> {
  const { fileStore, region, system, textRecognizer } = adapters;
  const lines = await textRecognizer.recognizeLines(getAttachmentUri(fileStore, photo)).catch((error) => {
    system.logError(error);
    return [];
  });
  const context = { currency, countryCode: region.countryCode, today: getToday(adapters) };
  return { ...parseReceipt(lines, context), lines };
}
