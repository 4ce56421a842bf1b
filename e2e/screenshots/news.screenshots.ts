import { expect, getButton, openApp, saveScreenshot, setDevSwitch, test } from '../support/app';
import { API_URL } from '../support/environment';

test('captures the news states', async ({ page }) => {
  await page.route(`${API_URL}/news?category=international`, () => {});
  await page.route(`${API_URL}/news?category=sports`, (route) => route.fulfill({ json: [] }));
  await openApp(page, '/news', { switches: { network: 'offline' } });
  await expect(getButton(page, 'Retry')).toBeVisible();
  await saveScreenshot(page, 'news-error');

  await setDevSwitch(page, 'network', 'online');
  await getButton(page, 'Retry').click();
  await expect(page.getByRole('link').first()).toBeVisible();
  await saveScreenshot(page, 'news');

  await page.getByRole('tab', { name: 'International' }).click();
  await saveScreenshot(page, 'news-loading');

  await page.getByRole('tab', { name: 'Sports' }).click();
  await expect(page.getByText('No stories yet')).toBeVisible();
  await saveScreenshot(page, 'news-empty');

  await setDevSwitch(page, 'network', 'offline');
  await page.getByRole('tab', { name: 'National', exact: true }).click();
  await expect(page.getByText(/Saved at/)).toBeVisible();
  await saveScreenshot(page, 'news-offline');
});
