import { rmSync } from 'node:fs';
import { copyProject, PREBUILD_ARGS, spawnExpoTool } from './support/prebuild';

let projectDirectory;

beforeAll(() => {
  projectDirectory = copyProject();
});

afterAll(() => rmSync(projectDirectory, { recursive: true }));

const runExpoWithoutTeamId = (args) => spawnExpoTool(projectDirectory, 'cli', args, '');

test('the app config loads without a warning', () => {
  expect(runExpoWithoutTeamId(['config'])).toMatchObject({ status: 0, stderr: '' });
});

test('an Android prebuild succeeds', () => {
  expect(runExpoWithoutTeamId([...PREBUILD_ARGS, '--platform', 'android']).status).toBe(0);
});

test('an iOS prebuild fails and names the setting', () => {
  expect(runExpoWithoutTeamId([...PREBUILD_ARGS, '--platform', 'ios'])).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('APPLE_TEAM_ID is not set'),
  });
});
