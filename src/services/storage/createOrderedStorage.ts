import { applyTimeout } from '../async/applyTimeout';
import type { KeyValueStorage } from './KeyValueStorage';

export const STORAGE_TIMEOUT_MS = 5000;

export interface OrderedStorage extends Pick<KeyValueStorage, 'getItem' | 'getMany' | 'getAllKeys'> {
  /** No later operation starts between the storage calls that `write` makes. */
  enqueueWrite(write: (storage: KeyValueStorage) => Promise<void>): Promise<void>;
}

/** Starts each operation after the preceding write has settled, and rejects it after `STORAGE_TIMEOUT_MS`. */
export function createOrderedStorage(storage: KeyValueStorage): OrderedStorage {
  let lastWrite: Promise<unknown> = Promise.resolve();

  function enqueueOperation<Value>(operation: () => Promise<Value>): Promise<Value> {
    return applyTimeout(lastWrite.then(operation), STORAGE_TIMEOUT_MS);
  }

  return {
    getItem: (key) => enqueueOperation(() => storage.getItem(key)),
    getMany: (keys) => enqueueOperation(() => storage.getMany(keys)),
    getAllKeys: () => enqueueOperation(() => storage.getAllKeys()),
    enqueueWrite: (write) => {
      const completion = enqueueOperation(() => write(storage));
      lastWrite = Promise.allSettled([completion]);
      return completion;
    },
  };
}
