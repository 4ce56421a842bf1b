import { copyFileSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { build } from 'esbuild';
import { withDangerousMod, withPlugins, type ConfigPlugin } from 'expo/config-plugins';
import type { TextFileReference } from '../src/keyboard/ios/language-file-reader';

const ENTRY_PATH = 'src/keyboard/ios/extension-entry.ts';
const LANGUAGE_DIRECTORY = 'assets/language';
const OUTPUT_DIRECTORY = 'targets/keyboard/assets';
const FONT_PATHS = [
  'node_modules/@expo-google-fonts/noto-nastaliq-urdu/400Regular/NotoNastaliqUrdu_400Regular.ttf',
  'node_modules/@expo-google-fonts/noto-naskh-arabic/400Regular/NotoNaskhArabic_400Regular.ttf',
];
const MAX_INLINE_STRING_LENGTH = 10_000;

/** Replaces `outputDirectory` with the extension's JavaScript bundle, language data and fonts. */
export async function buildExtensionAssets(projectRoot: string, outputDirectory: string): Promise<void> {
  rmSync(outputDirectory, { recursive: true, force: true });
  await build({
    absWorkingDir: projectRoot,
    entryPoints: [ENTRY_PATH],
    outfile: path.join(outputDirectory, 'keyboard.jsbundle'),
    bundle: true,
    minify: true,
    format: 'iife',
    target: 'ios16.4',
  });
  const languageDirectory = path.join(projectRoot, LANGUAGE_DIRECTORY);
  for (const fileName of readdirSync(languageDirectory).filter((name) => name.endsWith('.json'))) {
    splitLanguageFile(path.join(languageDirectory, fileName), outputDirectory);
  }
  for (const fontPath of FONT_PATHS) {
    copyFileSync(path.join(projectRoot, fontPath), path.join(outputDirectory, path.basename(fontPath)));
  }
}

/**
 * Copies a language file, and moves each of its long strings to a text file. Read whole, the file would
 * be held several times over as UTF-16 while it is bridged and parsed, near the extension's memory limit.
 */
function splitLanguageFile(sourcePath: string, outputDirectory: string): void {
  const { name, base } = path.parse(sourcePath);
  let textFileCount = 0;

  function extractLongString(_key: string, value: unknown): unknown {
    if (typeof value !== 'string' || value.length <= MAX_INLINE_STRING_LENGTH) return value;
    const reference: TextFileReference = { textFileName: `${name}-${textFileCount++}.txt` };
    writeFileSync(path.join(outputDirectory, reference.textFileName), value);
    return reference;
  }

  const data: unknown = JSON.parse(readFileSync(sourcePath, 'utf8'));
  writeFileSync(path.join(outputDirectory, base), JSON.stringify(data, extractLongString));
}

const withExtensionAssets: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'ios',
    async (modConfig) => {
      const { projectRoot } = modConfig.modRequest;
      await buildExtensionAssets(projectRoot, path.join(projectRoot, OUTPUT_DIRECTORY));
      return modConfig;
    },
  ]);

const withMissingTeamIdError: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'ios',
    () => {
      throw new Error('APPLE_TEAM_ID is not set. Set it in .env to the team that signs the iOS app.');
    },
  ]);

const withIosKeyboard: ConfigPlugin = (config) => {
  const appleTeamId = config.ios?.appleTeamId ?? process.env.APPLE_TEAM_ID;
  // Without a team id, @bacons/apple-targets warns in every Expo command. Only an iOS prebuild needs either.
  if (!appleTeamId) return withMissingTeamIdError(config);

  config.ios = {
    ...config.ios,
    appleTeamId,
    entitlements: {
      ...config.ios?.entitlements,
      'com.apple.security.application-groups': [`group.${config.ios?.bundleIdentifier}`],
    },
  };
  return withPlugins(config, [withExtensionAssets, '@bacons/apple-targets']);
};

export default withIosKeyboard;
