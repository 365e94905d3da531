import { useRef, useState } from 'react';

interface ExclusiveAction {
  isRunning: boolean;
  /** Runs `action` unless an earlier one is still running, as after a double tap. */
  runExclusively: (action: () => Promise<void>) => Promise<void>;
}

export function useExclusiveAction(): ExclusiveAction {
  // The second tap can arrive before the state has been rendered.
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);

  async function runExclusively(action: () => Promise<void>): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await action();
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return { isRunning, runExclusively };
}
