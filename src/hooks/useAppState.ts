import { useEffect, useEffectEvent, useSyncExternalStore } from 'react';
import { AppState, type AppStateStatus } from 'react-native';

export function subscribeToAppState(
  listener: (status: AppStateStatus) => void,
): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

// The status can be `unknown` at launch, which counts as active.
function getIsAppActive(): boolean {
  return (
    AppState.currentState !== 'background' &&
    AppState.currentState !== 'inactive'
  );
}

export function useIsAppActive(): boolean {
  return useSyncExternalStore(subscribeToAppState, getIsAppActive);
}

/** Calls `listener` each time the app's status changes to `status`. */
export function useAppStateListener(
  status: AppStateStatus,
  listener: () => void,
): void {
  const handleChange = useEffectEvent((nextStatus: AppStateStatus) => {
    if (nextStatus === status) {
      listener();
    }
  });
  useEffect(
    () => subscribeToAppState(nextStatus => handleChange(nextStatus)),
    [],
  );
}
