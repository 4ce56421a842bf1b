import type { KeyValueStorage } from '@/persistence/storage/key-value-storage';
import type { ExtensionHost } from './types';

/** A journal with more superseded lines than this is due for compaction. */
const MAX_SUPERSEDED_LINE_COUNT = 1000;

/** A null value removes the key. */
type JournalEntry = [key: string, value: string | null];

/**
 * Stores entries in an append-only file of JSON lines. Each write appends one line before it returns,
 * so iOS can kill the extension at any time and no write serializes the whole store.
 */
export class JournalStorage implements KeyValueStorage {
  private readonly valuesByKey = new Map<string, string>();
  /** Lines that are not entries, such as an interrupted append. Compaction keeps them. */
  private malformedLines: string[] = [];
  private entryLineCount = 0;
  /** While true, the file may hold entries that are not in memory, so it must not be rewritten. */
  private isFileUnreadable: boolean;
  private hasUnsavedChanges = false;

  constructor(
    private readonly host: ExtensionHost,
    private readonly fileName: string,
  ) {
    const journal = host.readTextFile('privateContainer', fileName);
    this.isFileUnreadable = typeof journal !== 'string';
    for (const line of journal?.split('\n').filter(Boolean) ?? []) {
      const entry = parseEntry(line);
      if (entry) this.applyEntry(entry);
      else this.malformedLines.push(line);
    }
  }

  getString(key: string): string | undefined {
    return this.valuesByKey.get(key);
  }

  set(key: string, value: string): void {
    this.appendEntry([key, value]);
  }

  remove(key: string): void {
    this.appendEntry([key, null]);
  }

  getAllKeys(): string[] {
    return [...this.valuesByKey.keys()];
  }

  clearAll(): void {
    this.valuesByKey.clear();
    this.malformedLines = [];
    this.isFileUnreadable = false;
    this.rewriteFile();
  }

  /** False if a write has failed and no compaction has succeeded since. */
  isSaved(): boolean {
    return !this.hasUnsavedChanges;
  }

  /** Rewrites the file if it has grown or a write has failed. Call it only while the user is not typing. */
  compactFile(): void {
    const isDue =
      this.hasUnsavedChanges || this.entryLineCount - this.valuesByKey.size > MAX_SUPERSEDED_LINE_COUNT;
    if (isDue && !this.isFileUnreadable) this.rewriteFile();
  }

  private applyEntry([key, value]: JournalEntry): void {
    if (value === null) this.valuesByKey.delete(key);
    else this.valuesByKey.set(key, value);
    this.entryLineCount++;
  }

  private appendEntry(entry: JournalEntry): void {
    this.applyEntry(entry);
    // The leading newline ends any line that an interrupted append left incomplete.
    if (!this.host.appendPrivateFile(this.fileName, `\n${JSON.stringify(entry)}`))
      this.hasUnsavedChanges = true;
  }

  private rewriteFile(): void {
    const entryLines = [...this.valuesByKey].map((entry) => JSON.stringify(entry));
    const journal = [...this.malformedLines, ...entryLines].join('\n');
    this.hasUnsavedChanges = !this.host.writePrivateFile(this.fileName, journal);
    this.entryLineCount = entryLines.length;
  }
}

function parseEntry(line: string): JournalEntry | null {
  try {
    const [key, value]: unknown[] = JSON.parse(line);
    return typeof key === 'string' && (typeof value === 'string' || value === null) ? [key, value] : null;
  } catch {
    return null;
  }
}
