import { spawn } from 'node:child_process';

const APP_PORT = process.env.APP_PORT ?? '8081';
const API_PORT = process.env.API_PORT ?? '8000';

spawn('expo', ['start', 'dev', '--dev-client', '--scheme', 'takhti', '--port', APP_PORT], {
  stdio: 'inherit',
  env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_PUBLIC_API_PORT: API_PORT },
});
