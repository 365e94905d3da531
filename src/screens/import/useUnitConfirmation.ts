import { useDialogs } from '../../components/overlay/DialogProvider';
import { formatList } from '../../domain/common/text';
import type { QuantityUnit } from '../../domain/common/unitNames';
import { DISTANCE_UNIT_LABELS, VOLUME_UNIT_LABELS } from '../../domain/common/units';
import type { ImportUnits } from '../../importer/plan/importUnits';

const QUANTITY_UNIT_NAMES: Record<QuantityUnit, string> = {
  ...VOLUME_UNIT_LABELS,
  liter: 'liters',
  kilowattHour: 'kWh',
  kilogram: 'kilograms',
};

/** Returns a function that asks about the units that neither the file nor the owner has stated. */
export function useUnitConfirmation(): (units: ImportUnits) => Promise<boolean> {
  const { requestConfirmation } = useDialogs();
  return async ({ distanceUnit, quantityUnit, currency }) => {
    const unitNames = [
      { setting: distanceUnit, name: DISTANCE_UNIT_LABELS[distanceUnit.unit].toLowerCase() },
      { setting: quantityUnit, name: QUANTITY_UNIT_NAMES[quantityUnit.unit] },
      { setting: currency, name: currency.unit },
    ]
      .filter(({ setting }) => setting.needsConfirmation)
      .map(({ name }) => name);
    if (unitNames.length === 0) return true;
    return requestConfirmation({
      title: `Is this file in ${formatList(unitNames)}?`,
      message: 'The file doesn’t say, and your totals and fuel economy depend on it.',
      confirmLabel: 'Yes, import',
      cancelLabel: 'Change it',
    });
  };
}
