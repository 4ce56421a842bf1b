import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, AppState } from 'react-native';
import { SETTINGS_STORE } from '@/persistence/settings-store';
import { FakePaymentServer } from '@tests/support/payment-server';
import { createBillingMock, STORE_TRANSACTION } from '@tests/support/payments';
import { createTestServices, pressButton, renderApp } from '@tests/support/render-app';

const RECEIPT_CODE = 'ABCD-EFGH-JKMN-PQRS-TV01';

let server;
let billing;
let services;

beforeEach(() => {
  AppState.addEventListener.mockClear();
  server = new FakePaymentServer();
  billing = createBillingMock();
  services = createTestServices({ textSharing: { copyText: jest.fn().mockResolvedValue() } });
  services.purchases = { ...services.purchases, billing, isRegionPakistan: () => true };
  services.apiClient.defaults.adapter = server.handleRequest;
});

function renderScreen() {
  return renderApp('/remove-ads', services);
}

async function payWithEasypaisa(account = '0300-1234567') {
  await fireEvent.changeText(screen.getByLabelText('Mobile account number'), account);
  await pressButton('Pay Rs 300');
}

async function payWithStore() {
  await fireEvent.press(screen.getByRole('radio', { name: 'Store purchase, $1.99' }));
  await pressButton('Pay $1.99');
}

async function submitReceiptCode(code) {
  await pressButton('Restore');
  await pressButton('Enter receipt code');
  await fireEvent.changeText(screen.getByLabelText('Receipt code'), code);
  await pressButton('Restore purchase');
}

function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

test('hides Easy Paisa outside Pakistan', async () => {
  services.purchases.isRegionPakistan = () => false;

  await renderScreen();

  expect(screen.getByRole('radio')).toHaveAccessibleName('Store purchase, $1.99');
});

test('hides Easy Paisa when the server has switched it off', async () => {
  server.price.easypaisaAvailable = false;

  await renderScreen();

  expect(screen.queryByText(/Easy Paisa/)).toBeNull();
});

test('marks the store as unavailable beside Easy Paisa', async () => {
  billing.getPrice.mockResolvedValue(null);

  await renderScreen();

  expect(screen.getByRole('radio', { name: 'Store purchase, unavailable' })).toBeDisabled();
});

test('explains that no method is available', async () => {
  billing.getPrice.mockResolvedValue(null);
  services.purchases.isRegionPakistan = () => false;

  await renderScreen();

  expect(screen.getByText('Store purchase is unavailable')).toBeOnTheScreen();
});

test('loads the price again on Retry', async () => {
  server.isOnline = false;
  await renderScreen();
  server.isOnline = true;

  await pressButton('Retry');

  expect(screen.getByRole('button', { name: 'Pay Rs 300' })).toBeEnabled();
});

test('refuses an incomplete account number', async () => {
  await renderScreen();

  await payWithEasypaisa('0300 123');

  expect(screen.getByRole('alert')).toHaveTextContent(/11 digits/);
  expect(server.payments).toEqual([]);
});

test('counts down while the payment is pending', async () => {
  await renderScreen();
  await payWithEasypaisa();

  await advanceTime(25_000);

  expect(screen.getByRole('timer')).toHaveTextContent('2:35');
});

test('copies the receipt code after a payment', async () => {
  await renderScreen();
  await payWithEasypaisa();
  server.setLatestOutcome('paid');
  await advanceTime(5_000);

  await pressButton('Copy');

  expect(services.textSharing.copyText).toHaveBeenCalledWith(RECEIPT_CODE);
});

