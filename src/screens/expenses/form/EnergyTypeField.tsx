import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useDialogs } from '../../../components/overlay/DialogProvider';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { getFuelChanges } from '../../../domain/expenses/expenseFields';
import type { EnergyType } from '../../../domain/fuel/energyType';
import { listEnergyTypes } from '../../../domain/fuel/fuelType';
import { getEnergyUnit, haveSameUnit } from '../../../domain/fuel/fuelUnit';
import { useFuelLabels } from '../../fuel/useFuelLabels';
import type { ExpenseEditor } from './useExpenseForm';

/** Selects the fuel of a fill. It renders nothing when there is only one to choose from. */
export function EnergyTypeField({ editor }: { editor: ExpenseEditor }): ReactNode {
  const { form, context, vehicle, storedExpense, setFields } = editor;
  const { requestConfirmation } = useDialogs();
  const { formatEnergyType } = useFuelLabels();
  const currentType = useWatch({ control: form.control, name: 'energyType' });
  // An imported or older fill can have a fuel that the vehicle's fuel type does not include.
  const storedType = storedExpense?.vehicleId === vehicle.id ? storedExpense.energyType : null;
  const energyTypes = [...new Set([...listEnergyTypes(vehicle), storedType ?? currentType, currentType])];

  async function selectEnergyType(energyType: EnergyType): Promise<void> {
    const fields = form.getValues();
    if (fields.quantity && !haveSameUnit(currentType, energyType)) {
      const [currentUnit, newUnit] = [currentType, energyType].map(
        (type) => getEnergyUnit(type, context.volumeUnit).symbol,
      );
      const isConfirmed = await requestConfirmation({
        title: `Change to ${formatEnergyType(energyType)}?`,
        message: `${fields.quantity} ${currentUnit} can’t be converted to ${newUnit}, so it will be cleared.`,
        confirmLabel: 'Change and clear',
      });
      if (!isConfirmed) return;
    }
    setFields(getFuelChanges(fields, energyType));
  }

  if (energyTypes.length < 2) return null;
  return (
    <SegmentedControl
      label="Fuel type"
      options={energyTypes.map((value) => ({ value, label: formatEnergyType(value) }))}
      value={currentType}
      onChange={selectEnergyType}
    />
  );
}
