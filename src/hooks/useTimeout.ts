import { useEffect, useEffectEvent, useState } from 'react';

/**
 * Calls `onTimeout` once, `delayMs` after `isRunning` becomes true. A change of
 * `restartKey` starts the delay again.
 */
export function useTimeout(
  onTimeout: () => void,
  delayMs: number,
  isRunning: boolean,
  restartKey?: unknown,
): void {
  const handleTimeout = useEffectEvent(onTimeout);
  useEffect(() => {
    if (!isRunning) {
      return undefined;
    }
    const timer = setTimeout(() => handleTimeout(), delayMs);
    return () => clearTimeout(timer);
  }, [delayMs, isRunning, restartKey]);
}

/** True once `isRunning` has been true for `delayMs` without interruption. */
export function useHasElapsed(delayMs: number, isRunning = true): boolean {
  const [hasElapsed, setHasElapsed] = useState(false);
  useTimeout(() => setHasElapsed(true), delayMs, isRunning);
  if (hasElapsed && !isRunning) {
    setHasElapsed(false);
  }
  return hasElapsed;
}
