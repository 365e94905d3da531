import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { TextField } from '../../../components/form/TextField';
import { createAmountSchema } from '../../../domain/common/fieldSchemas';
import { getCurrencyFractionDigits } from '../../../domain/common/money';
import { quantitySchema } from '../../../domain/expenses/expenseForm';
import type { FuelUnit } from '../../../domain/fuel/fuelUnit';
import { useFormatter } from '../../../hooks/useFormatter';
import { useServices } from '../../../hooks/useRuntime';
import type { ExpenseControl } from './useExpenseForm';

const LABELS: Record<FuelUnit['storedUnit'], string> = {
  liters: 'Volume',
  kilowattHours: 'Energy',
  kilograms: 'Weight',
};

/** The quantity of a fill, with the resulting unit price as its hint. */
export function QuantityField({
  control,
  fuelUnit,
}: {
  control: ExpenseControl;
  fuelUnit: FuelUnit;
}): ReactNode {
  const { region } = useServices();
  const { formatNumber } = useFormatter();
  const [amountText, quantityText, currency] = useWatch({
    control,
    name: ['amount', 'quantity', 'currency'],
  });
  const amountHundredths = createAmountSchema(region).safeParse(amountText).data;
  const quantity = quantitySchema.safeParse(quantityText).data;
  const unitPrice =
    amountHundredths &&
    quantity &&
    formatNumber(amountHundredths / 100 / quantity, getCurrencyFractionDigits(currency) + 1);

  return (
    <TextField
      control={control}
      name="quantity"
      label={LABELS[fuelUnit.storedUnit]}
      placeholder="Optional"
      suffix={fuelUnit.symbol}
      hint={unitPrice ? `${unitPrice} ${currency} per ${fuelUnit.symbol}` : undefined}
      inputMode="decimal"
    />
  );
}
