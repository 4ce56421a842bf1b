import type { KeyValueStorage } from './key-value-storage';

export function createMemoryStorage(initialEntries: Record<string, string> = {}): KeyValueStorage {
  const entries = new Map(Object.entries(initialEntries));
  return {
    getString: (key) => entries.get(key),
    set: (key, value) => entries.set(key, value),
    remove: (key) => entries.delete(key),
    getAllKeys: () => [...entries.keys()],
    clearAll: () => entries.clear(),
  };
}
