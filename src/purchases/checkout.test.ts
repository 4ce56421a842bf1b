import { EASYPAISA_ORDER, TestPaymentApp } from '@tests/support/payments';
import { startCheckout } from './checkout';
import { startPolling } from './payment-polling';

const DAY_MS = 86_400_000;
const STORE_ORDER = { method: 'store' };

let app;

beforeEach(() => {
  jest.useFakeTimers();
  app = new TestPaymentApp();
});

async function payUntilTimeout() {
  await startCheckout(app, EASYPAISA_ORDER);
  const stopPolling = startPolling(app, app.getLatestPurchase().id);
  await jest.advanceTimersByTimeAsync(180_000);
  stopPolling();
}

function countCharges() {
  return app.server.payments.length + app.billing.buy.mock.calls.length;
}

test.each([EASYPAISA_ORDER, STORE_ORDER])('starts no $method payment after a late paid', async (order) => {
  await payUntilTimeout();
  app.server.setLatestOutcome('paid');

  expect(await startCheckout(app, order)).toBe('alreadyPaid');
  expect(countCharges()).toBe(1);
});

test('starts no payment while the earlier one is pending on the server', async () => {
  await payUntilTimeout();

  expect(await startCheckout(app, EASYPAISA_ORDER)).toBe('earlierPaymentPending');
  expect(countCharges()).toBe(1);
});

test('starts no payment if the earlier one cannot be checked', async () => {
  await payUntilTimeout();
  app.server.isOnline = false;

  expect(await startCheckout(app, STORE_ORDER)).toBe('offline');
  expect(countCharges()).toBe(1);
});

test.each([EASYPAISA_ORDER, STORE_ORDER])(
  'starts no $method payment within a day of one whose outcome is unknown',
  async (order) => {
    await startCheckout(app, EASYPAISA_ORDER);
    app.server.setLatestOutcome('failed', 'timeout');
    jest.advanceTimersByTime(DAY_MS - 1);

    expect(await startCheckout(app, order)).toBe('earlierPaymentPending');
    expect(countCharges()).toBe(1);
  },
);

test('pays again a day after a payment whose outcome stayed unknown', async () => {
  await startCheckout(app, EASYPAISA_ORDER);
  app.server.setLatestOutcome('failed', 'timeout');
  jest.advanceTimersByTime(DAY_MS);

  await startCheckout(app, EASYPAISA_ORDER);

  expect(countCharges()).toBe(2);
});

test('pays again as soon as a timed-out payment expires', async () => {
  await payUntilTimeout();
  app.server.setLatestOutcome('failed', 'expired');

  await startCheckout(app, EASYPAISA_ORDER);

  expect(countCharges()).toBe(2);
});

test('pays again after a refusal', async () => {
  await startCheckout(app, EASYPAISA_ORDER);
  app.server.setLatestOutcome('failed', 'low_balance');

  await startCheckout(app, EASYPAISA_ORDER);

  expect(app.server.payments.map(({ status }) => status)).toEqual(['failed', 'pending']);
});

test('opens the store after a refusal even if the server is unreachable', async () => {
  app.server.refusalCode = 'unavailable';
  await startCheckout(app, EASYPAISA_ORDER);
  app.server.isOnline = false;

  expect(await startCheckout(app, STORE_ORDER)).toBe('submitted');
});

test('starts no Easy Paisa payment while a store purchase awaits approval', async () => {
  app.billing.buy.mockResolvedValue({ status: 'pending' });
  await startCheckout(app, STORE_ORDER);

  expect(await startCheckout(app, EASYPAISA_ORDER)).toBe('earlierPaymentPending');
});

test('opens the store again while a store purchase awaits approval', async () => {
  app.billing.buy.mockResolvedValue({ status: 'pending' });
  await startCheckout(app, STORE_ORDER);

  await startCheckout(app, STORE_ORDER);

  expect(app.billing.buy).toHaveBeenCalledTimes(2);
});

test('ignores a store approval request that has expired', async () => {
  app.billing.buy.mockResolvedValue({ status: 'pending' });
  await startCheckout(app, STORE_ORDER);
  jest.advanceTimersByTime(86_400_000);

  expect(await startCheckout(app, EASYPAISA_ORDER)).toBe('submitted');
});
