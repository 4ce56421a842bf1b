import { expect, getButton, openApp, setDevSwitch, setServerOutcomes, test } from './support/app';
import { API_URL } from './support/environment';
import {
  advanceToTimeout,
  getAdBanner,
  startEasypaisaPayment,
  submitAccountNumber,
} from './support/payments';

const PURCHASE_KEY_PREFIX = 'purchases\\';

async function openRemoveAds(page, easypaisaOutcome) {
  await setServerOutcomes(page, { easypaisa: easypaisaOutcome });
  await page.clock.install();
  await openApp(page);
  await expect(getAdBanner(page)).toBeVisible();
  await getButton(page, 'Remove ads').click();
}

async function readPurchases(page) {
  const entries = await page.evaluate(() => Object.entries(localStorage));
  return entries.filter(([key]) => key.startsWith(PURCHASE_KEY_PREFIX)).map(([, json]) => JSON.parse(json));
}

async function waitForServerStatus(page, expectedStatus) {
  const [{ providerRef }] = await readPurchases(page);
  await expect
    .poll(async () => (await page.request.get(`${API_URL}/pay/easypaisa/${providerRef}`)).json())
    .toMatchObject({ status: expectedStatus });
}

async function expectHomeWithoutAds(page) {
  await expect(page.getByRole('heading', { name: 'Takhti' })).toBeVisible();
  await expect(getButton(page, 'Remove ads')).toBeHidden();
  await expect(getAdBanner(page)).toBeHidden();
}

test('shows a banner on Home, Quick Messages and News, but not in Settings', async ({ page }) => {
  await openApp(page);

  for (const [name, expectedCount] of Object.entries({ Home: 1, Messages: 1, News: 1, Settings: 0 })) {
    await page.getByRole('tab', { name, exact: true }).click();
    await expect(getAdBanner(page)).toHaveCount(expectedCount);
  }
});

test('check 12: removes the ads after a paid Easy Paisa payment', async ({ page }) => {
  await openRemoveAds(page, 'paid');

  await submitAccountNumber(page, '+92 300 1234567');
  await expect(page.getByText('Ads removed')).toBeVisible();
  await getButton(page, 'Back').click();

  await expectHomeWithoutAds(page);
  expect(await readPurchases(page)).toMatchObject([
    { method: 'easypaisa', status: 'paid', amount: 300, currency: 'PKR' },
  ]);
});

test('check 12: fails the payment and keeps the ads when the provider never answers', async ({ page }) => {
  await openRemoveAds(page, 'never_answers');

  await startEasypaisaPayment(page);
  await advanceToTimeout(page);
  await getButton(page, 'Back').click();

  await expect(getAdBanner(page)).toBeVisible();
  expect(await readPurchases(page)).toMatchObject([{ status: 'failed' }]);
});

test('removes the ads on the next launch when the payment is paid after the timeout', async ({ page }) => {
  await openRemoveAds(page, 'paid_late');
  await startEasypaisaPayment(page);
  await advanceToTimeout(page);
  await setServerOutcomes(page, { easypaisa: 'paid' });
  await waitForServerStatus(page, 'paid');

  await page.goto('/');

  await expectHomeWithoutAds(page);
});

test('resumes a pending payment after a restart', async ({ page }) => {
  await openRemoveAds(page, 'paid_late');
  await startEasypaisaPayment(page);

  await page.reload();
  await expect(page.getByText('Waiting for your approval')).toBeVisible();
  await setDevSwitch(page, 'easypaisa', 'paid');

  await expect(page.getByText('Ads removed')).toBeVisible();
});

test('recovers a payment whose POST responses were all lost', async ({ page }) => {
  await page.route(`${API_URL}/pay/easypaisa`, async (route) => {
    if (route.request().method() !== 'POST') return route.continue();
    await route.fetch();
    return route.abort();
  });
  await openRemoveAds(page, 'paid');
  // The POST must reach the server before the clock passes the resend period.
  await Promise.all([
    page.waitForEvent('requestfailed', (request) => request.method() === 'POST'),
    submitAccountNumber(page),
  ]);
  await expect(page.getByText('Sending your request')).toBeVisible();

  await page.clock.fastForward('01:00');

  await expect(page.getByText('Ads removed')).toBeVisible();
});

test('restores a purchase from its copied receipt code after a reinstall', async ({ page }) => {
  await openRemoveAds(page, 'paid');
  await submitAccountNumber(page);
  await getButton(page, 'Copy').click();
  const receiptCode = await page.evaluate(() => navigator.clipboard.readText());
  await page.evaluate(() => localStorage.clear());
  await page.reload();

  await getButton(page, 'Restore').click();
  await getButton(page, 'Enter receipt code').click();
  await page.getByRole('textbox', { name: 'Receipt code' }).fill(receiptCode);
  await getButton(page, 'Restore purchase').click();

  await expect(page.getByText('Ads removed')).toBeVisible();
});

test('shows the ads again after the payment is reversed', async ({ page }) => {
  await openRemoveAds(page, 'paid');
  await submitAccountNumber(page);
  await expect(page.getByText('Ads removed')).toBeVisible();
  await setServerOutcomes(page, { easypaisa: 'reversed' });
  await waitForServerStatus(page, 'failed');

  await page.goto('/');

  await expect(getAdBanner(page)).toBeVisible();
  expect(await readPurchases(page)).toMatchObject([{ status: 'refunded' }]);
});
