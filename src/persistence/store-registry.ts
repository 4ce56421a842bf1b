import type { KeyValueStorage, OpenStorage } from './storage/key-value-storage';

export type StoreDefinition<Store> = {
  /** Names the store's file on the device. Changing it orphans the users' data. */
  storageId: string;
  createStore: (storage: KeyValueStorage) => Store;
};

export type StoreRegistry = {
  getStore: <Store>(definition: StoreDefinition<Store>) => Store;
};

/** Opens each store once per process, on first use, so the keyboard never loads photo drafts or news. */
export function createStoreRegistry(openStorage: OpenStorage): StoreRegistry {
  const storesById = new Map<string, unknown>();
  return {
    getStore<Store>({ storageId, createStore }: StoreDefinition<Store>): Store {
      if (!storesById.has(storageId)) storesById.set(storageId, createStore(openStorage(storageId)));
      return storesById.get(storageId) as Store;
    },
  };
}
