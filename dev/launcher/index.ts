import { spawnSync, type SpawnOptions } from 'node:child_process';
import { waitForPort } from './ports';
import { findMissingPrerequisite } from './prerequisites';
import { ProcessGroup } from './process-group';

const PORTS = {
  APP_PORT: process.env.APP_PORT ?? '8081',
  API_PORT: process.env.API_PORT ?? '8000',
  FAKE_SERVICES_PORT: process.env.FAKE_SERVICES_PORT ?? '8001',
};
const MANAGE_ARGS = ['-C', 'server', 'run', 'python', 'manage.py'];
const SERVER_OPTIONS: SpawnOptions = {
  // Only Expo reads the terminal, for its keyboard shortcuts.
  stdio: ['ignore', 'inherit', 'inherit'],
  env: { ...process.env, ...PORTS, DJANGO_SETTINGS_MODULE: 'dev.settings', PYTHONUNBUFFERED: '1' },
};

const processGroup = new ProcessGroup();

async function runServerCommand(...args: string[]): Promise<void> {
  const { status } = spawnSync('poetry', [...MANAGE_ARGS, ...args], SERVER_OPTIONS);
  if (status !== 0) await processGroup.stopAndExit(status ?? 1);
}

function startServerCommand(...args: string[]): void {
  processGroup.startProcess('poetry', [...MANAGE_ARGS, ...args], SERVER_OPTIONS);
}

async function startServer(): Promise<void> {
  // `npm run dev -- --reset` empties the database.
  await runServerCommand('prepare_dev_database', ...process.argv.slice(2));
  startServerCommand('run_fake_services');
  await waitForPort(PORTS.FAKE_SERVICES_PORT);
  await runServerCommand('fetch_news');
  startServerCommand('procrastinate', 'worker');
  // Listening on every interface lets a phone on the same network connect.
  startServerCommand('runserver', `0.0.0.0:${PORTS.API_PORT}`);
  await waitForPort(PORTS.API_PORT);
}

function startApp(): void {
  processGroup.startProcess(
    'expo',
    ['start', 'dev', '--dev-client', '--scheme', 'takhti', '--port', PORTS.APP_PORT],
    {
      stdio: 'inherit',
      env: {
        ...process.env,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_PUBLIC_API_PORT: PORTS.API_PORT,
      },
    },
  );
  console.log(`\nTakhti is starting at http://localhost:${PORTS.APP_PORT}\n`);
}

async function startDevStack(): Promise<void> {
  const missingPrerequisite = await findMissingPrerequisite(PORTS);
  if (missingPrerequisite) {
    console.error(missingPrerequisite);
    process.exit(1);
  }
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => processGroup.stopAndExit(0));
  await startServer();
  startApp();
}

void startDevStack();
