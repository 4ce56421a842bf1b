import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

export const PROJECT_ROOT = path.join(__dirname, '../../..');

export const MODULE_DIRECTORIES = readdirSync(path.join(PROJECT_ROOT, 'modules'), { withFileTypes: true })
  .filter((entry) => entry.isDirectory())
  .map(({ name }) => `modules/${name}`);

/** Both `directory` and the results are relative to the project root. */
export function findFiles(directory, extension) {
  return readdirSync(path.join(PROJECT_ROOT, directory), { recursive: true })
    .filter((filePath) => filePath.endsWith(extension))
    .map((filePath) => path.join(directory, filePath));
}

export function readSource(filePath) {
  return readFileSync(path.join(PROJECT_ROOT, filePath), 'utf8');
}

export function readSources(directory, extension) {
  return findFiles(directory, extension).map(readSource).join('\n');
}

/** Returns the first group of every match of `pattern`, sorted and without duplicates. */
export function findCaptures(source, pattern) {
  return sortUnique([...source.matchAll(pattern)].map((match) => match[1]));
}

export function sortUnique(values) {
  return [...new Set(values)].sort();
}
