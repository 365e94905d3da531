import { createAmountSchema } from '../common/fieldSchemas';
import { getCurrencyFractionDigits, toHundredths } from '../common/money';
import {
  formatPriceInput,
  type ExpenseFields,
  type FieldContext,
  type FigureName,
} from '../expenses/expenseFields';
import { createPriceSchema, quantitySchema } from '../expenses/expenseForm';
import { getPriceFractionDigits } from './unitPrice';

/** In major units of the form's currency, and in its displayed fuel unit. A blank or invalid figure is undefined. */
type Figures = Partial<Record<FigureName, number>>;

interface ProductCheck {
  /** The quantity times the price, as the text of the amount field. */
  productText: string;
  isMatch: boolean;
}

const FIGURE_NAMES: FigureName[] = ['amount', 'quantity', 'unitPrice'];
const CALCULATED_QUANTITY_FRACTION_DIGITS = 2;

function parseFigures(fields: ExpenseFields, { region }: FieldContext): Figures {
  const amountHundredths = createAmountSchema(region, fields.currency).safeParse(fields.amount).data;
  return {
    amount: amountHundredths && amountHundredths / 100,
    quantity: quantitySchema.safeParse(fields.quantity).data,
    unitPrice: createPriceSchema(fields.currency).safeParse(fields.unitPrice).data,
  };
}

/** Returns the text of the figure `name` that follows from the other two, or an empty string. */
function calculateFigure(name: FigureName, fields: ExpenseFields, context: FieldContext): string {
  const { amount, quantity, unitPrice } = parseFigures(fields, context);
  const { currency } = fields;
  const { formatAmountInput, formatNumberInput } = context.formatter;
  switch (name) {
    case 'amount':
      return quantity && unitPrice
        ? formatAmountInput({ amountHundredths: toHundredths(quantity * unitPrice), currency })
        : '';
    case 'quantity':
      return amount && unitPrice
        ? formatNumberInput(amount / unitPrice, CALCULATED_QUANTITY_FRACTION_DIGITS)
        : '';
    case 'unitPrice':
      return amount && quantity ? formatPriceInput(amount / quantity, currency, context.region) : '';
  }
}

/** Returns the figure that was already calculated, or else the only blank one. A typed figure is never a target. */
function findTargetFigure(fields: ExpenseFields, editedName?: FigureName): FigureName | undefined {
  if (fields.calculatedFigure && fields.calculatedFigure !== editedName) return fields.calculatedFigure;
  const blankNames = FIGURE_NAMES.filter((name) => name !== editedName && fields[name].trim() === '');
  return blankNames.length === 1 ? blankNames[0] : undefined;
}

/** Returns the changes that make one of amount, quantity and price follow from the other two. */
export function recalculateFigures(
  fields: ExpenseFields,
  context: FieldContext,
  editedName?: FigureName,
): Partial<ExpenseFields> {
  const targetName = findTargetFigure(fields, editedName);
  if (!targetName) return { calculatedFigure: null };
  const text = calculateFigure(targetName, fields, context);
  return { [targetName]: text, calculatedFigure: text ? targetName : null };
}

/** Compares the amount with the quantity times the price. Returns null unless all three are valid. */
export function checkProduct(fields: ExpenseFields, context: FieldContext): ProductCheck | null {
  const { amount, quantity, unitPrice } = parseFigures(fields, context);
  if (!amount || !quantity || !unitPrice) return null;
  // Each of the three figures is rounded to its last digit.
  const tolerance =
    10 ** -getCurrencyFractionDigits(fields.currency) +
    unitPrice * 10 ** -CALCULATED_QUANTITY_FRACTION_DIGITS +
    (quantity * 10 ** -getPriceFractionDigits(fields.currency)) / 2;
  return {
    productText: calculateFigure('amount', fields, context),
    isMatch: Math.abs(quantity * unitPrice - amount) <= tolerance,
  };
}
