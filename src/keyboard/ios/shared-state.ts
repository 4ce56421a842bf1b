import * as z from 'zod';
import { QUICK_MESSAGE_STORE, userMessageSchema } from '@/persistence/quick-message-store';
import { SETTINGS_STORE, settingsSchema } from '@/persistence/settings-store';
import type { StoreRegistry } from '@/persistence/store-registry';
import type { IosKeyboardModule } from '../../../modules/system-keyboard/types';

export const SHARED_STATE_FILE_NAME = 'shared-state.json';
export const SHARED_STORAGE_IDS = [SETTINGS_STORE.storageId, QUICK_MESSAGE_STORE.storageId];

const sharedStateSchema = z.object({
  // After an update, the extension can run before the app has written any new setting.
  settings: settingsSchema.partial(),
  userMessages: z.array(userMessageSchema).readonly(),
});

type SharedState = z.infer<typeof sharedStateSchema>;

/** Runs in the app. Writes the shared state to the App Group now and after every change. */
export function mirrorSharedState(stores: StoreRegistry, nativeModule: IosKeyboardModule): void {
  const settingsStore = stores.getStore(SETTINGS_STORE);
  const messageStore = stores.getStore(QUICK_MESSAGE_STORE);

  function writeState(): void {
    const state: SharedState = {
      settings: settingsStore.getSettings(),
      userMessages: messageStore.getUserMessages(),
    };
    void nativeModule.writeSharedFile(SHARED_STATE_FILE_NAME, JSON.stringify(state));
  }

  settingsStore.subscribe(writeState);
  messageStore.subscribe(writeState);
  writeState();
}

/** Runs in the extension. Does nothing if `stateJson` is not a valid shared state. */
export function applySharedState(stores: StoreRegistry, stateJson: string): void {
  const state = parseSharedState(stateJson);
  if (!state) return;
  stores.getStore(SETTINGS_STORE).updateSettings(state.settings);
  stores.getStore(QUICK_MESSAGE_STORE).replaceUserMessages(state.userMessages);
}

function parseSharedState(stateJson: string): SharedState | null {
  try {
    return sharedStateSchema.parse(JSON.parse(stateJson));
  } catch {
    return null;
  }
}
