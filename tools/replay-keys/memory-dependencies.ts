import { readFileSync } from 'node:fs';
import path from 'node:path';
import { createEngineProvider, type TypingDependencies } from '@/keyboard/controller/typing';
import type { LanguageFileName } from '@/keyboard/engine/types';
import { createMemoryStorage } from '@/persistence/storage/memory-storage';
import { createStoreRegistry } from '@/persistence/store-registry';

export function readLanguageFile(name: LanguageFileName): unknown {
  return JSON.parse(readFileSync(path.join(__dirname, '../../assets/language', `${name}.json`), 'utf8'));
}

/** Returns the real engines on the bundled language data, with empty in-memory stores. */
export function createMemoryDependencies(): TypingDependencies {
  const stores = createStoreRegistry(() => createMemoryStorage());
  return { stores, engines: createEngineProvider(readLanguageFile, stores) };
}
