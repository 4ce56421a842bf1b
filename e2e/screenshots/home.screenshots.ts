import { expect, getButton, openApp, saveScreenshot, setDevSwitch, test } from '../support/app';
import { focusField, tapKeys } from '../support/keyboard';

test('captures Home in each keyboard status', async ({ page }) => {
  await openApp(page);

  for (const [status, text] of [
    ['notEnabled', 'is not enabled'],
    ['enabled', 'not selected'],
    ['active', 'is active'],
  ]) {
    await setDevSwitch(page, 'keyboardStatus', status);
    await expect(page.getByText(text)).toBeVisible();
    await saveScreenshot(page, `home-${status}`);
  }
});

test('captures Home while the keyboard is disabled', async ({ page }) => {
  await openApp(page, '/', { settings: { conversionEnabled: false } });

  await expect(getButton(page, 'Turn on Urdu typing')).toBeVisible();
  await saveScreenshot(page, 'home-disabled');
});

for (const platform of ['android', 'ios']) {
  test(`captures the ${platform} setup steps`, async ({ page }) => {
    await openApp(page, '/setup', { switches: { platform, keyboardStatus: 'notEnabled' } });
    await expect(getButton(page, 'Open keyboard settings')).toBeVisible();
    await saveScreenshot(page, `setup-${platform}-enable`);

    await setDevSwitch(page, 'keyboardStatus', 'enabled');
    await expect(page.getByLabel('1 of 3 steps done')).toBeVisible();
    await saveScreenshot(page, `setup-${platform}-select`);
  });
}

test('captures the practice step with the keyboard', async ({ page }) => {
  await openApp(page, '/setup');

  await focusField(page, 'Practice text');
  await tapKeys(page, 'aap kaise');

  await expect(page.getByLabel('Practice text')).toHaveValue('آپ کیسے');
  await saveScreenshot(page, 'setup-practice');
});

test('captures an unknown route', async ({ page }) => {
  await openApp(page, '/unknown');

  await expect(page.getByText('Page not found')).toBeVisible();
  await saveScreenshot(page, 'not-found');
});
