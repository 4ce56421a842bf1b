import { existsSync, mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { buildEmojiData } from './emoji';
import { buildEnglishData } from './english';
import { buildUrduData } from './urdu';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../assets/language');
const BUILDERS: Record<string, (sourceDirectory: string) => unknown> = {
  urdu: buildUrduData,
  english: buildEnglishData,
  emoji: buildEmojiData,
};

/** Returns JSON with non-ASCII characters escaped, because an all-ASCII file loads faster. */
function serializeAsAscii(data: unknown): string {
  return JSON.stringify(data).replace(
    /[\u0080-\uFFFF]/g,
    (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}

const [sourceDirectory, ...requestedNames] = process.argv.slice(2);
const allNames = Object.keys(BUILDERS);

if (!sourceDirectory || !requestedNames.every((name) => allNames.includes(name))) {
  console.error(`Usage: npm run build:language-data -- <source directory> [${allNames.join('] [')}]`);
  process.exit(2);
}
if (!existsSync(sourceDirectory)) {
  console.error(`Source directory ${sourceDirectory} does not exist.`);
  process.exit(2);
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const name of requestedNames.length > 0 ? requestedNames : allNames) {
  const json = `${serializeAsAscii(BUILDERS[name](sourceDirectory))}\n`;
  writeFileSync(path.join(OUTPUT_DIRECTORY, `${name}.json`), json);
  console.log(`${name}.json: ${(Buffer.byteLength(json) / 1e6).toFixed(2)} MB`);
}
