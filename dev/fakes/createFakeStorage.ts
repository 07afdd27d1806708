import type { KeyValueStorage } from '../../src/services/storage/KeyValueStorage';
import type { FakeSwitches } from './fakeSwitches';

export interface FakeStorage extends KeyValueStorage {
  textsByKey: Record<string, string>;
}

/** `textsByKey` is changed in place. The browser preview passes `localStorage`. */
export function createFakeStorage(textsByKey: Record<string, string>, switches: FakeSwitches): FakeStorage {
  function assertWritable(key: string): void {
    if (switches.storageWrites === 'fails') throw new Error(`Simulated write failure for key "${key}"`);
  }

  return {
    textsByKey,
    getItem: async (key) => textsByKey[key] ?? null,
    getMany: async (keys) => Object.fromEntries(keys.map((key) => [key, textsByKey[key] ?? null])),
    getAllKeys: async () => Object.keys(textsByKey),
    setItem: async (key, text) => {
      assertWritable(key);
      textsByKey[key] = text;
    },
    removeItem: async (key) => {
      assertWritable(key);
      Reflect.deleteProperty(textsByKey, key);
    },
  };
}
