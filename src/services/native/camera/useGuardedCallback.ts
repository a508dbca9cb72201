import { useCallback, useLayoutEffect, useRef } from 'react';

/**
 * Returns a function with a stable identity that calls the latest `callback`,
 * but only while the component is mounted and `isEnabled`. Native events are
 * queued, so they can arrive after the camera has stopped or been replaced.
 */
export function useGuardedCallback<Value>(
  callback: (value: Value) => void,
  isEnabled = true,
): (value: Value) => void {
  const callbackRef = useRef<typeof callback | null>(null);

  useLayoutEffect(() => {
    callbackRef.current = isEnabled ? callback : null;
    return () => {
      callbackRef.current = null;
    };
  }, [callback, isEnabled]);

  return useCallback((value: Value) => callbackRef.current?.(value), []);
}
