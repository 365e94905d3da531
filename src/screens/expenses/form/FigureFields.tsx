import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { Columns } from '../../../components/Columns';
import { TextField } from '../../../components/form/TextField';
import type { ReceiptFields } from '../../../domain/expenses/receiptFields';
import { getEnergyUnit } from '../../../domain/fuel/fuelUnit';
import { getFuelTerms } from '../../fuel/fuelTerms';
import { useScanHint } from '../../receipts/useScanHint';
import type { ExpenseEditor } from './useExpenseForm';

interface FigureFieldsProps {
  editor: ExpenseEditor;
  scannedFields: ReceiptFields;
}

/** The quantity of a fill and its unit price. */
export function FigureFields({ editor, scannedFields }: FigureFieldsProps): ReactNode {
  const {
    form: { control },
    context,
    updateFigures,
  } = editor;
  const [energyType, currency, isFree] = useWatch({ control, name: ['energyType', 'currency', 'isFree'] });
  const quantityHint = useScanHint(control, scannedFields, 'quantity');
  const priceHint = useScanHint(control, scannedFields, 'unitPrice');
  const { symbol } = getEnergyUnit(energyType, context.volumeUnit);
  return (
    <Columns>
      <TextField
        control={control}
        name="quantity"
        label={getFuelTerms(energyType).quantityLabel}
        placeholder="Optional"
        suffix={symbol}
        hint={quantityHint}
        inputMode="decimal"
        selectTextOnFocus
        onEdit={() => updateFigures('quantity')}
      />
      {!isFree && (
        <TextField
          control={control}
          name="unitPrice"
          label="Price"
          suffix={`${currency}/${symbol}`}
          hint={priceHint}
          inputMode="decimal"
          selectTextOnFocus
          onEdit={() => updateFigures('unitPrice')}
        />
      )}
    </Columns>
  );
}
