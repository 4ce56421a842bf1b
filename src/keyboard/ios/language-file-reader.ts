import type { ReadLanguageFile } from '../engine/types';
import type { ExtensionHost } from './types';

/** Replaces a long string of a language file. plugins/with-ios-keyboard.ts writes the text file. */
export type TextFileReference = { textFileName: string };

export function createLanguageFileReader(host: ExtensionHost): ReadLanguageFile {
  function readBundleFile(fileName: string): string {
    const text = host.readTextFile('bundle', fileName);
    if (!text) throw new Error(`The extension cannot read its resource ${fileName}.`);
    return text;
  }

  return (name) =>
    JSON.parse(readBundleFile(`${name}.json`), (_key, value: unknown) =>
      isTextFileReference(value) ? readBundleFile(value.textFileName) : value,
    );
}

function isTextFileReference(value: unknown): value is TextFileReference {
  return typeof value === 'object' && value !== null && 'textFileName' in value;
}
