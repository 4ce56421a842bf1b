import { STORE_TRANSACTION } from '@tests/support/payments';
import { createDeviceBilling } from './device-billing';

let mockNativeModule;

jest.mock('../../../modules/store-billing', () => ({
  get StoreBilling() {
    return mockNativeModule;
  },
}));

test('reports the store as unavailable without the native module', async () => {
  mockNativeModule = null;

  expect(await createDeviceBilling().getPrice()).toBeNull();
});

test('buys the product that removes ads', async () => {
  mockNativeModule = { buyProduct: jest.fn() };

  await createDeviceBilling().buy();

  expect(mockNativeModule.buyProduct).toHaveBeenCalledWith('app.takhti.remove_ads');
});

test('reports only the transactions of that product', () => {
  mockNativeModule = { addListener: jest.fn() };
  const listener = jest.fn();
  createDeviceBilling().subscribe(listener);
  const [, emitUpdate] = mockNativeModule.addListener.mock.lastCall;

  emitUpdate({ productId: 'another.product', transaction: { id: '1' } });
  emitUpdate({ productId: 'app.takhti.remove_ads', transaction: STORE_TRANSACTION });

  expect(listener.mock.calls).toEqual([[STORE_TRANSACTION]]);
});
