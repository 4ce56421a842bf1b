import { createMemoryStorage } from '@/persistence/storage/memory-storage';
import { createStoreRegistry } from '@/persistence/store-registry';
import storedData from '../fixtures/stored-data-v1.json';

/** Ten times each store's limit, or a heavy user's record count where it has none. */
const OVERSIZED_RECORD_COUNTS = {
  'user-words': 50_000,
  bigrams: 30_000,
  'recent-emoji': 300,
  'quick-messages': 2_000,
  'voice-results': 200,
  news: 30,
  'photo-projects': 300,
  purchases: 100,
};
const IDENTIFYING_FIELDS = ['id', 'prevWord', 'emoji'];

/** Returns `count` copies of `record`, each with its index appended to the identifying fields. */
export function copyRecord(record, count) {
  const fields = IDENTIFYING_FIELDS.filter((field) => field in record);
  return Array.from({ length: count }, (_, index) => ({
    ...record,
    ...Object.fromEntries(fields.map((field) => [field, record[field] + index])),
  }));
}

/** Each function maps one fixture record to the storage entries that represent it. */
const ENTRY_BUILDERS = {
  valid: (key, record) => [[key, JSON.stringify(record)]],
  truncated: (key, record) => [[key, JSON.stringify(record).slice(0, -2)]],
  mistyped: (key) => [[key, '[5]']],
  'later-version': (key, record) => [[key.replace('v1:', 'v2:'), JSON.stringify({ payload: record })]],
  'partly corrupted': (key, record) => [
    ['v1:corrupted', '{"'],
    [key, JSON.stringify(record)],
  ],
  oversized: (key, record, storageId) =>
    storageId in OVERSIZED_RECORD_COUNTS
      ? copyRecord(record, OVERSIZED_RECORD_COUNTS[storageId]).map((copy, index) => [
          key + index,
          JSON.stringify(copy),
        ])
      : [],
};

/** Opens every store on one variant of the format version 1 fixture. */
export function openFixtureStores(variant = 'valid') {
  return createStoreRegistry((storageId) => {
    const entries = Object.entries(storedData[storageId]).flatMap(([key, record]) =>
      ENTRY_BUILDERS[variant](key, record, storageId),
    );
    return createMemoryStorage(Object.fromEntries(entries));
  });
}
