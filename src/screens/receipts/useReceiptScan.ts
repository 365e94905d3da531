import { useEffect, useEffectEvent, useState } from 'react';
import type { Attachment } from '../../domain/attachments/attachment';
import type { CurrencyCode } from '../../domain/common/money';
import { useServices } from '../../hooks/useRuntime';
import { readReceipt, type ScannedReceipt } from '../../services/receipts/readReceipt';
import { useAttachmentPicker, type AttachmentPicker } from '../attachments/useAttachmentPicker';
import type { AttachmentEditor } from '../attachments/useAttachments';

interface ReceiptScanOptions {
  /** The currency to assume when the receipt prints none. */
  currency: CurrencyCode;
  /** Opens the scan sheet together with the form. */
  startsScan?: boolean;
  /** Fills the form from `receipt`, in which a doubtful field is null. It must keep the values that the owner typed. */
  onRead: (receipt: ScannedReceipt) => void;
}

interface ScanResult {
  photo: Attachment;
  isReadable: boolean;
}

export interface ReceiptScan {
  editor: AttachmentEditor;
  picker: AttachmentPicker;
  /** Null before the first scan and after `dismissResult`. */
  result: ScanResult | null;
  isSheetOpen: boolean;
  openSheet: () => void;
  closeSheet: () => void;
  dismissResult: () => void;
}

/**
 * Picks a photo, attaches it to the form whether or not it is readable, and passes its fields to `onRead`.
 *
 * @example
 * const scan = useReceiptScan(useAttachments(form), { currency, startsScan, onRead: fillFields });
 * <ReceiptScanBanner scan={scan} />
 * <TextButton label="Scan receipt" icon="camera" onPress={scan.openSheet} />
 */
export function useReceiptScan(
  editor: AttachmentEditor,
  { currency, startsScan = false, onRead }: ReceiptScanOptions,
): ReceiptScan {
  const services = useServices();
  const { recoveredForm } = editor;
  const [isSheetOpen, setIsSheetOpen] = useState(startsScan && !recoveredForm);
  const [result, setResult] = useState<ScanResult | null>(null);

  function scanPhoto(photo: Attachment): Promise<void> {
    return readReceipt(services, photo, currency).then((receipt) => {
      onRead(receipt);
      setResult({ photo, isReadable: (receipt.total ?? receipt.quantity ?? receipt.date) !== null });
    });
  }

  const picker = useAttachmentPicker(editor, 'scanReceipt', scanPhoto);
  const recoveredPhoto = recoveredForm?.purpose === 'scanReceipt' ? recoveredForm.attachment : undefined;
  const resumeScan = useEffectEvent((photo: Attachment) => scanPhoto(photo).catch(services.system.logError));

  useEffect(() => {
    if (recoveredPhoto) void resumeScan(recoveredPhoto);
  }, [recoveredPhoto]);

  return {
    editor,
    picker,
    result,
    isSheetOpen,
    openSheet: () => setIsSheetOpen(true),
    closeSheet: () => setIsSheetOpen(false),
    dismissResult: () => setResult(null),
  };
}
