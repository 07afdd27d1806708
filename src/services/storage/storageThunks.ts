import type { AppThunk } from '../store/createAppStore';
import { clearFailedWrite, markWriteFailed, unprotectKey, type RecordWrite } from './storageSlice';

/** Copies a value that failed to load to a key of its own, so that no later write destroys it. */
function backUpRecord(key: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { storage, clock }) => {
    const text = await storage.getItem(key);
    if (text !== null) await storage.setItem(`unreadable/${key}/${clock.getNowMs()}`, text);
    dispatch(unprotectKey(key));
  };
}

/** Resolves to whether `write` was stored. A failure is shown to the user and kept for a retry. */
export function writeRecord(write: RecordWrite): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { storage }) => {
    const hasFailedWrite = (): boolean => write.key in getState().storage.failedWritesByKey;
    // Replacing the failed write now prevents a retry from storing the older text after this one.
    if (hasFailedWrite()) dispatch(markWriteFailed(write));

    try {
      if (getState().storage.protectedKeys.includes(write.key)) await dispatch(backUpRecord(write.key));
      await (write.text === null ? storage.removeItem(write.key) : storage.setItem(write.key, write.text));
    } catch {
      dispatch(markWriteFailed(write));
      return false;
    }
    if (hasFailedWrite()) dispatch(clearFailedWrite(write.key));
    return true;
  };
}

export function retryFailedWrites(): AppThunk {
  return (dispatch, getState) => {
    Object.values(getState().storage.failedWritesByKey).forEach((write) => dispatch(writeRecord(write)));
  };
}
