import { toHundredths } from '../common/money';
import type { Region } from '../common/region';
import { ENERGY_DEFINITIONS, ENERGY_TYPES, type EnergyType } from '../fuel/energyType';
import { recalculateFigures } from '../fuel/fillFigures';
import { getEnergyUnit, getFuelUnit, KILOGRAM, KILOWATT_HOUR, type FuelUnit } from '../fuel/fuelUnit';
import type { ParsedReceipt } from '../receipts/parseReceipt';
import type { ReceiptUnit } from '../receipts/receiptNumbers';
import { getDefaultSettings } from '../settings/settings';
import {
  formatPriceInput,
  getFuelChanges,
  QUANTITY_FRACTION_DIGITS,
  type ExpenseFields,
  type FieldContext,
  type FigureName,
} from './expenseFields';

export type ReceiptFields = Partial<
  Pick<ExpenseFields, FigureName | 'date' | 'category' | 'currency' | 'energyType'>
>;

interface FormState {
  fields: ExpenseFields;
  /** The values that the owner did not choose: those of an earlier scan, and the defaults of a new expense. */
  replaceableFields: ReceiptFields;
}

/** A volume without a printed unit is in the unit of the phone's region, or in liters when the currency is foreign. */
function getReceiptUnit(
  { quantityUnit, currency }: ParsedReceipt,
  energyType: EnergyType,
  region: Region,
): FuelUnit {
  const units: Record<ReceiptUnit, FuelUnit> = {
    liter: getFuelUnit('liters', 'liter'),
    gallon: getFuelUnit('liters', 'usGallon'),
    kilowattHour: KILOWATT_HOUR,
    kilogram: KILOGRAM,
  };
  if (quantityUnit) return units[quantityUnit];
  const isForeign = currency !== null && currency !== region.currency;
  return getEnergyUnit(energyType, isForeign ? 'liter' : getDefaultSettings(region).volumeUnit);
}

/** Returns the fuel that `receipt` names, or else the first fuel that is sold in its unit. */
function getReceiptFuel(receipt: ParsedReceipt, currentType: EnergyType, region: Region): EnergyType {
  // The fills of a vehicle with an unnamed fuel must remain one series.
  if (receipt.fuel && currentType !== 'other') return receipt.fuel;
  const { storedUnit } = getReceiptUnit(receipt, currentType, region);
  return (
    [currentType, ...ENERGY_TYPES].find((type) => ENERGY_DEFINITIONS[type].storedUnit === storedUnit) ??
    currentType
  );
}

/** Returns the quantity and the price in the owner's unit, or nothing when the receipt's unit does not apply to the fuel. */
function getQuantityFields(
  receipt: ParsedReceipt,
  { energyType, currency }: ExpenseFields,
  { region, volumeUnit, formatter }: FieldContext,
): ReceiptFields {
  const receiptUnit = getReceiptUnit(receipt, receipt.fuel ?? energyType, region);
  const formUnit = getEnergyUnit(energyType, volumeUnit);
  if (receiptUnit.storedUnit !== formUnit.storedUnit) return {};
  const unitRatio = receiptUnit.storedQuantityPerUnit / formUnit.storedQuantityPerUnit;
  const { quantity, unitPrice } = receipt;
  const isFormCurrency = (receipt.currency ?? currency) === currency;
  return {
    quantity: quantity
      ? formatter.formatNumberInput(quantity * unitRatio, QUANTITY_FRACTION_DIGITS)
      : undefined,
    unitPrice:
      unitPrice && isFormCurrency ? formatPriceInput(unitPrice / unitRatio, currency, region) : undefined,
  };
}

/** Fills the blank, calculated and replaceable `fields` from `receipt`, and also returns the values that it filled in. */
export function applyReceipt(
  receipt: ParsedReceipt,
  { fields: previousFields, replaceableFields }: FormState,
  context: FieldContext,
): { fields: ExpenseFields; scannedFields: ReceiptFields } {
  const fields = { ...previousFields };
  const scannedFields: ReceiptFields = {};

  function isReplaceable(name: keyof ReceiptFields): boolean {
    return (
      ['', replaceableFields[name]].includes(previousFields[name]) || name === previousFields.calculatedFigure
    );
  }

  function fillField<Name extends keyof ReceiptFields>(name: Name, value?: ExpenseFields[Name] | null): void {
    if (!value || !isReplaceable(name)) return;
    fields[name] = value;
    scannedFields[name] = value;
    if (fields.calculatedFigure === name) fields.calculatedFigure = null;
  }

  function fillFuelFields(): void {
    if (isReplaceable('energyType') && isReplaceable('quantity') && isReplaceable('unitPrice')) {
      const energyType = getReceiptFuel(receipt, fields.energyType, context.region);
      Object.assign(fields, getFuelChanges(fields, energyType));
      scannedFields.energyType = energyType;
    }
    const { quantity, unitPrice } = getQuantityFields(receipt, fields, context);
    fillField('quantity', quantity);
    fillField('unitPrice', unitPrice);
  }

  fillField('date', receipt.date);
  // A typed quantity shows that the owner chose Fuel, although it is the default.
  if (isReplaceable('quantity')) fillField('category', receipt.category);
  if (receipt.total && isReplaceable('amount')) {
    fillField('currency', receipt.currency);
    const total = {
      amountHundredths: toHundredths(receipt.total),
      currency: receipt.currency ?? fields.currency,
    };
    if (total.currency === fields.currency) fillField('amount', context.formatter.formatAmountInput(total));
  }
  if (fields.category === 'fuel') fillFuelFields();
  return { fields: { ...fields, ...recalculateFigures(fields, context) }, scannedFields };
}
