import { useCallback, useRef } from 'react';

/** Returns a function that runs `task` unless an earlier one is still pending, so a double tap acts once. */
export function useExclusiveRunner(): (task: () => unknown) => Promise<void> {
  const isRunningRef = useRef(false);
  return useCallback(async (task) => {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    try {
      await task();
    } finally {
      isRunningRef.current = false;
    }
  }, []);
}
