import { createLearnedVocabulary, subscribeToLearnedVocabulary } from '@/persistence/learned-vocabulary';
import type { StoreRegistry } from '@/persistence/store-registry';
import { createChangeEmitter, type Subscribe } from '@/utils/change-emitter';
import { createEnglishEngine } from '../../engine/english';
import type { EnglishEngine, Language, ReadLanguageFile, UrduEngine } from '../../engine/types';
import { createUrduEngine } from '../../engine/urdu';

type EngineByLanguage = { urdu: UrduEngine; english: EnglishEngine };

export type EngineProvider = {
  /** Returns the engine for `language`, reading its data on the first call. Call it early to preload. */
  loadLanguage: <Name extends Language>(language: Name) => EngineByLanguage[Name];
  isLanguageLoaded: (language: Language) => boolean;
  /** Reports that candidates may differ: a language has loaded, or the learned data has changed. */
  subscribe: Subscribe;
};

/** Create one provider per process and share it between controllers. */
export function createEngineProvider(
  readLanguageFile: ReadLanguageFile,
  stores: StoreRegistry,
): EngineProvider {
  const vocabulary = createLearnedVocabulary(stores);
  const factories: { [Name in Language]: () => EngineByLanguage[Name] } = {
    urdu: () => createUrduEngine(readLanguageFile, vocabulary),
    english: () => createEnglishEngine(readLanguageFile, vocabulary),
  };
  const engines: Partial<EngineByLanguage> = {};
  const { subscribe, emitChange } = createChangeEmitter();

  return {
    loadLanguage(language) {
      const loadedEngine = engines[language];
      if (loadedEngine) return loadedEngine;
      const engine = factories[language]();
      // Subscribing opens the learned-data stores, so it waits for the first language.
      if (Object.keys(engines).length === 0) subscribeToLearnedVocabulary(stores, emitChange);
      engines[language] = engine;
      emitChange();
      return engine;
    },
    isLanguageLoaded: (language) => language in engines,
    subscribe,
  };
}