test.each([
  ['low_balance', /balance is too low/],
  ['no_account', /has no Easy Paisa account/],
])('explains the failure %s', async (reason, expectedText) => {
  await renderScreen();
  await payWithEasypaisa();
  server.setLatestOutcome('failed', reason);

  await advanceTime(5_000);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test.each([
  ['paid', undefined, /^Ads removed/],
  ['failed', 'declined', /^Payment failed/],
])('announces the status %s to a screen reader', async (status, reason, expectedMessage) => {
  await renderScreen();
  await payWithEasypaisa();
  server.setLatestOutcome(status, reason);

  await advanceTime(5_000);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    expect.stringMatching(expectedMessage),
  );
});

test('offers the new price after a price change', async () => {
  await renderScreen();
  server.price.amount = 1200;

  await payWithEasypaisa();

  expect(screen.getByText('The price has changed')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Pay Rs 1,200' })).toBeEnabled();
});

test('confirms a payment that completes after the user has left the screen', async () => {
  await renderScreen();
  await payWithEasypaisa();
  await pressButton('Back');
  server.setLatestOutcome('paid');

  await advanceTime(5_000);

  expect(screen.getByText('Payment confirmed. The ads are gone.')).toBeOnTheScreen();
});

test('checks the payment as soon as the user returns from the wallet app', async () => {
  await renderScreen();
  await payWithEasypaisa();
  server.setLatestOutcome('paid');

  await act(async () => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('active')));

  expect(screen.getByText('Ads removed')).toBeOnTheScreen();
});

test('shows the receipt code of a payment that timed out', async () => {
  await renderScreen();
  await payWithEasypaisa();
  server.setLatestOutcome('failed', 'timeout');

  await advanceTime(5_000);

  expect(screen.getByText(RECEIPT_CODE)).toBeOnTheScreen();
});

test('says when to come back if the user pays again after a timeout', async () => {
  await renderScreen();
  jest.setSystemTime(new Date(2025, 0, 5, 16, 20));
  await payWithEasypaisa();
  server.setLatestOutcome('failed', 'timeout');
  await advanceTime(5_000);

  await pressButton('Pay Rs 300');

  expect(screen.getByText(/come back after 4:20 PM, 6 Jan/)).toBeOnTheScreen();
});

test('shows the receipt of a store purchase', async () => {
  await renderScreen();

  await payWithStore();

  expect(screen.getByText(STORE_TRANSACTION.id)).toBeOnTheScreen();
});

test('opens the store once for a double tap', async () => {
  billing.buy.mockReturnValue(new Promise(() => {}));
  await renderScreen();

  await payWithStore();
  await pressButton('Pay $1.99');

  expect(billing.buy).toHaveBeenCalledTimes(1);
});

test('shows no error for a cancelled store purchase', async () => {
  billing.buy.mockResolvedValue({ status: 'cancelled' });
  await renderScreen();

  await payWithStore();

  expect(screen.queryByRole('alert')).toBeNull();
  expect(screen.getByRole('button', { name: 'Pay $1.99' })).toBeEnabled();
});

test('reports a failed store purchase', async () => {
  billing.buy.mockRejectedValue(new Error('Unverified transaction'));
  await renderScreen();

  await payWithStore();

  expect(screen.getByRole('alert')).toHaveTextContent('Purchase failed');
});

test('reports a store purchase that awaits approval', async () => {
  billing.buy.mockResolvedValue({ status: 'pending' });
  await renderScreen();

  await payWithStore();

  expect(screen.getByRole('alert')).toHaveTextContent('Waiting for the store');
});

test('removes the ads when the store reports an approved purchase', async () => {
  await renderScreen();
  const [emitTransaction] = billing.subscribe.mock.lastCall;

  await act(() => emitTransaction(STORE_TRANSACTION));

  expect(screen.getByText('Ads removed')).toBeOnTheScreen();
});

test('restores a purchase from its receipt code', async () => {
  server.addPayment({ status: 'paid' });
  await renderScreen();

  await submitReceiptCode(RECEIPT_CODE.toLowerCase());

  expect(screen.getByText('Ads removed')).toBeOnTheScreen();
});

test('refuses an unknown receipt code', async () => {
  await renderScreen();

  await submitReceiptCode(RECEIPT_CODE);

  expect(screen.getByText(/No payment has this code/)).toBeOnTheScreen();
});

test('offers no payment if the ads are removed but the purchase record is missing', async () => {
  services.stores.getStore(SETTINGS_STORE).updateSettings({ adsRemoved: true });

  await renderScreen();

  expect(screen.queryByRole('button', { name: /^Pay/ })).toBeNull();
});
