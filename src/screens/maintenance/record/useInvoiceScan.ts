import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { getInvoiceFields, type ScannedFields } from '../../../domain/maintenance/invoiceFields';
import { toRecordFields } from '../../../domain/maintenance/serviceRecordForm';
import { findNamedJobs } from '../../../domain/receipts/findNamedJobs';
import { useFormatter } from '../../../hooks/useFormatter';
import type { ScannedReceipt } from '../../../services/receipts/readReceipt';
import { useAttachments } from '../../attachments/useAttachments';
import { useReceiptScan, type ReceiptScan } from '../../receipts/useReceiptScan';
import type { RecordEditor } from './useRecordForm';

interface InvoiceScan {
  scan: ReceiptScan;
  scannedFields: ScannedFields;
  /** The reminders whose job a scanned invoice names. */
  suggestedIds: string[];
}

/** Fills the form from a scanned invoice. The reminders that it names are selected in a new record, and marked in any. */
export function useInvoiceScan({ form, data, initialVisit }: RecordEditor): InvoiceScan {
  const formatter = useFormatter();
  const attachmentEditor = useAttachments(form);
  const currency = useWatch({ control: form.control, name: 'currency' });
  const [scannedFields, setScannedFields] = useState<ScannedFields>({});
  const [suggestedIds, setSuggestedIds] = useState<string[]>([]);

  function applyInvoice(receipt: ScannedReceipt): void {
    const fields = form.getValues();
    const initialFields = toRecordFields(initialVisit, data, formatter);
    const isStored = data.storedVisit !== null;
    const values = getInvoiceFields(receipt, { fields, initialFields, scannedFields, isStored }, formatter);
    const namedTitles = findNamedJobs(
      receipt.lines,
      data.reminders.map(({ title }) => title),
    );
    const namedIds = data.reminders
      .filter(({ id, title }) => namedTitles.includes(title) && !suggestedIds.includes(id))
      .map(({ id }) => id);
    // An initially selected reminder that is missing from `fields` was deselected by the owner.
    const addedIds = isStored ? [] : namedIds.filter((id) => !initialFields.reminderIds.includes(id));
    const reminderIds = [...new Set([...fields.reminderIds, ...addedIds])];

    form.reset({ ...fields, ...values, reminderIds }, { keepDefaultValues: true });
    setScannedFields({ ...scannedFields, ...values });
    setSuggestedIds([...suggestedIds, ...namedIds]);
  }

  const scan = useReceiptScan(attachmentEditor, { currency, onRead: applyInvoice });
  return { scan, scannedFields, suggestedIds };
}
