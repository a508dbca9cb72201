import {
  useEffect,
  useEffectEvent,
  useState,
  useSyncExternalStore,
} from 'react';
import { subscribeToAppState, useServices } from '../../../hooks';
import { ignoreFailure } from '../../../utils';

interface CameraPermission {
  state: 'granted' | 'request' | 'denied';
  request: () => void;
}

/** Prompts on mount, and reads the status again on return from settings. */
export function useCameraPermission(): CameraPermission {
  const { camera } = useServices();
  const [isAnswered, setIsAnswered] = useState(false);
  const status = useSyncExternalStore(subscribeToAppState, () =>
    camera.getPermissionStatus(),
  );

  async function request(): Promise<void> {
    await ignoreFailure(() => camera.requestPermission());
    setIsAnswered(true);
  }

  const requestIfPossible = useEffectEvent(() => {
    if (status === 'requestable') {
      request();
    }
  });
  useEffect(() => requestIfPossible(), []);

  if (status === 'granted') {
    return { state: 'granted', request };
  }
  // On Android the status is still `requestable` after one refusal.
  const isDenied = status === 'blocked' || isAnswered;
  return { state: isDenied ? 'denied' : 'request', request };
}
