import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { applyReceipt, type ReceiptFields } from '../../../domain/expenses/receiptFields';
import type { ScannedReceipt } from '../../../services/receipts/readReceipt';
import { useAttachments } from '../../attachments/useAttachments';
import { useReceiptScan, type ReceiptScan } from '../../receipts/useReceiptScan';
import type { ExpenseEditor } from './useExpenseForm';
import { useServiceFormOffer } from './useServiceFormOffer';

interface ExpenseScan {
  scan: ReceiptScan;
  /** The values that came from a receipt. */
  scannedFields: ReceiptFields;
}

/** Fills the form from a scanned receipt, and offers Log service for a workshop invoice. */
export function useExpenseScan(editor: ExpenseEditor, startsScan: boolean): ExpenseScan {
  const { form, context, initialFields, vehicle, storedExpense, setFields } = editor;
  const attachmentEditor = useAttachments(form);
  const offerServiceForm = useServiceFormOffer(editor);
  const currency = useWatch({ control: form.control, name: 'currency' });
  const [scannedFields, setScannedFields] = useState<ReceiptFields>({});

  function fillFields(receipt: ScannedReceipt): void {
    const fields = form.getValues();
    const defaultFields = storedExpense ? {} : { ...initialFields, currency: vehicle.currency };
    const result = applyReceipt(
      receipt,
      { fields, replaceableFields: { ...defaultFields, ...scannedFields } },
      context,
    );
    setFields(result.fields);
    setScannedFields({ ...scannedFields, ...result.scannedFields });
    if (result.scannedFields.category === 'service') void offerServiceForm(fields);
  }

  const scan = useReceiptScan(attachmentEditor, { currency, startsScan, onRead: fillFields });
  return { scan, scannedFields };
}
