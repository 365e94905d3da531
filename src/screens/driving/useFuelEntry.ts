import { useCallback, useState } from 'react';
import { getLastEnergyType } from '../../db/fuel/fillQueries';
import { createAmountSchema } from '../../domain/common/fieldSchemas';
import { getCurrencyFractionDigits, type Money } from '../../domain/common/money';
import { applyKey, type KeypadKey } from '../../domain/driving/amountKeypad';
import type { EnergyType } from '../../domain/fuel/energyType';
import { getMainEnergyType } from '../../domain/fuel/fuelType';
import type { Vehicle } from '../../domain/vehicles/vehicle';
import { useToday } from '../../hooks/useAppState';
import { useQuery } from '../../hooks/useQuery';
import { useServices } from '../../hooks/useRuntime';
import { deleteExpense, saveExpense } from '../../services/expenses/expenseService';
import { useDrivingAction } from './useDrivingAction';

interface FuelEntry {
  energyType: EnergyType;
  selectEnergyType: (energyType: EnergyType) => void;
  amountText: string;
  error: string | null;
  savedAmount: Money | null;
  /** True from an undo until the next key press. */
  isUndone: boolean;
  pressKey: (key: KeypadKey) => void;
  saveEntry: () => Promise<void>;
  /** Deletes the saved expense, and keeps the amount so that it can be corrected. */
  undoEntry: () => Promise<void>;
}

export function useFuelEntry(vehicle: Vehicle): FuelEntry {
  const { id: vehicleId, currency } = vehicle;
  const services = useServices();
  const today = useToday();
  const { error, setError, runAction } = useDrivingAction();
  // One id for the whole entry, so that a double tap on Save stores one expense.
  const [expenseId] = useState(services.generateId);
  const [amountText, setAmountText] = useState('');
  const [savedAmount, setSavedAmount] = useState<Money | null>(null);
  const [isUndone, setIsUndone] = useState(false);
  const [selectedType, selectEnergyType] = useState<EnergyType>();
  const lastTypeQuery = useQuery(useCallback((sql) => getLastEnergyType(sql, vehicle), [vehicle]));
  const energyType =
    selectedType ?? (lastTypeQuery.status === 'loaded' ? lastTypeQuery.data : getMainEnergyType(vehicle));

  function pressKey(key: KeypadKey): void {
    setIsUndone(false);
    setError(null);
    setAmountText((text) => applyKey(text, key, getCurrencyFractionDigits(currency)));
  }

  async function saveEntry(): Promise<void> {
    const amount = createAmountSchema(services.region, currency).safeParse(amountText);
    if (!amount.success) return setError(amount.error.issues[0]?.message ?? null);
    await saveExpense(services, {
      id: expenseId,
      vehicleId,
      date: today,
      category: 'fuel',
      amountHundredths: amount.data,
      currency,
      energyType,
    });
    services.system.playSuccessHaptic();
    setSavedAmount({ amountHundredths: amount.data, currency });
  }

  async function undoEntry(): Promise<void> {
    await deleteExpense(services, expenseId);
    setSavedAmount(null);
    setIsUndone(true);
  }

  return {
    energyType,
    selectEnergyType,
    amountText,
    error,
    savedAmount,
    isUndone,
    pressKey,
    saveEntry: () => runAction(saveEntry),
    undoEntry: () => runAction(undoEntry, 'Couldn’t undo. It is still logged.'),
  };
}
