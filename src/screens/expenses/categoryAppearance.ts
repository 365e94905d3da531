import type { IconName } from '../../components/Icon';
import type { IconAppearance } from '../../components/IconBadge';
import { EXPENSE_CATEGORY_LABELS, type ExpenseCategory } from '../../domain/expenses/expense';
import type { QuantityField } from '../../domain/fuel/fuelUnit';

const CATEGORY_ICONS: Record<ExpenseCategory, IconName> = {
  fuel: 'gas-pump',
  service: 'wrench',
  insurance: 'shield-alt',
  parking: 'parking',
  toll: 'road',
  tax: 'landmark',
  other: 'receipt',
};

/** Fuel that is measured in kWh is presented as Charging. */
export function getCategoryAppearance(
  category: ExpenseCategory,
  quantityField: QuantityField | null,
): IconAppearance & { label: string } {
  if (category === 'fuel' && quantityField === 'kilowattHours')
    return { label: 'Charging', icon: 'charging-station', color: category };
  return { label: EXPENSE_CATEGORY_LABELS[category], icon: CATEGORY_ICONS[category], color: category };
}
