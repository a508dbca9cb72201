import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Evaluation } from '../../services/age';
import type { CheckRecord, ParsedDocument } from '../../types';

export interface OpenCheck {
  document: ParsedDocument;
  evaluation: Evaluation;
  /** Stamped when the result appeared, and saved when it closes. */
  record: CheckRecord;
}

interface CheckState {
  openCheck: OpenCheck | null;
  /** Records whose save failed while the app went to the background. */
  unsavedRecords: CheckRecord[];
  isTorchOn: boolean;
}

const initialState: CheckState = {
  openCheck: null,
  unsavedRecords: [],
  isTorchOn: false,
};

/** Memory only: this state holds document dates and is never persisted. */
export const checkSlice = createSlice({
  name: 'check',
  initialState,
  reducers: {
    startCheck(state, action: PayloadAction<OpenCheck>) {
      state.openCheck = action.payload;
    },
    clearCheck(state) {
      state.openCheck = null;
    },
    addUnsavedRecord(state, action: PayloadAction<CheckRecord>) {
      state.unsavedRecords.push(action.payload);
    },
    setUnsavedRecords(state, action: PayloadAction<CheckRecord[]>) {
      state.unsavedRecords = action.payload;
    },
    toggleTorch(state) {
      state.isTorchOn = !state.isTorchOn;
    },
  },
});

export const {
  startCheck,
  clearCheck,
  addUnsavedRecord,
  setUnsavedRecords,
  toggleTorch,
} = checkSlice.actions;
