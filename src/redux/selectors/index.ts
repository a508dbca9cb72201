import type { CheckRecord, Settings } from '../../types';
import type { OpenCheck } from '../reducers';
import type { StoreState } from '../store';

export function selectSettings(state: StoreState): Settings {
  return state.settings;
}

export function selectOpenCheck(state: StoreState): OpenCheck | null {
  return state.check.openCheck;
}

export function selectUnsavedRecords(state: StoreState): CheckRecord[] {
  return state.check.unsavedRecords;
}

export function selectIsTorchOn(state: StoreState): boolean {
  return state.check.isTorchOn;
}
