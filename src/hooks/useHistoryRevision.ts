import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useServices } from './useServices';

/**
 * Renders the screen again when the history changes. A hidden screen catches
 * up when it gains focus, so it adds nothing to the cost of a save.
 */
export function useHistoryRevision(): number {
  const { history } = useServices();
  const [revision, setRevision] = useState(() => history.getRevision());
  useFocusEffect(
    useCallback(() => {
      const updateRevision = (): void => setRevision(history.getRevision());
      updateRevision();
      return history.subscribe(updateRevision);
    }, [history]),
  );
  return revision;
}
