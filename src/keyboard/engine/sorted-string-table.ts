import { decodeLetters, encodeLetters, type Alphabet } from './alphabet';

const ROW_TERMINATOR = '\n';

/** What `getCharCode` returns directly after a row's last character. It sorts before every letter. */
export const ROW_END_CHAR_CODE = ROW_TERMINATOR.charCodeAt(0);

/** The rows from `start` to `end` (exclusive). */
export type RowRange = { start: number; end: number };

/** Returns the text of a table. `rows` must be in code unit order, as the default `sort` leaves them. */
export function joinRows(rows: readonly string[]): string {
  return rows.map((row) => row + ROW_TERMINATOR).join('');
}

/** Sorted rows kept in one string, which takes about a tenth of the memory of a Map. */
export class SortedStringTable {
  readonly rowCount: number;
  private readonly text: string;
  private readonly rowOffsets: Uint32Array;
  private readonly alphabet?: Alphabet;

  /** Pass `alphabet` if the rows of `text` are encoded with one. */
  constructor(text: string, alphabet?: Alphabet) {
    // Sized for the worst case and then trimmed, which is faster than growing an array.
    const rowOffsets = new Uint32Array(text.length + 1);
    let rowCount = 0;
    for (let end = text.indexOf(ROW_TERMINATOR); end >= 0; end = text.indexOf(ROW_TERMINATOR, end + 1)) {
      rowOffsets[++rowCount] = end + 1;
    }
    this.text = text;
    this.rowOffsets = rowOffsets.slice(0, rowCount + 1);
    this.rowCount = rowCount;
    this.alphabet = alphabet;
  }

  /** Returns `text` as the table stores it. `getCharCode` and `findLowerBound` use these character codes. */
  encodeText(text: string): string {
    return this.alphabet ? encodeLetters(text, this.alphabet) : text;
  }

  getRow(rowIndex: number): string {
    const storedRow = this.getStoredRow(rowIndex);
    return this.alphabet ? decodeLetters(storedRow, this.alphabet) : storedRow;
  }

  /** `column` must not exceed the row's length. */
  getCharCode(rowIndex: number, column: number): number {
    return this.text.charCodeAt(this.rowOffsets[rowIndex] + column);
  }

  /** Returns the index of `row`, or -1. */
  findRow(row: string): number {
    const key = this.encodeText(row);
    const rowIndex = this.findFirstRowFrom(key);
    return rowIndex < this.rowCount && this.getStoredRow(rowIndex) === key ? rowIndex : -1;
  }

  findPrefixRange(prefix: string): RowRange {
    if (prefix === '') return { start: 0, end: this.rowCount };
    const key = this.encodeText(prefix);
    const nextKey = key.slice(0, -1) + String.fromCharCode(key.charCodeAt(key.length - 1) + 1);
    return { start: this.findFirstRowFrom(key), end: this.findFirstRowFrom(nextKey) };
  }

  hasRowEndingWith({ start, end }: RowRange, suffix: string): boolean {
    const rangeText = this.text.slice(this.rowOffsets[start], this.rowOffsets[end]);
    return rangeText.includes(this.encodeText(suffix) + ROW_TERMINATOR);
  }

  /**
   * Returns the first row from `start` whose character at `column` is at least `charCode`, or `end`.
   * The rows must share their first `column` characters. This walks the table as a trie: the child for
   * a character runs from the bound of its code to the bound of its code plus one.
   */
  findLowerBound(start: number, end: number, column: number, charCode: number): number {
    const { text, rowOffsets } = this;
    // Most children of a trie node are absent or short, so the bound is often the first row.
    if (start < end && text.charCodeAt(rowOffsets[start] + column) >= charCode) return start;
    while (start < end) {
      const middle = (start + end) >> 1;
      if (text.charCodeAt(rowOffsets[middle] + column) < charCode) start = middle + 1;
      else end = middle;
    }
    return start;
  }

  private getStoredRow(rowIndex: number): string {
    return this.text.slice(this.rowOffsets[rowIndex], this.rowOffsets[rowIndex + 1] - 1);
  }

  private findFirstRowFrom(key: string): number {
    const { text, rowOffsets } = this;
    let start = 0;
    let end = this.rowCount;
    while (start < end) {
      const middle = (start + end) >> 1;
      if (text.slice(rowOffsets[middle], rowOffsets[middle + 1] - 1) < key) start = middle + 1;
      else end = middle;
    }
    return start;
  }
}
