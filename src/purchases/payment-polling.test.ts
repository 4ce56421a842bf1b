import { EASYPAISA_ORDER, TestPaymentApp } from '@tests/support/payments';
import { payWithEasypaisa } from './easypaisa-payment';
import { startPolling } from './payment-polling';

let app;

beforeEach(async () => {
  jest.useFakeTimers();
  app = new TestPaymentApp();
  await payWithEasypaisa(app, EASYPAISA_ORDER);
  app.server.requests = [];
  startPolling(app, app.getLatestPurchase().id);
});

afterEach(() => jest.clearAllTimers());

/** The clock advances while no timer fires, as in the background. */
function suspendApp(durationMs) {
  jest.setSystemTime(Date.now() + durationMs);
}

test('polls every five seconds', async () => {
  await jest.advanceTimersByTimeAsync(19_999);

  expect(app.server.requests).toHaveLength(3);
});

test('removes the ads when a poll returns paid', async () => {
  app.server.setLatestOutcome('paid');

  await jest.advanceTimersByTimeAsync(5_000);

  expect(app.areAdsRemoved()).toBe(true);
});

test('sends no request after a refusal', async () => {
  app.server.setLatestOutcome('failed', 'low_balance');

  await jest.advanceTimersByTimeAsync(60_000);

  expect(app.server.requests).toHaveLength(1);
});

test('stays pending through lost polls until the deadline', async () => {
  app.server.isOnline = false;

  await jest.advanceTimersByTimeAsync(179_999);

  expect(app.getLatestPurchase().status).toBe('pending');
});

test('times out after three minutes', async () => {
  await jest.advanceTimersByTimeAsync(180_000);

  expect(app.getLatestPurchase()).toMatchObject({ status: 'failed', failureReason: 'timeout' });
});

test('times out offline after a second lost poll at the deadline', async () => {
  app.server.isOnline = false;

  await jest.advanceTimersByTimeAsync(185_000);

  expect(app.getLatestPurchase()).toMatchObject({ status: 'failed', failureReason: 'timeout' });
});

test('checks once more when the deadline passed in the background', async () => {
  app.server.setLatestOutcome('paid');
  suspendApp(600_000);

  await jest.advanceTimersByTimeAsync(5_000);

  expect(app.getLatestPurchase().status).toBe('paid');
});

test('stays pending if the first poll after the deadline is lost', async () => {
  app.server.isOnline = false;
  suspendApp(600_000);

  await jest.advanceTimersByTimeAsync(5_000);

  expect(app.getLatestPurchase().status).toBe('pending');
});

test('does not time out on an answer that was requested before the deadline', async () => {
  app.apiClient.defaults.adapter = async () => {
    suspendApp(600_000);
    return { data: { status: 'pending' } };
  };

  await jest.advanceTimersByTimeAsync(5_000);

  expect(app.getLatestPurchase().status).toBe('pending');
});

test('sends no poll while another is in flight', async () => {
  app.apiClient.defaults.adapter = jest.fn(() => new Promise(() => {}));

  await jest.advanceTimersByTimeAsync(15_000);

  expect(app.apiClient.defaults.adapter).toHaveBeenCalledTimes(1);
});
