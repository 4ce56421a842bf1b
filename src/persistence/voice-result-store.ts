import * as z from 'zod';
import type { Subscribe } from '@/utils/change-emitter';
import { compareNewestFirst, createRecordCollection } from './record-collection';
import type { KeyValueStorage } from './storage/key-value-storage';
import type { StoreDefinition } from './store-registry';

export const MAX_VOICE_RESULT_COUNT = 20;

const voiceResultSchema = z.object({
  id: z.string(),
  mode: z.enum(['ur', 'ur_en']),
  urduText: z.string(),
  englishText: z.string().optional(),
  /** The unedited speech that can still be translated. `urduText` cannot be: it may hold typed text. */
  untranslatedSpeech: z.string().optional(),
  createdAt: z.iso.datetime(),
});

export type VoiceResult = z.infer<typeof voiceResultSchema>;
export type VoiceMode = VoiceResult['mode'];

export type VoiceResultStore = {
  getResult: (id: string) => VoiceResult | undefined;
  /** Returns the results, newest first, as the same array until they change. */
  getResults: () => readonly VoiceResult[];
  /** Creates or replaces `result`, and deletes the oldest other result if the store is full. */
  saveResult: (result: VoiceResult) => void;
  deleteResult: (id: string) => void;
  subscribe: Subscribe;
};

function createVoiceResultStore(storage: KeyValueStorage): VoiceResultStore {
  const records = createRecordCollection(storage, voiceResultSchema, (first, second) =>
    compareNewestFirst(first.createdAt, second.createdAt),
  );

  return {
    getResult: records.getRecord,
    getResults: records.getRecords,
    saveResult(result) {
      records.saveRecord(result.id, result);
      const otherResults = records.getRecords().filter(({ id }) => id !== result.id);
      for (const { id } of otherResults.slice(MAX_VOICE_RESULT_COUNT - 1)) records.deleteRecord(id);
    },
    deleteResult: records.deleteRecord,
    subscribe: records.subscribe,
  };
}

export const VOICE_RESULT_STORE: StoreDefinition<VoiceResultStore> = {
  storageId: 'voice-results',
  createStore: createVoiceResultStore,
};
