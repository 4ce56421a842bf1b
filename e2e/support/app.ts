import { readFileSync } from 'node:fs';
import { test as baseTest, expect } from '@playwright/test';
import { API_URL, SERVER_LOG_PATH } from './environment';

/** Chromium logs these for the requests that a test makes fail. */
const NETWORK_FAILURE = /^Failed to load resource|^WebSocket connection/;

function readServerLog() {
  return readFileSync(SERVER_LOG_PATH, 'utf8');
}

/** Fails a test whose page throws or logs an error or a warning, or during which the server logs an exception. */
export const test = baseTest.extend({
  page: async ({ page }, runTest) => {
    const problems = [];
    const serverLogOffset = readServerLog().length;
    page.on('pageerror', (error) => problems.push(error.stack));
    page.on('console', (message) => {
      const isProblem =
        ['error', 'warning'].includes(message.type()) && !NETWORK_FAILURE.test(message.text());
      if (isProblem) problems.push(message.text());
    });
    await runTest(page);
    expect(problems).toEqual([]);
    expect(readServerLog().slice(serverLogOffset)).not.toContain('Traceback');
  },
});

export { expect };

/** Writes MMKV's browser entries before the first page load only, so that a reload keeps later changes. */
async function seedStorage(page, storageId, valuesByKey) {
  await page.addInitScript(
    ([seedId, keyPrefix, entries]) => {
      if (sessionStorage.getItem(seedId)) return;
      sessionStorage.setItem(seedId, 'applied');
      for (const [key, value] of entries) localStorage.setItem(keyPrefix + key, value);
    },
    [crypto.randomUUID(), `${storageId}\\`, Object.entries(valuesByKey)],
  );
}

export async function seedRecords(page, storageId, recordsById) {
  const entries = Object.entries(recordsById).map(([id, record]) => [`v1:${id}`, JSON.stringify(record)]);
  await seedStorage(page, storageId, Object.fromEntries(entries));
}

/** Opens a route. By default the setup is complete and Takhti is the active keyboard. */
export async function openApp(page, path = '/', { settings = {}, switches = {} } = {}) {
  const settingEntries = Object.entries({ setupCompleted: true, ...settings });
  await seedRecords(
    page,
    'settings',
    Object.fromEntries(settingEntries.map(([name, value]) => [name, { [name]: value }])),
  );
  await seedStorage(page, 'dev-switches', { keyboardStatus: 'active', ...switches });
  await page.goto(path);
  await expect(getButton(page, 'Dev menu')).toBeVisible();
}

export function getButton(scope, name) {
  return scope.getByRole('button', { name, exact: true });
}

export async function setDevSwitch(page, id, value) {
  await page.evaluate(
    ([switchId, option]) => globalThis.devSwitchesById.get(switchId).setValue(option),
    [id, value],
  );
}

export async function setServerOutcomes(page, outcomes) {
  await page.request.put(`${API_URL}/dev/outcomes`, { data: outcomes, failOnStatusCode: true });
}

/** Saves `screenshots/<width>x<height>/<name>.png`. */
export async function saveScreenshot(page, name) {
  const { width, height } = page.viewportSize();
  await page.screenshot({
    path: `screenshots/${width}x${height}/${name}.png`,
    animations: 'disabled',
    style: '[aria-label="Dev menu"][role="button"] { display: none !important; }',
  });
}
