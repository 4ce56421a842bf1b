import { useServices } from '@/contexts/services-context';
import type { StoreDefinition } from '@/persistence/store-registry';

export function useStore<Store>(definition: StoreDefinition<Store>): Store {
  return useServices().stores.getStore(definition);
}
