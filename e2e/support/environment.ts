import path from 'node:path';

const appPort = Number(process.env.TAKHTI_E2E_PORT ?? 18_080);
const apiPort = appPort + 1;

export const APP_URL = `http://localhost:${appPort}`;
export const API_URL = `http://localhost:${apiPort}`;
/** Not the console, because the tests make the server log provider and translation failures. */
export const SERVER_LOG_PATH = path.resolve('test-results/server.log');

/** The tests empty their database, so it is a sibling of the development one. */
function getDatabaseUrl() {
  const url = new URL(process.env.DATABASE_URL ?? 'postgres:///takhti_dev');
  url.pathname += '_e2e';
  return url.href;
}

export const SERVER_ENVIRONMENT = {
  APP_PORT: String(appPort),
  API_PORT: String(apiPort),
  FAKE_SERVICES_PORT: String(appPort + 2),
  DATABASE_URL: getDatabaseUrl(),
  SERVER_LOG_PATH,
};
