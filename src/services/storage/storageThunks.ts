import type { AppThunk } from '../store/createAppStore';
import type { KeyValueStorage } from './KeyValueStorage';
import { clearFailedWrite, markWriteFailed, unprotectKey, type RecordWrite } from './storageSlice';

/** Copies a value that failed to load to a key of its own, so that no later write destroys it. */
async function backUpValue(storage: KeyValueStorage, key: string, nowMs: number): Promise<void> {
  const text = await storage.getItem(key);
  if (text !== null) await storage.setItem(`unreadable/${key}/${nowMs}`, text);
}

/** Resolves to whether `write` was stored. A failure is shown to the user and kept for a retry. */
export function writeRecord(write: RecordWrite): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { storage: orderedStorage, clock }) => {
    const hasFailedWrite = (): boolean => write.key in getState().storage.failedWritesByKey;
    // Replacing the failed write now prevents a retry from storing the older text after this one.
    if (hasFailedWrite()) dispatch(markWriteFailed(write));

    try {
      await orderedStorage.enqueueWrite(async (storage) => {
        if (getState().storage.protectedKeys.includes(write.key)) {
          await backUpValue(storage, write.key, clock.getNowMs());
          dispatch(unprotectKey(write.key));
        }
        await (write.text === null ? storage.removeItem(write.key) : storage.setItem(write.key, write.text));
      });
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
