import { spawnSync } from 'node:child_process';
import { cpSync, mkdtempSync, realpathSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { PROJECT_ROOT } from './source-files';

export const APPLE_TEAM_ID = 'TESTTEAM01';
export const PREBUILD_ARGS = ['prebuild', '--no-install', '--template', './node_modules/expo/template.tgz'];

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

/** Returns the exit status and the output, also of a command that fails. */
export function spawnExpoTool(projectDirectory, toolName, args, appleTeamId = APPLE_TEAM_ID) {
  return spawnSync(process.execPath, [path.join(PROJECT_ROOT, 'node_modules/expo/bin', toolName), ...args], {
    cwd: projectDirectory,
    env: { ...process.env, APPLE_TEAM_ID: appleTeamId, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    encoding: 'utf8',
  });
}

function runExpoTool(projectDirectory, toolName, args) {
  const { status, stdout, stderr } = spawnExpoTool(projectDirectory, toolName, args);
  if (status !== 0) throw new Error(`expo ${toolName} exited with status ${status}: ${stderr}`);
  return stdout;
}

/** Returns the temporary directory that holds the copy. */
export function copyProject() {
  const directory = realpathSync(mkdtempSync(path.join(tmpdir(), 'takhti-prebuild-')));
  for (const name of COPIED_PATHS) {
    cpSync(path.join(PROJECT_ROOT, name), path.join(directory, name), { recursive: true });
  }
  for (const name of LINKED_PATHS) symlinkSync(path.join(PROJECT_ROOT, name), path.join(directory, name));
  return directory;
}

/** Generates both native projects in a temporary copy of the project, and returns its directory. */
export function prebuildProjectCopy() {
  const directory = copyProject();
  runExpoTool(directory, 'cli', PREBUILD_ARGS);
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
