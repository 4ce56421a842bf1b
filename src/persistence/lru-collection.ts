import * as z from 'zod';
import { createChangeEmitter, type Subscribe } from '@/utils/change-emitter';
import { createRecordCollection, type RecordCollection } from './record-collection';
import type { KeyValueStorage } from './storage/key-value-storage';

type LruCollectionOptions<Value> = {
  schema: z.ZodType<Value>;
  capacity: number;
  getId: (record: Value) => string;
  /** Returns the distinct keys of the groups that hold `record`. */
  getGroupKeys: (record: Value) => string[];
};

/** A record collection that drops its least recently used records past `capacity`, with one index. */
export class LruCollection<Value extends { lastUsed: number }> {
  private readonly changes = createChangeEmitter();
  private readonly storedRecords: RecordCollection<Value>;
  /** This list and each group hold the most recently used record first. */
  private sortedRecords: Value[];
  private readonly groupsByKey = new Map<string, Value[]>();
  private snapshot: readonly Value[] | null = null;

  readonly subscribe: Subscribe = this.changes.subscribe;

  constructor(
    storage: KeyValueStorage,
    private readonly options: LruCollectionOptions<Value>,
  ) {
    // Thousands of records are validated before the keyboard's first candidate.
    this.storedRecords = createRecordCollection(storage, z.compile(options.schema));
    this.sortedRecords = [...this.storedRecords.getRecords()].sort((a, b) => b.lastUsed - a.lastUsed);
    for (const record of this.sortedRecords) {
      for (const groupKey of options.getGroupKeys(record)) this.getOrCreateGroup(groupKey).push(record);
    }
  }

  getRecord(id: string): Value | undefined {
    return this.storedRecords.getRecord(id);
  }

  /** Returns the same array until the collection changes, most recently used first. */
  getRecords(): readonly Value[] {
    return (this.snapshot ??= [...this.sortedRecords]);
  }

  /** Returns the records with `groupKey`, most recently used first. The array is valid until a write. */
  getGroup(groupKey: string): readonly Value[] {
    return this.groupsByKey.get(groupKey) ?? [];
  }

  /** Returns a `lastUsed` above every stored one, even within one millisecond or after a clock change. */
  getNextTimestamp(): number {
    return Math.max(Date.now(), (this.sortedRecords[0]?.lastUsed ?? 0) + 1);
  }

  /** Throws a `ZodError` and changes nothing if `value` does not match the schema. */
  saveRecord(value: Value): void {
    const id = this.options.getId(value);
    const replacedRecord = this.getRecord(id);
    this.storedRecords.saveRecord(id, value);
    if (replacedRecord) this.removeFromIndex(replacedRecord);
    this.addToIndex(this.getRecord(id) ?? value);
    this.deleteRecords(this.sortedRecords.slice(this.options.capacity));
  }

  /** `records` are objects that this collection returned. */
  deleteRecords(records: readonly Value[]): void {
    for (const record of records) {
      this.storedRecords.deleteRecord(this.options.getId(record));
      this.removeFromIndex(record);
    }
    this.publishChange();
  }

  deleteAllRecords(): void {
    this.storedRecords.deleteAllRecords();
    this.sortedRecords = [];
    this.groupsByKey.clear();
    this.publishChange();
  }

  private getOrCreateGroup(groupKey: string): Value[] {
    let group = this.groupsByKey.get(groupKey);
    if (!group) this.groupsByKey.set(groupKey, (group = []));
    return group;
  }

  private addToIndex(record: Value): void {
    const groups = this.options.getGroupKeys(record).map((groupKey) => this.getOrCreateGroup(groupKey));
    for (const records of [this.sortedRecords, ...groups]) {
      const index = records.findIndex(({ lastUsed }) => lastUsed <= record.lastUsed);
      records.splice(index < 0 ? records.length : index, 0, record);
    }
  }

  private removeFromIndex(record: Value): void {
    this.sortedRecords.splice(this.sortedRecords.indexOf(record), 1);
    for (const groupKey of this.options.getGroupKeys(record)) {
      const group = this.getOrCreateGroup(groupKey);
      group.splice(group.indexOf(record), 1);
      if (group.length === 0) this.groupsByKey.delete(groupKey);
    }
  }

  private publishChange(): void {
    this.snapshot = null;
    this.changes.emitChange();
  }
}
