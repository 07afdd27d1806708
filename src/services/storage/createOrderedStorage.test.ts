import { createOrderedStorage, STORAGE_TIMEOUT_MS } from './createOrderedStorage';

/** Each write takes the next of `delaysMs`. */
function createDelayedStorage(delaysMs) {
  const writtenValues = [];
  const setItem = async (_key, value) => {
    await new Promise((resolve) => setTimeout(resolve, delaysMs.shift()));
    writtenValues.push(value);
  };
  return { writtenValues, storage: createOrderedStorage({ setItem }) };
}

beforeEach(() => jest.useFakeTimers());

it('keeps a fast write behind a slow one', async () => {
  const { storage, writtenValues } = createDelayedStorage([100, 1]);

  storage.enqueueWrite(({ setItem }) => setItem('key', 'older'));
  storage.enqueueWrite(({ setItem }) => setItem('key', 'newer'));
  await jest.advanceTimersByTimeAsync(200);

  expect(writtenValues).toEqual(['older', 'newer']);
});

it('rejects a write that exceeds the timeout', async () => {
  const { storage } = createDelayedStorage([2 * STORAGE_TIMEOUT_MS]);

  const write = storage.enqueueWrite(({ setItem }) => setItem('key', 'value'));
  jest.advanceTimersByTime(STORAGE_TIMEOUT_MS);

  await expect(write).rejects.toThrow('No response');
});
