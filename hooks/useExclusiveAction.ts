import { useRef, useState } from 'react';

interface ExclusiveAction {
  isRunning: boolean;
  /** Ignores the call while an earlier action is still running. */
  runExclusively: (action: () => Promise<unknown>) => Promise<void>;
}

export function useExclusiveAction(): ExclusiveAction {
  // State alone is not enough: a second tap can arrive before the next render.
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);

  async function runExclusively(action: () => Promise<unknown>): Promise<void> {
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
