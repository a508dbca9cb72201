import { useEffect, useState } from 'react';
import { ignoreFailure } from '../utils';
import { useServices } from './useServices';

export function useIsScreenReaderEnabled(): boolean {
  const { screenReader } = useServices();
  const [isEnabled, setIsEnabled] = useState(false);
  useEffect(() => {
    ignoreFailure(async () => setIsEnabled(await screenReader.isEnabled()));
    return screenReader.subscribe(setIsEnabled);
  }, [screenReader]);
  return isEnabled;
}
