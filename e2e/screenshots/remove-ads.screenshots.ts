import {
  expect,
  getButton,
  openApp,
  saveScreenshot,
  setDevSwitch,
  setServerOutcomes,
  test,
} from '../support/app';
import { API_URL } from '../support/environment';
import {
  advanceToTimeout,
  getAdBanner,
  startEasypaisaPayment,
  submitAccountNumber,
} from '../support/payments';

/** Waits until the screen has scrolled `expectedText` into view. */
async function captureState(page, name, expectedText) {
  const element = page.getByText(expectedText);
  await expect(element).toBeInViewport({ ratio: 1 });
  await element.hover({ trial: true });
  await saveScreenshot(page, `remove-ads-${name}`);
}

async function refuseNextPayment(page, status, code) {
  await page.route(`${API_URL}/pay/easypaisa`, (route) => route.fulfill({ status, json: { code } }), {
    times: 1,
  });
}

test('captures the Easy Paisa refusals', async ({ page }) => {
  await setServerOutcomes(page, { easypaisa: 'low_balance' });
  await openApp(page);
  await expect(getAdBanner(page)).toBeVisible();
  await saveScreenshot(page, 'remove-ads-banner');

  await getButton(page, 'Remove ads').click();
  await captureState(page, 'form', 'Pay Rs 300');

  await page.getByLabel('Mobile account number').fill('0300 123');
  await captureState(page, 'typing', 'Mobile account number');

  await getButton(page, 'Pay Rs 300').click();
  await captureState(page, 'invalid-number', /11 digits/);

  await refuseNextPayment(page, 400, 'price_mismatch');
  await submitAccountNumber(page);
  await captureState(page, 'price-changed', /Check the new price/);

  await refuseNextPayment(page, 429, 'rate_limited');
  await submitAccountNumber(page);
  await captureState(page, 'rate-limited', /Try again later/);

  await submitAccountNumber(page);
  await captureState(page, 'low-balance', /balance is too low/);
});

test('captures a late Easy Paisa payment', async ({ page }) => {
  await setServerOutcomes(page, { easypaisa: 'paid_late' });
  await page.clock.install();
  await openApp(page, '/remove-ads', { switches: { store: 'unavailable' } });
  await startEasypaisaPayment(page);
  await page.clock.fastForward('00:25');
  await captureState(page, 'pending', /approve the request/);

  await advanceToTimeout(page);
  await captureState(page, 'timeout', /didn’t confirm it in time/);

  await getButton(page, 'Pay Rs 300').click();
  await captureState(page, 'still-open', /come back after/);

  await setServerOutcomes(page, { easypaisa: 'paid' });
  await expect(async () => {
    await getButton(page, 'Restore').click();
    await expect(page.getByText('Ads removed')).toBeVisible({ timeout: 4_000 });
  }).toPass();
  await captureState(page, 'receipt', 'Ads removed');
});

test('captures the store states', async ({ page }) => {
  await openApp(page, '/remove-ads', { switches: { region: 'other', store: 'failure' } });
  await getButton(page, 'Pay $1.99').click();
  await captureState(page, 'store-failed', /couldn’t complete it/);

  await setDevSwitch(page, 'store', 'pending');
  await getButton(page, 'Pay $1.99').click();
  await captureState(page, 'store-pending', /purchase is approved/);

  await setDevSwitch(page, 'store', 'success');
  await captureState(page, 'store-receipt', 'Ads removed');

  await setDevSwitch(page, 'store', 'refund');
  await captureState(page, 'refunded', /money was returned/);
});

test('captures the states without a price', async ({ page }) => {
  const priceRequest = Promise.withResolvers();
  await page.route(`${API_URL}/pay/price`, priceRequest.resolve);
  await openApp(page, '/remove-ads', { switches: { network: 'offline' } });
  await getButton(page, 'Restore').click();
  await captureState(page, 'offline', 'Enter receipt code');

  await setDevSwitch(page, 'network', 'online');
  await setDevSwitch(page, 'store', 'unavailable');
  await page.reload();
  await captureState(page, 'loading', 'Restore');

  const priceRoute = await priceRequest.promise;
  await priceRoute.fulfill({ json: { amount: 300, currency: 'PKR', easypaisaAvailable: false } });
  await captureState(page, 'unavailable', 'Store purchase is unavailable');
});

test('captures the restore states', async ({ page }) => {
  await openApp(page, '/remove-ads');
  await expect(getButton(page, 'Pay Rs 300')).toBeVisible();
  await getButton(page, 'Restore').click();
  await captureState(page, 'nothing-to-restore', 'Enter receipt code');

  await getButton(page, 'Enter receipt code').click();
  await page.getByRole('textbox', { name: 'Receipt code' }).fill('7K2M-9QXD-4TBV-0HNC-58RW');
  await getButton(page, 'Restore purchase').click();
  await captureState(page, 'unknown-code', /No payment has this code/);
});
