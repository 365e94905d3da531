import type { ReactNode } from 'react';
import { ListRow } from '../../components/ListRow';
import type { ExpenseEntry } from '../../db/expenses/expenseQueries';
import { findRecordWithCost } from '../../db/maintenance/serviceRecordRepository';
import { joinDetails } from '../../domain/common/text';
import { findDisplayQuantity, getFuelUnit, getQuantityField } from '../../domain/fuel/fuelUnit';
import { useSettings } from '../../hooks/useAppState';
import { useFeedback } from '../../hooks/useFeedback';
import { useFormatter } from '../../hooks/useFormatter';
import { useServices } from '../../hooks/useRuntime';
import { useAppNavigation } from '../../navigation/routes';
import { getFuelTerms } from '../fuel/fuelTerms';
import { useEconomyFormatter } from '../fuel/useEconomyFormatter';
import { getCategoryAppearance } from './categoryAppearance';

export function ExpenseRow({
  entry,
  showsVehicle,
}: {
  entry: ExpenseEntry;
  showsVehicle: boolean;
}): ReactNode {
  const { expense, vehicle, tankInterval } = entry;
  const navigation = useAppNavigation();
  const { database } = useServices();
  const { runAction } = useFeedback();
  const { formatAmount, formatDistance, formatMoney, formatNumber, formatDay } = useFormatter();
  const formatEconomy = useEconomyFormatter(vehicle);

  const fuelUnit = getFuelUnit(getQuantityField(vehicle, expense), useSettings().volumeUnit);
  const quantity = findDisplayQuantity(expense, fuelUnit);
  const { label, icon, color } = getCategoryAppearance(expense.category, fuelUnit.quantityField);
  const isIncompleteFill = expense.category === 'fuel' && quantity === null && expense.odometer === null;
  const odometerText = expense.odometer !== null && formatDistance(expense.odometer, vehicle.odometerUnit);

  /** The cost of a maintenance record is edited in that record's form. */
  async function openForm(): Promise<void> {
    const recordId = expense.maintenanceRecordId;
    const record = recordId && (await database.read((sql) => findRecordWithCost(sql, recordId)));
    if (record)
      navigation.navigate('ServiceRecordForm', { vehicleId: vehicle.id, serviceRecordId: record.id });
    else navigation.navigate('ExpenseForm', { vehicleId: vehicle.id, expenseId: expense.id });
  }

  return (
    <ListRow
      title={expense.note ?? label}
      caption={joinDetails([
        formatDay(expense.date),
        showsVehicle && vehicle.nickname,
        quantity !== null && `${formatNumber(quantity, 1)} ${fuelUnit.symbol}`,
        tankInterval ? formatEconomy(tankInterval).text : odometerText,
      ])}
      tag={
        isIncompleteFill
          ? { label: getFuelTerms(vehicle).incompleteFillPrompt, color: 'accentText' }
          : undefined
      }
      amount={
        showsVehicle || expense.currency !== vehicle.currency ? formatMoney(expense) : formatAmount(expense)
      }
      icon={icon}
      color={color}
      trailing={null}
      onPress={() => runAction(openForm)}
    />
  );
}
