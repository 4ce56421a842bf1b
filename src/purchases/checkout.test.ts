import { EASYPAISA_ORDER, TestPaymentApp } from '@tests/support/payments';
import { startCheckout } from './checkout';
import { startPolling } from './payment-polling';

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

  expect(await startCheckout(app, order, { isRepeatConfirmed: true })).toBe('alreadyPaid');
  expect(countCharges()).toBe(1);
});

test('starts no payment while the earlier one is pending on the server', async () => {
  await payUntilTimeout();

  expect(await startCheckout(app, EASYPAISA_ORDER, { isRepeatConfirmed: true })).toBe(
    'earlierPaymentPending',
  );
  expect(countCharges()).toBe(1);
});

test('starts no payment if the earlier one cannot be checked', async () => {
  await payUntilTimeout();
  app.server.isOnline = false;

  expect(await startCheckout(app, STORE_ORDER, { isRepeatConfirmed: true })).toBe('offline');
  expect(countCharges()).toBe(1);
});

test('requires confirmation while the earlier outcome is unknown', async () => {
  await payUntilTimeout();
  app.server.setLatestOutcome('failed', 'timeout');

  expect(await startCheckout(app, EASYPAISA_ORDER)).toBe('needsConfirmation');
  expect(countCharges()).toBe(1);
});

test('pays again after confirmation', async () => {
  await payUntilTimeout();
  app.server.setLatestOutcome('failed', 'timeout');

  await startCheckout(app, EASYPAISA_ORDER, { isRepeatConfirmed: true });

  expect(countCharges()).toBe(2);
});

test('pays again without confirmation after a refusal', async () => {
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

test('requires confirmation while a store purchase awaits approval', async () => {
  app.billing.buy.mockResolvedValue({ status: 'pending' });
  await startCheckout(app, STORE_ORDER);

  expect(await startCheckout(app, EASYPAISA_ORDER)).toBe('needsConfirmation');
});

test('ignores a store approval request that has expired', async () => {
  app.billing.buy.mockResolvedValue({ status: 'pending' });
  await startCheckout(app, STORE_ORDER);
  jest.advanceTimersByTime(86_400_000);

  expect(await startCheckout(app, EASYPAISA_ORDER)).toBe('submitted');
});
