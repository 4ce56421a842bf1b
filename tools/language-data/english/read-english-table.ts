import path from 'node:path';
import { readLines } from '../source-files';

/** Returns the lines of one of the model-labelled English tables. */
export function readEnglishTable(fileName: string): string[] {
  return readLines(path.join(__dirname, 'tables', fileName));
}
