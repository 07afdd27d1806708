import { applyTimeout } from '../async/applyTimeout';
import type { KeyValueStorage } from './KeyValueStorage';

export const STORAGE_TIMEOUT_MS = 5000;

/** Starts each operation after the preceding write has settled, and rejects it after `STORAGE_TIMEOUT_MS`. */
export function createOrderedStorage(storage: KeyValueStorage): KeyValueStorage {
  let lastWrite: Promise<unknown> = Promise.resolve();

  function enqueueOperation<Value>(operation: () => Promise<Value>): Promise<Value> {
    return applyTimeout(lastWrite.then(operation), STORAGE_TIMEOUT_MS);
  }

  function enqueueWrite(operation: () => Promise<void>): Promise<void> {
    const write = enqueueOperation(operation);
    lastWrite = Promise.allSettled([write]);
    return write;
  }

  return {
    getItem: (key) => enqueueOperation(() => storage.getItem(key)),
    getMany: (keys) => enqueueOperation(() => storage.getMany(keys)),
    getAllKeys: () => enqueueOperation(() => storage.getAllKeys()),
    setItem: (key, value) => enqueueWrite(() => storage.setItem(key, value)),
    removeItem: (key) => enqueueWrite(() => storage.removeItem(key)),
  };
}
