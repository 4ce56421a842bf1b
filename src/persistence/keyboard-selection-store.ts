import * as z from 'zod';
import { createRecordCollection } from './record-collection';
import type { KeyValueStorage } from './storage/key-value-storage';
import type { StoreDefinition } from './store-registry';

const RECORD_ID = 'isConfirmed';

/** Whether the user has said that Takhti is the selected keyboard, which iOS does not report. */
export type KeyboardSelectionStore = {
  isSelectionConfirmed: () => boolean;
  confirmSelection: () => void;
  clearConfirmation: () => void;
};

function createKeyboardSelectionStore(storage: KeyValueStorage): KeyboardSelectionStore {
  const records = createRecordCollection(storage, z.literal(true));
  return {
    isSelectionConfirmed: () => records.getRecord(RECORD_ID) ?? false,
    confirmSelection: () => records.saveRecord(RECORD_ID, true),
    clearConfirmation: () => records.deleteRecord(RECORD_ID),
  };
}

export const KEYBOARD_SELECTION_STORE: StoreDefinition<KeyboardSelectionStore> = {
  storageId: 'keyboard-selection',
  createStore: createKeyboardSelectionStore,
};
