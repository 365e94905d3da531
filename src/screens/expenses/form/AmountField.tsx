import { useCallback, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { LargeNumberField } from '../../../components/form/LargeNumberField';
import { Icon } from '../../../components/Icon';
import { TextButton } from '../../../components/TextButton';
import { findLastUnitPrice } from '../../../db/fuel/fillQueries';
import { formatPriceInput, type ExpenseFields } from '../../../domain/expenses/expenseFields';
import type { ReceiptFields } from '../../../domain/expenses/receiptFields';
import { checkProduct } from '../../../domain/fuel/fillFigures';
import { getEnergyUnit } from '../../../domain/fuel/fuelUnit';
import { useQuery } from '../../../hooks/useQuery';
import { MIN_TOUCH_SIZE, SPACING } from '../../../theme/metrics';
import { CurrencyButton } from '../../common/CurrencyButton';
import { useScanHint } from '../../receipts/useScanHint';
import type { ExpenseEditor } from './useExpenseForm';

interface AmountFieldProps {
  editor: ExpenseEditor;
  scannedFields: ReceiptFields;
  autoFocus: boolean;
  onScan: () => void;
}

const ZERO_AMOUNT_PATTERN = /^\s*0+([.,]00)?\s*$/;

function LastPriceButton({ editor, fields }: { editor: ExpenseEditor; fields: ExpenseFields }): ReactNode {
  const { context, setFields, updateFigures } = editor;
  const { vehicleId, energyType, currency } = fields;
  const query = useQuery(
    useCallback(
      (sql) => findLastUnitPrice(sql, vehicleId, energyType, currency),
      [vehicleId, energyType, currency],
    ),
  );
  if (query.status !== 'loaded' || query.data === null) return null;

  const { storedQuantityPerUnit } = getEnergyUnit(energyType, context.volumeUnit);
  const unitPrice = formatPriceInput(query.data * storedQuantityPerUnit, currency, context.region);

  function applyPrice(): void {
    setFields({ unitPrice });
    updateFigures('unitPrice');
  }

  return <TextButton label={`Last price ${unitPrice}`} icon="history" onPress={applyPrice} />;
}

/** Compares a fill's figures when it has all three, and otherwise offers ways to fill them in. */
function AmountFooter({ editor, onScan }: Pick<AmountFieldProps, 'editor' | 'onScan'>): ReactNode {
  const { form, context, setFields } = editor;
  const fields = useWatch({ control: form.control }) as ExpenseFields;
  const scanButton = <TextButton label="Scan receipt" icon="camera" onPress={onScan} />;
  if (fields.category !== 'fuel') return scanButton;
  if (ZERO_AMOUNT_PATTERN.test(fields.amount)) {
    return (
      <TextButton label="No cost? Turn on Free" icon="gift" onPress={() => setFields({ isFree: true })} />
    );
  }

  const product = checkProduct(fields, context);
  if (!product) {
    return (
      <>
        {scanButton}
        {fields.unitPrice === '' && <LastPriceButton editor={editor} fields={fields} />}
      </>
    );
  }

  const factors = `${fields.quantity} ${getEnergyUnit(fields.energyType, context.volumeUnit).symbol} × ${fields.unitPrice}`;
  if (fields.calculatedFigure) return <AppText variant="caption">{factors}</AppText>;
  if (!product.isMatch) {
    const amount = product.productText;
    return (
      <TextButton
        label={`Use ${amount} (${factors})`}
        icon="calculator"
        onPress={() => setFields({ amount })}
      />
    );
  }
  return (
    <View style={styles.match}>
      <Icon name="check" color="success" size={12} />
      <AppText variant="caption" color="success" style={styles.matchText}>{`${factors} adds up`}</AppText>
    </View>
  );
}

export function AmountField({ editor, scannedFields, autoFocus, onScan }: AmountFieldProps): ReactNode {
  const {
    form: { control },
    setFields,
    updateFigures,
  } = editor;
  const [category, isFree] = useWatch({ control, name: ['category', 'isFree'] });
  const hint = useScanHint(control, scannedFields, 'amount');

  if (category === 'fuel' && isFree) {
    return (
      <Card>
        <View style={styles.freeAmount}>
          <AppText variant="label">Amount</AppText>
          <AppText variant="title" color="success">
            Free
          </AppText>
          <View style={styles.footer}>
            <TextButton label="Enter an amount" icon="pen" onPress={() => setFields({ isFree: false })} />
          </View>
        </View>
      </Card>
    );
  }
  return (
    <LargeNumberField
      control={control}
      name="amount"
      label="Amount"
      inputMode="decimal"
      autoFocus={autoFocus}
      hint={hint}
      unit={
        <CurrencyButton control={control} name="currency" textVariant="subheading" onEdit={updateFigures} />
      }
      footer={
        <View style={styles.footer}>
          <AmountFooter editor={editor} onScan={onScan} />
        </View>
      }
      onEdit={() => updateFigures('amount')}
    />
  );
}

const styles = StyleSheet.create({
  // The height is that of a button also when it shows text, so the fields below do not move during typing.
  footer: {
    minHeight: MIN_TOUCH_SIZE,
    alignSelf: 'stretch',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'center',
    columnGap: SPACING.large,
    marginHorizontal: -SPACING.small,
    marginBottom: -SPACING.medium,
  },
  freeAmount: { alignItems: 'center' },
  match: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: SPACING.small },
  matchText: { flexShrink: 1 },
});
