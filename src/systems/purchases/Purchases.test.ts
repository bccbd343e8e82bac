import { createTestContext } from 'test/helpers/testDevice';
import { createPlantList } from '@/systems/lists/PlantLists';
import { getUnlockProduct, requestUnlock, syncEntitlement } from '@/systems/purchases/Purchases';
import { getQuotaStatus } from '@/systems/purchases/Quota';

const NOW = Date.UTC(2026, 5, 13);
const LOCKED_ENTITLEMENT = { unlocked: 0, productId: null, verifiedAt: null };
const UNLOCKED_ENTITLEMENT = {
  unlocked: 1,
  productId: 'app.florula.unlimited_lists',
  verifiedAt: NOW,
};

async function getEntitlement({ database }) {
  const [row] = await database.selectRows(
    'SELECT unlocked, productId, verifiedAt FROM entitlement'
  );
  return row;
}

beforeEach(() => {
  jest.useFakeTimers({ now: NOW });
});

test.each([
  ['purchase', { purchase: 'success' }],
  ['restore', { purchase: 'owned' }],
])('%s with %j saves the entitlement', async (request, state) => {
  const context = await createTestContext(state);

  expect(await requestUnlock(context, request)).toBe('purchased');
  expect(await getEntitlement(context)).toEqual(UNLOCKED_ENTITLEMENT);
});

test.each([
  ['purchase', { purchase: 'cancelled' }, 'cancelled'],
  ['purchase', { purchase: 'pending' }, 'pending'],
  ['purchase', { purchase: 'unavailable' }, 'unavailable'],
  ['purchase', { network: 'offline' }, 'offline'],
  ['restore', { purchase: 'success' }, 'notOwned'],
  ['restore', { purchase: 'owned', network: 'offline' }, 'offline'],
])('%s with %j is %s and leaves the app locked', async (request, state, expectedStatus) => {
  const context = await createTestContext(state);

  expect(await requestUnlock(context, request)).toBe(expectedStatus);
  expect(await getEntitlement(context)).toEqual(LOCKED_ENTITLEMENT);
});

test.each(['notOwned', 'unavailable'])(
  'a restore that is %s without a connection is offline',
  async (status) => {
    const context = await createTestContext({ network: 'offline' });
    jest.spyOn(context.services.billing, 'restore').mockResolvedValue({ status });

    expect(await requestUnlock(context, 'restore')).toBe('offline');
  }
);

test('a product that is unavailable without a connection is offline', async () => {
  const { services } = await createTestContext({ network: 'offline' });
  jest.spyOn(services.billing, 'getProduct').mockResolvedValue({ status: 'unavailable' });

  expect(await getUnlockProduct(services)).toEqual({ status: 'offline' });
});

test('syncEntitlement reports an approved purchase once', async () => {
  const context = await createTestContext({ purchase: 'approved' });

  expect(await syncEntitlement(context)).toBe(true);
  expect(await syncEntitlement(context)).toBe(false);
  expect(await getEntitlement(context)).toEqual(UNLOCKED_ENTITLEMENT);
});

test.each(['offline', 'unavailable', 'notOwned'])(
  'a store that answers %s does not remove the unlock',
  async (status) => {
    const context = await createTestContext();
    await requestUnlock(context, 'purchase');
    jest.spyOn(context.services.billing, 'getCurrentPurchase').mockResolvedValue({ status });
    jest.spyOn(context.services.billing, 'restore').mockResolvedValue({ status });

    await syncEntitlement(context);
    await requestUnlock(context, 'restore');

    expect(await getEntitlement(context)).toEqual(UNLOCKED_ENTITLEMENT);
  }
);

test('a list created after the purchase does not count toward the quota', async () => {
  const context = await createTestContext();
  await requestUnlock(context, 'purchase');

  const list = await createPlantList(context.database, { name: 'Ridge Walk' });

  expect(list.countsTowardQuota).toBe(false);
  expect(await getQuotaStatus(context.database)).toMatchObject({ createdFreeLists: 0 });
});
