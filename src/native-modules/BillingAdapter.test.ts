import { NativeModules } from 'react-native';
import { takeLoggedErrors } from 'test/helpers/loggedErrors';

const nativeModule = {
  getDisplayPrice: jest.fn(),
  purchaseProduct: jest.fn(),
  restorePurchase: jest.fn(),
  getPurchaseStatus: jest.fn(),
  onPurchasesChanged: jest.fn(),
};

// The spec looks the native module up when it is loaded.
NativeModules.NativeBilling = nativeModule;
const billing = require('@/native-modules/BillingAdapter').createBillingAdapter();

function createNativeError(code, message) {
  return Object.assign(new Error(message), { code });
}

test('getProduct returns the price that the store formatted', async () => {
  nativeModule.getDisplayPrice.mockResolvedValueOnce('5,99 €');

  expect(await billing.getProduct()).toEqual({ status: 'available', displayPrice: '5,99 €' });
});

test.each([
  ['purchase', 'purchaseProduct'],
  ['restore', 'restorePurchase'],
  ['getCurrentPurchase', 'getPurchaseStatus'],
])('%s calls %s with the product id', async (methodName, nativeMethodName) => {
  nativeModule[nativeMethodName].mockResolvedValueOnce('purchased');

  const result = await billing[methodName]();

  expect(nativeModule[nativeMethodName]).toHaveBeenCalledWith('app.florula.unlimited_lists');
  expect(result).toEqual({ status: 'purchased', productId: 'app.florula.unlimited_lists' });
});

test.each(['pending', 'cancelled', 'notOwned'])(
  'the status %s has no product id',
  async (status) => {
    nativeModule.purchaseProduct.mockResolvedValueOnce(status);

    expect(await billing.purchase()).toEqual({ status });
  }
);

test('a rejection with the code offline is an expected result', async () => {
  nativeModule.purchaseProduct.mockRejectedValueOnce(
    createNativeError('offline', 'responseCode 12')
  );

  expect(await billing.purchase()).toEqual({ status: 'offline' });
});

test('any other rejection is logged and reported as unavailable', async () => {
  nativeModule.getDisplayPrice.mockRejectedValueOnce(
    createNativeError('unavailable', 'responseCode 3')
  );

  expect(await billing.getProduct()).toEqual({ status: 'unavailable' });
  expect(takeLoggedErrors()).toEqual([expect.stringContaining('responseCode 3')]);
});

test('unsubscribing removes the native listener', () => {
  const subscription = { remove: jest.fn() };
  nativeModule.onPurchasesChanged.mockReturnValueOnce(subscription);

  const unsubscribeFromStore = billing.subscribeToChanges(jest.fn());
  unsubscribeFromStore();

  expect(subscription.remove).toHaveBeenCalledTimes(1);
});
