import type { IconName } from '../../components/Icon';
import type { IconAppearance } from '../../components/IconBadge';
import { EXPENSE_CATEGORY_LABELS, type ExpenseCategory } from '../../domain/expenses/expense';
import type { StoredUnit } from '../../domain/fuel/energyType';

const CATEGORY_ICONS: Record<ExpenseCategory, IconName> = {
  fuel: 'gas-pump',
  service: 'wrench',
  insurance: 'shield-alt',
  parking: 'parking',
  toll: 'road',
  tax: 'landmark',
  loan: 'file-invoice-dollar',
  wash: 'soap',
  other: 'receipt',
};

/** Fuel that is measured in kWh is presented as Charging. */
export function getCategoryAppearance(
  category: ExpenseCategory,
  storedUnit: StoredUnit | null,
): IconAppearance & { label: string } {
  if (category === 'fuel' && storedUnit === 'kilowattHours')
    return { label: 'Charging', icon: 'charging-station', color: category };
  return { label: EXPENSE_CATEGORY_LABELS[category], icon: CATEGORY_ICONS[category], color: category };
}
