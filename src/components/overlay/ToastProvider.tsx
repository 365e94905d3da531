import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';

export interface ToastAction {
  label: string;
  onPress: () => void;
}

export interface ToastContent {
  kind: 'success' | 'error';
  message: string;
  action?: ToastAction;
}

const SHORT_DURATION_MS = 2500;
const LONG_DURATION_MS = 7000;

const SetToastContext = createContext<((toast: ToastContent | null) => void) | null>(null);
export const CurrentToastContext = createContext<ToastContent | null>(null);

/** Returns a function that replaces the current toast. Null dismisses it. */
export function useToast(): (toast: ToastContent | null) => void {
  const setToast = use(SetToastContext);
  if (!setToast) throw new Error('useToast requires a ToastProvider');
  return setToast;
}

/** Holds and announces the most recent toast. `ScreenToast` and `OverlayToast` render it. */
export function ToastProvider({ children }: { children: ReactNode }): ReactNode {
  const [toast, setToast] = useState<ToastContent | null>(null);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const durationMs = toast.action || toast.kind === 'error' ? LONG_DURATION_MS : SHORT_DURATION_MS;
    const timer = setTimeout(() => setToast(null), durationMs);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <SetToastContext value={setToast}>
      <CurrentToastContext value={toast}>{children}</CurrentToastContext>
    </SetToastContext>
  );
}
