import { useEffect } from 'react';
import { useDispatch, useStore } from 'react-redux';
import { useAppStateListener, useServices } from '../../hooks';
import {
  selectUnsavedRecords,
  setUnsavedRecords,
  type StoreState,
} from '../../redux';
import { tryAction, ignoreFailure } from '../../utils';
import { showToast } from '../messages/ToastHost';

/** The work done at launch and on each return to the foreground. */
export function LifecycleTasks(): null {
  const { exportFiles, history, system } = useServices();
  const store = useStore<StoreState>();
  const dispatch = useDispatch();

  useEffect(() => {
    ignoreFailure(() => system.hideSplashScreen());
    ignoreFailure(() => exportFiles.deleteAll());
  }, [exportFiles, system]);

  useAppStateListener('active', () => {
    const failedRecords = selectUnsavedRecords(store.getState()).filter(
      record => !tryAction(() => history.saveRecord(record)),
    );
    dispatch(setUnsavedRecords(failedRecords));
    if (failedRecords.length > 0) {
      showToast('error', 'toasts.checkNotSaved');
    }
  });

  return null;
}
