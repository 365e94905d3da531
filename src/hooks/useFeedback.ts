import { useMemo } from 'react';
import { useToast, type ToastAction } from '../components/overlay/ToastProvider';
import { getFailureMessage } from './failureMessage';
import { useServices } from './useRuntime';

interface Feedback {
  /** Plays the success haptic and shows a toast. */
  showSuccess: (message: string, action?: ToastAction) => void;
  /** Runs a user's action outside a form. On failure it logs the error and shows `failureMessage`, or names a damaged database. */
  runAction: (action: () => Promise<unknown>, failureMessage?: string) => Promise<void>;
}

export function useFeedback(): Feedback {
  const { system } = useServices();
  const showToast = useToast();

  return useMemo<Feedback>(
    () => ({
      showSuccess: (message, action) => {
        system.playSuccessHaptic();
        showToast({ kind: 'success', message, action });
      },
      runAction: async (action, failureMessage = 'That didn’t work. Nothing was changed.') => {
        try {
          await action();
        } catch (error) {
          system.logError(error);
          showToast({ kind: 'error', message: getFailureMessage(error, failureMessage) });
        }
      },
    }),
    [showToast, system],
  );
}
