import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, realpathSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { PROJECT_ROOT } from './source-files';

export const APPLE_TEAM_ID = 'TESTTEAM01';

/** Prebuild can write to these. */
const COPIED_PATHS = [
  'app.json',
  'app.config.ts',
  'package.json',
  'tsconfig.json',
  'modules',
  'plugins',
  'targets',
];
const LINKED_PATHS = ['assets', 'node_modules', 'src'];

function runExpoTool(projectDirectory, toolName, args) {
  return execFileSync(
    process.execPath,
    [path.join(PROJECT_ROOT, 'node_modules/expo/bin', toolName), ...args],
    {
      cwd: projectDirectory,
      env: { ...process.env, APPLE_TEAM_ID, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      encoding: 'utf8',
      stdio: 'pipe',
    },
  );
}

/** Generates both native projects in a temporary copy of the project, and returns its directory. */
export function prebuildProjectCopy() {
  const directory = realpathSync(mkdtempSync(path.join(tmpdir(), 'takhti-prebuild-')));
  for (const name of COPIED_PATHS) {
    cpSync(path.join(PROJECT_ROOT, name), path.join(directory, name), { recursive: true });
  }
  for (const name of LINKED_PATHS) symlinkSync(path.join(PROJECT_ROOT, name), path.join(directory, name));
  runExpoTool(directory, 'cli', [
    'prebuild',
    '--no-install',
    '--template',
    './node_modules/expo/template.tgz',
  ]);
  return directory;
}

export function resolveAutolinkedModules(projectDirectory, platform) {
  return JSON.parse(
    runExpoTool(projectDirectory, 'autolinking', ['resolve', '--platform', platform, '--json']),
  ).modules;
}

/** Returns the Gradle project directory of every Expo module and React Native library. */
export function findAndroidLibraryDirectories(projectDirectory) {
  const expoProjects = resolveAutolinkedModules(projectDirectory, 'android').flatMap(
    ({ projects = [] }) => projects,
  );
  const { dependencies } = JSON.parse(
    runExpoTool(projectDirectory, 'autolinking', ['react-native-config', '--platform', 'android', '--json']),
  );
  const reactNativeProjects = Object.values(dependencies).map(({ platforms }) => platforms.android);
  return [...expoProjects, ...reactNativeProjects].map(({ sourceDir }) => sourceDir);
}
