import type { ReactNode } from 'react';
import { Select } from '../../../components/form/SelectField';
import { useDialogs } from '../../../components/overlay/DialogProvider';
import { getFuelChanges, type ExpenseFields } from '../../../domain/expenses/expenseFields';
import type { EnergyType } from '../../../domain/fuel/energyType';
import { getMainEnergyType, listEnergyTypes } from '../../../domain/fuel/fuelType';
import { getEnergyUnit, haveSameUnit } from '../../../domain/fuel/fuelUnit';
import { isUnarchived, type Vehicle } from '../../../domain/vehicles/vehicle';
import { useAppState } from '../../../hooks/useAppState';
import { useFuelLabels } from '../../fuel/useFuelLabels';
import { createVehicleOption } from '../../vehicles/VehicleThumbnail';
import type { ExpenseEditor } from './useExpenseForm';

export function VehicleField({ editor }: { editor: ExpenseEditor }): ReactNode {
  const { form, context, vehicle, storedExpense, setFields, updateFigures } = editor;
  const { requestChoice } = useDialogs();
  const { formatEnergyType, formatFuelType } = useFuelLabels();
  const vehicles = useAppState((state) => state.vehicles).filter(
    (candidate) => isUnarchived(candidate) || candidate.id === storedExpense?.vehicleId,
  );

  /** Asks before a quantity becomes one of another fuel. Resolves to null when the owner cancels. */
  async function chooseEnergyType(
    target: Vehicle,
    { category, energyType, quantity }: ExpenseFields,
  ): Promise<EnergyType | null> {
    if (listEnergyTypes(target).includes(energyType)) return energyType;
    const targetType = getMainEnergyType(target);
    if (category !== 'fuel' || !quantity) return targetType;

    const quantityText = `${quantity} ${getEnergyUnit(energyType, context.volumeUnit).symbol}`;
    const warning = haveSameUnit(energyType, targetType) ? '' : ` Changing it clears the ${quantityText}.`;
    return requestChoice({
      title: `Is this still ${quantityText} of ${formatEnergyType(energyType)}?`,
      message: `The fuel type of ${target.nickname} is ${formatFuelType(target.fuelType)}.${warning}`,
      choices: [
        { label: `Change to ${formatEnergyType(targetType)}`, value: targetType },
        { label: `Keep ${formatEnergyType(energyType)}`, value: energyType, variant: 'secondary' },
      ],
    });
  }

  async function selectVehicle(vehicleId: string): Promise<void> {
    const target = vehicles.find(({ id }) => id === vehicleId);
    if (!target || vehicleId === vehicle.id) return;
    const fields = form.getValues();
    const energyType = await chooseEnergyType(target, fields);
    if (!energyType) return;
    const usesDefaultCurrency = !storedExpense && fields.currency === vehicle.currency;
    setFields({
      ...getFuelChanges(fields, energyType),
      vehicleId,
      currency: usesDefaultCurrency ? target.currency : fields.currency,
    });
    updateFigures();
  }

  if (vehicles.length < 2) return null;
  return (
    <Select
      label="Vehicle"
      options={vehicles.map(createVehicleOption)}
      value={vehicle.id}
      onChange={selectVehicle}
    />
  );
}
