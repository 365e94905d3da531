import type { ReactNode } from 'react';
import { ListRow } from '../../components/ListRow';
import type { ExpenseEntry } from '../../db/expenses/expenseQueries';
import { joinDetails } from '../../domain/common/text';
import { findCost, isIncompleteFill } from '../../domain/expenses/expense';
import { findDisplayQuantity, getFuelUnit, getStoredUnit } from '../../domain/fuel/fuelUnit';
import { useSettings } from '../../hooks/useAppState';
import { useFormatter } from '../../hooks/useFormatter';
import { useAppNavigation } from '../../navigation/routes';
import { getFuelTerms } from '../fuel/fuelTerms';
import { useEconomyFormatter } from '../fuel/useEconomyFormatter';
import { useFuelLabels } from '../fuel/useFuelLabels';
import { getCategoryAppearance } from './categoryAppearance';

export function ExpenseRow({
  entry,
  showsVehicle,
}: {
  entry: ExpenseEntry;
  showsVehicle: boolean;
}): ReactNode {
  const { expense, description, vehicle, tankInterval } = entry;
  const navigation = useAppNavigation();
  const { formatAmount, formatDistance, formatMoney, formatNumber, formatDay } = useFormatter();
  const formatEconomy = useEconomyFormatter(vehicle);

  const fuelUnit = getFuelUnit(getStoredUnit(vehicle, expense), useSettings().volumeUnit);
  const quantity = findDisplayQuantity(expense, fuelUnit);
  const { label, icon, color } = getCategoryAppearance(expense.category, fuelUnit.storedUnit);
  const fuelName = useFuelLabels().findFuelName(vehicle, expense);
  const odometerText = expense.odometer !== null && formatDistance(expense.odometer, vehicle.odometerUnit);

  const cost = findCost(expense);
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
      ])}
      tag={
        isIncompleteFill(expense)
          ? { label: getFuelTerms(expense.energyType).incompleteFillPrompt, color: 'accentText' }
          : undefined
      }
      amount={cost ? formatCost(cost) : undefined}
      value={expense.amountHundredths === 0 ? 'Free' : undefined}
      icon={icon}
      color={color}
      trailing={null}
      onPress={openForm}
    />
  );
}
