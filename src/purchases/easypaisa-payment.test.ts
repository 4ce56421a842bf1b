import { EASYPAISA_ORDER, TestPaymentApp } from '@tests/support/payments';
import { checkPayment, payWithEasypaisa, recordPayment } from './easypaisa-payment';

const DAY_MS = 86_400_000;

let app;

beforeEach(() => {
  jest.useFakeTimers();
  app = new TestPaymentApp();
});

async function payAndLoseMessage(lostPostMessage) {
  app.server.lostPostMessage = lostPostMessage;
  await payWithEasypaisa(app, EASYPAISA_ORDER);
  app.server.lostPostMessage = null;
}

async function restartAndCheckAfter(elapsedMs) {
  jest.setSystemTime(Date.now() + elapsedMs);
  app.reopenStores();
  await checkPayment(app, app.getLatestPurchase());
}

function readStoredPurchases() {
  return app.purchaseStorage.getAllKeys().map(app.purchaseStorage.getString).join();
}

test('saves the attempt before sending the POST', async () => {
  let purchaseAtPost;
  app.apiClient.defaults.adapter = (request) => {
    if (request.method === 'post') purchaseAtPost = app.getLatestPurchase();
    return app.server.handleRequest(request);
  };

  await payWithEasypaisa(app, EASYPAISA_ORDER);

  expect(purchaseAtPost).toMatchObject({ id: app.server.payments[0].key, status: 'pending' });
});

test('keeps the ads while the payment is pending', async () => {
  await payWithEasypaisa(app, EASYPAISA_ORDER);

  expect(app.areAdsRemoved()).toBe(false);
});

test('starts one payment for concurrent calls', async () => {
  await Promise.all([payWithEasypaisa(app, EASYPAISA_ORDER), payWithEasypaisa(app, EASYPAISA_ORDER)]);

  expect(app.server.payments).toHaveLength(1);
});

test('saves no attempt while offline', async () => {
  app.server.isOnline = false;

  expect(await payWithEasypaisa(app, EASYPAISA_ORDER)).toBe('offline');
  expect(app.getLatestPurchase()).toBeUndefined();
});

test.each([
  ['price_mismatch', 'priceChanged'],
  ['rate_limited', 'rateLimited'],
])('discards the attempt after the refusal %s', async (refusalCode, expectedResult) => {
  app.server.refusalCode = refusalCode;

  expect(await payWithEasypaisa(app, EASYPAISA_ORDER)).toBe(expectedResult);
  expect(app.getLatestPurchase()).toBeUndefined();
});

test('fails at once if the method is unavailable', async () => {
  app.server.refusalCode = 'unavailable';

  await payWithEasypaisa(app, EASYPAISA_ORDER);

  expect(app.getLatestPurchase()).toMatchObject({ status: 'failed', failureReason: 'unavailable' });
});

test.each(['request', 'response'])('charges once when it resumes after a lost %s', async (lostMessage) => {
  await payAndLoseMessage(lostMessage);

  await restartAndCheckAfter(20_000);

  expect(app.server.payments.map(({ ref }) => ref)).toEqual([app.getLatestPurchase().providerRef]);
});

test.each([60_000, DAY_MS, -DAY_MS])(
  'starts no charge for an unsent attempt %d ms later',
  async (elapsedMs) => {
    await payAndLoseMessage('request');

    await restartAndCheckAfter(elapsedMs);

    expect(app.server.payments).toEqual([]);
    expect(app.getLatestPurchase().status).toBe('failed');
  },
);

test('finds a payment whose response was lost a day ago', async () => {
  await payAndLoseMessage('response');
  app.server.setLatestOutcome('paid');

  await restartAndCheckAfter(DAY_MS);

  expect(app.areAdsRemoved()).toBe(true);
});

test('erases the account number when the server acknowledges the payment', async () => {
  await payWithEasypaisa(app, EASYPAISA_ORDER);

  expect(readStoredPurchases()).not.toContain(EASYPAISA_ORDER.account);
});

test('erases the account number after the resend period, even offline', async () => {
  await payAndLoseMessage('request');
  app.server.isOnline = false;

  await restartAndCheckAfter(60_000);

  expect(readStoredPurchases()).not.toContain(EASYPAISA_ORDER.account);
});

test('treats a captive portal page as no answer', async () => {
  await payWithEasypaisa(app, EASYPAISA_ORDER);
  app.apiClient.defaults.adapter = async () => ({ data: '<html>Sign in to Wi-Fi</html>' });

  expect(await checkPayment(app, app.getLatestPurchase())).toBe('unreachable');
});

test.each([
  ['paid', { status: 'paid' }, { status: 'failed', reason: 'timeout' }],
  ['refunded', { status: 'failed', reason: 'reversed' }, { status: 'paid' }],
])('stays %s when an older answer arrives late', async (expectedStatus, newerAnswer, olderAnswer) => {
  await payWithEasypaisa(app, EASYPAISA_ORDER);
  const purchase = app.getLatestPurchase();

  recordPayment(app, purchase, { ref: purchase.providerRef, ...newerAnswer });
  recordPayment(app, purchase, { ref: purchase.providerRef, ...olderAnswer });

  expect(app.getLatestPurchase().status).toBe(expectedStatus);
});
