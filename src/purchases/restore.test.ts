import { EASYPAISA_ORDER, STORE_TRANSACTION, TestPaymentApp } from '@tests/support/payments';
import { payWithEasypaisa } from './easypaisa-payment';
import { recheckPurchases, redeemReceiptCode, restorePurchases } from './restore';
import { buyFromStore } from './store-purchase';

const REVOKED_TRANSACTION = { ...STORE_TRANSACTION, isRevoked: true };

let app;

beforeEach(() => {
  app = new TestPaymentApp();
});

async function completePayment(status, reason) {
  await payWithEasypaisa(app, EASYPAISA_ORDER);
  app.server.setLatestOutcome(status, reason);
  await recheckPurchases(app);
}

function corruptStorage(storage) {
  for (const key of storage.getAllKeys()) storage.set(key, '{"');
  app.reopenStores();
}

test.each(['timeout', 'declined'])('restores a payment that became paid after %s', async (reason) => {
  await completePayment('failed', reason);
  app.server.setLatestOutcome('paid');

  expect(await restorePurchases(app)).toBe('restored');
});

test('restores a transaction that the store downloads', async () => {
  app.billing.restore.mockImplementation(async () => {
    app.billing.getLatestTransaction.mockResolvedValue(STORE_TRANSACTION);
  });

  expect(await restorePurchases(app)).toBe('restored');
});

test('finds nothing to restore on a new installation', async () => {
  expect(await restorePurchases(app)).toBe('nothingToRestore');
});

test('reports a timed-out payment as still unconfirmed', async () => {
  await completePayment('failed', 'timeout');

  expect(await restorePurchases(app)).toBe('stillUnconfirmed');
});

test('keeps an outcome unknown if the server no longer has the payment', async () => {
  await completePayment('failed', 'timeout');
  app.server.payments = [];

  await recheckPurchases(app);

  expect(app.getLatestPurchase().failureReason).toBe('timeout');
});

test('reports a failed restore if the server is unreachable', async () => {
  await completePayment('failed', 'timeout');
  app.server.isOnline = false;

  expect(await restorePurchases(app)).toBe('restoreFailed');
});

test('reports a failed restore if the store is unreachable', async () => {
  app.billing.restore.mockRejectedValue(new Error('Network Error'));

  expect(await restorePurchases(app)).toBe('restoreFailed');
});

test('keeps the ads removed while offline', async () => {
  await completePayment('paid');
  app.server.isOnline = false;

  await recheckPurchases(app);

  expect(app.areAdsRemoved()).toBe(true);
});

test('keeps a purchase paid if the server no longer has it', async () => {
  await completePayment('paid');
  app.server.payments = [];

  await recheckPurchases(app);

  expect(app.getLatestPurchase().status).toBe('paid');
});

test('keeps the ads removed if the store reports no transaction', async () => {
  await buyFromStore(app);

  await recheckPurchases(app);

  expect(app.areAdsRemoved()).toBe(true);
});

test('shows the ads again after a reversal', async () => {
  await completePayment('paid');
  app.server.setLatestOutcome('failed', 'reversed');

  await recheckPurchases(app);

  expect(app.getLatestPurchase().status).toBe('refunded');
  expect(app.areAdsRemoved()).toBe(false);
});

test('shows the ads again after a store refund', async () => {
  await buyFromStore(app);
  app.billing.getLatestTransaction.mockResolvedValue(REVOKED_TRANSACTION);

  await recheckPurchases(app);

  expect(app.areAdsRemoved()).toBe(false);
});

test('keeps the ads removed after a refund while another purchase is paid', async () => {
  await completePayment('paid');
  await buyFromStore(app);
  app.server.setLatestOutcome('failed', 'reversed');

  await recheckPurchases(app);

  expect(app.areAdsRemoved()).toBe(true);
});

test('repairs a corrupted adsRemoved setting offline', async () => {
  await completePayment('paid');
  corruptStorage(app.settingsStorage);
  app.server.isOnline = false;

  await recheckPurchases(app);

  expect(app.areAdsRemoved()).toBe(true);
});

test('keeps the ads removed if the paid record is corrupted and another purchase was refunded', async () => {
  app.billing.getLatestTransaction.mockResolvedValue(REVOKED_TRANSACTION);
  await completePayment('paid');
  corruptStorage(app.purchaseStorage);

  await recheckPurchases(app);

  expect(app.areAdsRemoved()).toBe(true);
});

test('removes the ads for the receipt code of a paid payment', async () => {
  const { ref } = app.server.addPayment({ status: 'paid' });

  await redeemReceiptCode(app, ref);

  expect(app.areAdsRemoved()).toBe(true);
});

test('saves one purchase for a receipt code that is redeemed twice', async () => {
  const { ref } = app.server.addPayment({ status: 'paid' });

  await Promise.all([redeemReceiptCode(app, ref), redeemReceiptCode(app, ref)]);

  expect(app.purchaseStore.getRecords()).toHaveLength(1);
});

test.each([
  [{ status: 'pending' }, 'notPaid'],
  [{ status: 'failed', reason: 'low_balance' }, 'notPaid'],
  [{ status: 'failed', reason: 'reversed' }, 'refunded'],
])('refuses the receipt code of the payment %j', async (fields, expectedResult) => {
  const { ref } = app.server.addPayment(fields);

  expect(await redeemReceiptCode(app, ref)).toBe(expectedResult);
  expect(app.areAdsRemoved()).toBe(false);
});

test('removes the ads when the payment of an entered code is paid late', async () => {
  const { ref } = app.server.addPayment({ status: 'failed', reason: 'timeout' });
  await redeemReceiptCode(app, ref);
  app.server.setLatestOutcome('paid');

  await recheckPurchases(app);

  expect(app.areAdsRemoved()).toBe(true);
});

test('does not call a receipt code unknown while offline', async () => {
  app.server.isOnline = false;

  expect(await redeemReceiptCode(app, '7K2M9QXD4TBV0HNC58R1')).toBe('offline');
});
