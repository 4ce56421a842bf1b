import * as z from 'zod';
import { createChangeEmitter, type Subscribe } from '@/utils/change-emitter';
import { createRecordCollection } from './record-collection';
import type { KeyValueStorage } from './storage/key-value-storage';
import type { StoreDefinition } from './store-registry';

export const settingsSchema = z.object({
  defaultMode: z.enum(['roman', 'urdu', 'english']),
  urduLayoutEnabled: z.boolean(),
  englishAutocorrect: z.boolean(),
  conversionEnabled: z.boolean(),
  learningEnabled: z.boolean(),
  keyboardTheme: z.enum(['system', 'light', 'dark']),
  keySound: z.boolean(),
  vibrate: z.boolean(),
  adsRemoved: z.boolean(),
  setupCompleted: z.boolean(),
  /** The app cannot reach the iOS extension's learned data. The extension clears it when this changes. */
  learnedDataResetCount: z.number(),
});

export type Settings = z.infer<typeof settingsSchema>;
export type KeyboardMode = Settings['defaultMode'];

export const DEFAULT_SETTINGS: Settings = {
  defaultMode: 'roman',
  urduLayoutEnabled: true,
  englishAutocorrect: true,
  conversionEnabled: true,
  learningEnabled: true,
  keyboardTheme: 'system',
  keySound: false,
  vibrate: true,
  adsRemoved: false,
  setupCompleted: false,
  learnedDataResetCount: 0,
};

export type SettingsStore = {
  /** Returns the same object until a setting changes. */
  getSettings: () => Settings;
  updateSettings: (changes: Partial<Settings>) => void;
  subscribe: Subscribe;
};

/** Each setting is its own record, so one invalid value does not reset the others. */
function createSettingsStore(storage: KeyValueStorage): SettingsStore {
  const records = createRecordCollection(storage, settingsSchema.partial());
  const { subscribe, emitChange } = createChangeEmitter();
  let settings: Settings = Object.assign({}, DEFAULT_SETTINGS, ...records.getRecords());

  return {
    getSettings: () => settings,
    updateSettings(changes) {
      for (const [name, value] of Object.entries(changes)) records.saveRecord(name, { [name]: value });
      settings = { ...settings, ...changes };
      emitChange();
    },
    subscribe,
  };
}

export const SETTINGS_STORE: StoreDefinition<SettingsStore> = {
  storageId: 'settings',
  createStore: createSettingsStore,
};
