import { useState } from 'react';
import { createAmountSchema } from '../../domain/common/fieldSchemas';
import { getCurrencyFractionDigits, type Money } from '../../domain/common/money';
import { applyKey, type KeypadKey } from '../../domain/driving/amountKeypad';
import type { Vehicle } from '../../domain/vehicles/vehicle';
import { useToday } from '../../hooks/useAppState';
import { useServices } from '../../hooks/useRuntime';
import { deleteExpense, saveExpense } from '../../services/expenses/expenseService';
import { useDrivingAction } from './useDrivingAction';

interface FuelEntry {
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

export function useFuelEntry({ id: vehicleId, currency }: Vehicle): FuelEntry {
  const services = useServices();
  const today = useToday();
  const { error, setError, runAction } = useDrivingAction();
  // One id for the whole entry, so that a double tap on Save stores one expense.
  const [expenseId] = useState(services.generateId);
  const [amountText, setAmountText] = useState('');
  const [savedAmount, setSavedAmount] = useState<Money | null>(null);
  const [isUndone, setIsUndone] = useState(false);

  function pressKey(key: KeypadKey): void {
    setIsUndone(false);
    setError(null);
    setAmountText((text) => applyKey(text, key, getCurrencyFractionDigits(currency)));
  }

  async function saveEntry(): Promise<void> {
    const amount = createAmountSchema(services.region).safeParse(amountText);
    if (!amount.success) return setError(amount.error.issues[0]?.message ?? null);
    await saveExpense(services, {
      id: expenseId,
      vehicleId,
      date: today,
      category: 'fuel',
      amountHundredths: amount.data,
      currency,
      isFullTank: true,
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
    amountText,
    error,
    savedAmount,
    isUndone,
    pressKey,
    saveEntry: () => runAction(saveEntry),
    undoEntry: () => runAction(undoEntry, 'Couldn’t undo. It is still logged.'),
  };
}
