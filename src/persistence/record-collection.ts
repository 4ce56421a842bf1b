import type { ZodType } from 'zod';
import { createChangeEmitter, type Subscribe } from '@/utils/change-emitter';
import type { KeyValueStorage } from './storage/key-value-storage';

/**
 * The format version is part of each key, so this release neither reads nor overwrites
 * the records of a later one.
 */
const RECORD_KEY_PREFIX = 'v1:';
const BACKUP_KEY_PREFIX = 'unreadable:';

/** Validated records, stored one per key so that a write serializes only the changed record. */
export type RecordCollection<Value> = {
  getRecord: (id: string) => Value | undefined;
  /** Returns the same array until the collection changes, sorted by `compareRecords` if there is one. */
  getRecords: () => readonly Value[];
  /** Throws a `ZodError` and stores nothing if `value` does not match the schema. */
  saveRecord: (id: string, value: Value) => void;
  deleteRecord: (id: string) => void;
  /** Erases the whole storage, including unreadable records. Only for an explicit user request. */
  deleteAllRecords: () => void;
  subscribe: Subscribe;
};

export function createRecordCollection<Value>(
  storage: KeyValueStorage,
  schema: ZodType<Value>,
  compareRecords?: (first: Value, second: Value) => number,
): RecordCollection<Value> {
  const recordsByKey = readValidRecords(storage, schema);
  const { subscribe, emitChange } = createChangeEmitter();
  let snapshot: readonly Value[] | null = null;

  function createSnapshot(): Value[] {
    const records = [...recordsByKey.values()];
    return compareRecords ? records.sort(compareRecords) : records;
  }

  function publishChange(): void {
    snapshot = null;
    emitChange();
  }

  return {
    getRecord: (id) => recordsByKey.get(RECORD_KEY_PREFIX + id),
    getRecords: () => (snapshot ??= createSnapshot()),
    saveRecord(id, value) {
      const record = schema.parse(value);
      const key = RECORD_KEY_PREFIX + id;
      if (!recordsByKey.has(key)) backUpUnreadableValue(storage, key);
      storage.set(key, JSON.stringify(record));
      recordsByKey.set(key, record);
      publishChange();
    },
    deleteRecord(id) {
      const key = RECORD_KEY_PREFIX + id;
      if (!recordsByKey.delete(key)) return;
      storage.remove(key);
      publishChange();
    },
    deleteAllRecords() {
      storage.clearAll();
      recordsByKey.clear();
      publishChange();
    },
    subscribe,
  };
}

/** Orders UTC timestamps in ISO format. Comparing them as strings is much faster than parsing them. */
export function compareNewestFirst(firstTimestamp: string, secondTimestamp: string): number {
  if (firstTimestamp === secondTimestamp) return 0;
  return firstTimestamp > secondTimestamp ? -1 : 1;
}

function readValidRecords<Value>(storage: KeyValueStorage, schema: ZodType<Value>): Map<string, Value> {
  const recordsByKey = new Map<string, Value>();
  for (const key of storage.getAllKeys()) {
    if (!key.startsWith(RECORD_KEY_PREFIX)) continue;
    const result = schema.safeParse(parseJson(storage.getString(key) ?? ''));
    if (result.success) recordsByKey.set(key, result.data);
  }
  return recordsByKey;
}

/** Returns `undefined`, which no record schema accepts, for malformed JSON. */
function parseJson(json: string): unknown {
  try {
    return JSON.parse(json);
  } catch {
    return undefined;
  }
}

function backUpUnreadableValue(storage: KeyValueStorage, key: string): void {
  const value = storage.getString(key);
  if (value !== undefined) storage.set(`${BACKUP_KEY_PREFIX}${Date.now()}:${key}`, value);
}
