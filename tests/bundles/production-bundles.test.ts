import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const EXPORT_TIMEOUT_MS = 1_200_000;

let outputDirectory;

beforeAll(() => {
  outputDirectory = mkdtempSync(path.join(tmpdir(), 'takhti-bundles-'));
  execFileSync('npx', ['expo', 'export', '--source-maps', 'external', '--output-dir', outputDirectory], {
    env: {
      ...process.env,
      NODE_ENV: 'production',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_PUBLIC_API_URL: 'https://api.example.com',
    },
  });
}, EXPORT_TIMEOUT_MS);

afterAll(() => rmSync(outputDirectory, { recursive: true }));

/** Reads the source map, because Hermes bytecode cannot be searched as text. */
function readProjectModulePaths(platform) {
  const bundleDirectory = path.join(outputDirectory, '_expo/static/js', platform);
  const sourceMapName = readdirSync(bundleDirectory).find((fileName) => fileName.endsWith('.map'));
  const { sources } = JSON.parse(readFileSync(path.join(bundleDirectory, sourceMapName), 'utf8'));
  return sources.filter((source) => !source.includes('node_modules'));
}

describe.each(['android', 'ios'])('the %s production bundle', (platform) => {
  test('holds the device services', () => {
    expect(readProjectModulePaths(platform)).toContain('/src/services/device-services.ts');
  });

  test('holds no module from dev/', () => {
    expect(readProjectModulePaths(platform).filter((source) => source.startsWith('/dev/'))).toEqual([]);
  });
});
