import { useDispatch, useSelector } from 'react-redux';
import { selectSettings, updateSettings } from '../redux';
import type { Settings } from '../types';

export function useSettings(): Settings {
  return useSelector(selectSettings);
}

export function useUpdateSettings(): (changes: Partial<Settings>) => void {
  const dispatch = useDispatch();
  return changes => dispatch(updateSettings(changes));
}
