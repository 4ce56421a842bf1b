import { expect, getButton, openApp, setDevSwitch, test } from './support/app';

async function openSports(page) {
  await page.getByRole('tab', { name: 'Sports' }).click();
  await expect(page.getByRole('link').first()).toBeVisible();
}

test('check 11: shows cached Sports headlines with the saved-at banner offline', async ({ page }) => {
  await openApp(page, '/news');
  await openSports(page);
  const [headline] = (await page.getByRole('link').first().innerText()).split('\n');

  await setDevSwitch(page, 'network', 'offline');
  await page.reload();
  await openSports(page);

  await expect(page.getByText(/Saved at \d/)).toBeVisible();
  await expect(page.getByText(headline)).toBeVisible();
});

test('loads the headlines on Retry once the connection is back', async ({ page }) => {
  await openApp(page, '/news', { switches: { network: 'offline' } });
  await expect(page.getByText("Couldn't load news")).toBeVisible();

  await setDevSwitch(page, 'network', 'online');
  await getButton(page, 'Retry').click();

  await expect(page.getByRole('link').first()).toBeVisible();
});
