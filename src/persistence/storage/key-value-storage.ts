/** The synchronous string storage that every store is written against. */
export interface KeyValueStorage {
  getString(key: string): string | undefined;
  set(key: string, value: string): void;
  remove(key: string): void;
  getAllKeys(): string[];
  clearAll(): void;
}

/** Opens the storage of one store. The same `storageId` always gives the same data. */
export type OpenStorage = (storageId: string) => KeyValueStorage;
