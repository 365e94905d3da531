import type { ReactNode } from 'react';
import { ListRow, type CaptionIcon } from '../../components/ListRow';
import type { ExpenseEntry } from '../../db/expenses/expenseQueries';
import { formatCount, joinDetails } from '../../domain/common/text';
import { findCost, isIncompleteFill, type Expense } from '../../domain/expenses/expense';
import { findDisplayQuantity, getFuelUnit, getStoredUnit } from '../../domain/fuel/fuelUnit';
import { useSettings } from '../../hooks/useAppState';
import { useFormatter } from '../../hooks/useFormatter';
import { useAppNavigation } from '../../navigation/routes';
import { getFuelTerms } from '../fuel/fuelTerms';
import { useEconomyFormatter } from '../fuel/useEconomyFormatter';
import { useFuelLabels } from '../fuel/useFuelLabels';
import { getCategoryAppearance } from './categoryAppearance';

function listCaptionIcons(expense: Expense, attachmentCount: number): CaptionIcon[] {
  const icons: CaptionIcon[] = [];
  if (expense.recurringExpenseId) icons.push({ icon: 'redo', label: 'Recurring' });
  if (attachmentCount > 0)
    icons.push({ icon: 'paperclip', label: formatCount(attachmentCount, 'attachment') });
  return icons;
}

export function ExpenseRow({
  entry,
  showsVehicle,
}: {
  entry: ExpenseEntry;
  showsVehicle: boolean;
}): ReactNode {
  const { expense, description, odometer, workshop, attachmentCount, vehicle, tankInterval } = entry;
  const navigation = useAppNavigation();
  const { formatAmount, formatDistance, formatMoney, formatNumber, formatDay } = useFormatter();
  const formatEconomy = useEconomyFormatter(vehicle);

  const fuelUnit = getFuelUnit(getStoredUnit(vehicle, expense), useSettings().volumeUnit);
  const quantity = findDisplayQuantity(expense, fuelUnit);
  const { label, icon, color } = getCategoryAppearance(expense.category, fuelUnit.storedUnit);
  const fuelName = useFuelLabels().findFuelName(vehicle, expense);
  const odometerText = odometer !== null && formatDistance(odometer, vehicle.odometerUnit);

  const cost = findCost(expense);
  const noCostLabel = expense.amountHundredths === 0 ? 'Free' : 'No price';
  const formatCost = showsVehicle || expense.currency !== vehicle.currency ? formatMoney : formatAmount;

  /** The cost of a service record is edited in that record's form. */
  function openForm(): void {
    const { id: expenseId, vehicleId, serviceRecordId } = expense;
    if (serviceRecordId) navigation.navigate('ServiceRecordForm', { vehicleId, serviceRecordId });
    else navigation.navigate('ExpenseForm', { vehicleId, expenseId });
  }

  return (
    <ListRow
      title={description ?? fuelName ?? label}
      caption={joinDetails([
        formatDay(expense.date),
        showsVehicle && vehicle.nickname,
        description && fuelName,
        quantity !== null && `${formatNumber(quantity, 1)} ${fuelUnit.symbol}`,
        tankInterval ? formatEconomy(tankInterval).text : odometerText,
        workshop,
      ])}
      captionIcons={listCaptionIcons(expense, attachmentCount)}
      tag={
        isIncompleteFill(expense)
          ? { label: getFuelTerms(expense.energyType).incompleteFillPrompt, color: 'accentText' }
          : undefined
      }
      amount={cost ? formatCost(cost) : undefined}
      value={cost ? undefined : noCostLabel}
      icon={icon}
      color={color}
      trailing={null}
      onPress={openForm}
    />
  );
}
