import { copyFileSync, readdirSync, rmSync } from 'node:fs';
import path from 'node:path';
import { build } from 'esbuild';
import { withDangerousMod, type ConfigPlugin } from 'expo/config-plugins';

const ENTRY_PATH = 'src/keyboard/ios/extension-entry.ts';
const LANGUAGE_DIRECTORY = 'assets/language';
const OUTPUT_DIRECTORY = 'targets/keyboard/assets';
const FONT_PATHS = [
  'node_modules/@expo-google-fonts/noto-nastaliq-urdu/400Regular/NotoNastaliqUrdu_400Regular.ttf',
  'node_modules/@expo-google-fonts/noto-naskh-arabic/400Regular/NotoNaskhArabic_400Regular.ttf',
];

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
  const languagePaths = readdirSync(path.join(projectRoot, LANGUAGE_DIRECTORY))
    .filter((fileName) => fileName.endsWith('.json'))
    .map((fileName) => path.join(LANGUAGE_DIRECTORY, fileName));
  for (const sourcePath of [...languagePaths, ...FONT_PATHS]) {
    copyFileSync(path.join(projectRoot, sourcePath), path.join(outputDirectory, path.basename(sourcePath)));
  }
}

/** Must precede @bacons/apple-targets, which gives the extension this team id and App Group. */
const withIosKeyboard: ConfigPlugin = (config) => {
  config.ios = {
    appleTeamId: process.env.APPLE_TEAM_ID,
    ...config.ios,
    entitlements: {
      ...config.ios?.entitlements,
      'com.apple.security.application-groups': [`group.${config.ios?.bundleIdentifier}`],
    },
  };
  return withDangerousMod(config, [
    'ios',
    async (modConfig) => {
      const { projectRoot } = modConfig.modRequest;
      await buildExtensionAssets(projectRoot, path.join(projectRoot, OUTPUT_DIRECTORY));
      return modConfig;
    },
  ]);
};

export default withIosKeyboard;
