import { useEffect } from 'react';
import { ignoreFailure } from '../utils';
import { useServices } from './useServices';

/** Has the screen reader speak `message` when it appears or changes. */
export function useAnnouncement(message: string | null): void {
  const { screenReader } = useServices();
  useEffect(() => {
    if (message) {
      ignoreFailure(() => screenReader.announce(message));
    }
  }, [message, screenReader]);
}
