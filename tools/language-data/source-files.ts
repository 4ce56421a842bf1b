import { readFileSync } from 'node:fs';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';

const TABLE_DIRECTORY = path.join(__dirname, 'tables');

/** Returns the non-empty lines of a UTF-8 file, which is gzipped if its name ends in `.gz`. */
export function readLines(filePath: string): string[] {
  const bytes = readFileSync(filePath);
  const text = (filePath.endsWith('.gz') ? gunzipSync(bytes) : bytes).toString('utf8');
  return text.split(/\r?\n/).filter((line) => line.trim() !== '');
}

/** Returns the tab-separated fields of each line. */
export function readRows(filePath: string): string[][] {
  return readLines(filePath).map((line) => line.split('\t'));
}

/** Returns the rows of one of the project's own tables, without its `#` comment lines. */
export function readTable(fileName: string): string[][] {
  return readRows(path.join(TABLE_DIRECTORY, fileName)).filter(([field]) => !field.startsWith('#'));
}
