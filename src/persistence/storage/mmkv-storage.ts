import { createMMKV } from 'react-native-mmkv';
import type { KeyValueStorage } from './key-value-storage';

export function openMmkvStorage(storageId: string): KeyValueStorage {
  // By default MMKV discards a whole file whose checksum is wrong.
  return createMMKV({ id: storageId, recoveryStrategy: 'recover-on-error' });
}
