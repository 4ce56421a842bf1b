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
  /** The length of the text that this instance has read and written. Null if the read failed. */
  private expectedFileLength: number | null;
  private hasUnsavedChanges = false;

  constructor(
    private readonly host: ExtensionHost,
    private readonly fileName: string,
  ) {
    const journal = host.readTextFile('privateContainer', fileName);
    this.expectedFileLength = journal?.length ?? null;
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
    this.rewriteFile();
  }

  /** False if a write has failed and no compaction has succeeded since. */
  isSaved(): boolean {
    return !this.hasUnsavedChanges;
  }

  /** True if the file may hold changes that are not in memory: another process wrote it, or a read failed. */
  isStale(): boolean {
    return this.host.readTextFile('privateContainer', this.fileName)?.length !== this.expectedFileLength;
  }

  /** Rewrites the file if it has grown or a write has failed. Call it only while the user is not typing. */
  compactFile(): void {
    const isDue =
      this.hasUnsavedChanges || this.entryLineCount - this.valuesByKey.size > MAX_SUPERSEDED_LINE_COUNT;
    if (isDue && !this.isStale()) this.rewriteFile();
  }

  private applyEntry([key, value]: JournalEntry): void {
    if (value === null) this.valuesByKey.delete(key);
    else this.valuesByKey.set(key, value);
    this.entryLineCount++;
  }

  private appendEntry(entry: JournalEntry): void {
    this.applyEntry(entry);
    // The leading newline ends any line that an interrupted append left incomplete.
    const line = `\n${JSON.stringify(entry)}`;
    if (!this.host.appendPrivateFile(this.fileName, line)) this.hasUnsavedChanges = true;
    else if (this.expectedFileLength !== null) this.expectedFileLength += line.length;
  }

  private rewriteFile(): void {
    const entryLines = [...this.valuesByKey].map((entry) => JSON.stringify(entry));
    const journal = [...this.malformedLines, ...entryLines].join('\n');
    this.hasUnsavedChanges = !this.host.writePrivateFile(this.fileName, journal);
    if (!this.hasUnsavedChanges) this.expectedFileLength = journal.length;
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
