import type { Formatter } from '../common/formatter';
import { toHundredths } from '../common/money';
import type { ParsedReceipt } from '../receipts/parseReceipt';
import type { RecordFields } from './serviceRecordForm';

export type ScannedFields = Partial<Pick<RecordFields, 'cost' | 'currency' | 'date'>>;

interface InvoiceFormState {
  fields: RecordFields;
  /** The fields as the form opened. */
  initialFields: RecordFields;
  /** The values that earlier scans filled in. */
  scannedFields: ScannedFields;
  isStored: boolean;
}

/** Returns the values of `receipt` for the fields that hold nothing that the owner typed, chose or saved. */
export function getInvoiceFields(
  receipt: Pick<ParsedReceipt, 'total' | 'currency' | 'date'>,
  { fields, initialFields, scannedFields, isStored }: InvoiceFormState,
  { formatAmountInput }: Formatter,
): ScannedFields {
  function canFill(name: keyof ScannedFields): boolean {
    const value = fields[name];
    return (
      value.trim() === '' || value === scannedFields[name] || (!isStored && value === initialFields[name])
    );
  }

  const values: ScannedFields = {};
  if (receipt.date !== null && canFill('date')) values.date = receipt.date;
  const currency = receipt.currency ?? fields.currency;
  // A total is right only together with its currency.
  if (receipt.total !== null && canFill('cost') && (currency === fields.currency || canFill('currency'))) {
    values.cost = formatAmountInput({ amountHundredths: toHundredths(receipt.total), currency });
    if (currency !== fields.currency) values.currency = currency;
  }
  return values;
}
