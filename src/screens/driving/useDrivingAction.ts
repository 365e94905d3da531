import { useState } from 'react';
import { useServices } from '../../hooks/useRuntime';

interface DrivingActionState {
  error: string | null;
  setError: (error: string | null) => void;
  /** On failure it logs the error, and sets `error` to `failureMessage`. */
  runAction: (action: () => Promise<void>, failureMessage?: string) => Promise<void>;
}

/** Reports a failed action as state, since the toast of `useFeedback` is too small for Driving Mode. */
export function useDrivingAction(): DrivingActionState {
  const { system } = useServices();
  const [error, setError] = useState<string | null>(null);

  async function runAction(
    action: () => Promise<void>,
    failureMessage = 'Couldn’t save. Try again.',
  ): Promise<void> {
    setError(null);
    try {
      await action();
    } catch (cause) {
      system.logError(cause);
      setError(failureMessage);
    }
  }

  return { error, setError, runAction };
}
