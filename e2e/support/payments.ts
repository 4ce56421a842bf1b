import { expect, getButton } from './app';

export function getAdBanner(page) {
  return page.getByRole('button', { name: /^Ad: / });
}

export async function submitAccountNumber(page, account = '0300 1234567') {
  await page.getByLabel('Mobile account number').fill(account);
  await getButton(page, 'Pay Rs 300').click();
}

export async function startEasypaisaPayment(page, account) {
  await submitAccountNumber(page, account);
  await expect(page.getByText('Waiting for your approval')).toBeVisible();
}

/** Requires `page.clock.install()` before the app opens. */
export async function advanceToTimeout(page) {
  await page.clock.fastForward('03:00');
  await expect(page.getByText(/didn’t confirm it in time/)).toBeVisible();
}
