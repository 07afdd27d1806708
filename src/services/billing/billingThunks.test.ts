import { createSnowServices } from '../../../test/launchStore';
import { SECOND_MS } from '../clock/Clock';
import { createAppStore } from '../store/createAppStore';
import { entitlementRecord } from './billingSlice';
import { purchaseProduct, refreshEntitlement, STORE_REQUEST_TIMEOUT_MS } from './billingThunks';
import { getProductId } from './productId';

const PRODUCT = { productId: getProductId('2026-2027'), season: '2026-2027', price: '€1' };

function createEntitlement(season: string) {
  return { productId: getProductId(season), season, active: true, expiresAt: Infinity, lastCheckedAt: 0 };
}

function createContext() {
  jest.useFakeTimers();
  const services = createSnowServices({ entitlement: null });
  return { billing: services.billing, store: createAppStore(services) };
}

function resolveAfter<Value>(delayMs: number, value: Value) {
  return new Promise<Value>((resolve) => setTimeout(() => resolve(value), delayMs));
}

it('ignores a refresh that started before a purchase and ends after it', async () => {
  const { billing, store } = createContext();
  billing.getEntitlement = () => resolveAfter(SECOND_MS, null);

  store.dispatch(refreshEntitlement());
  await store.dispatch(purchaseProduct(PRODUCT));
  await jest.advanceTimersByTimeAsync(SECOND_MS);

  expect(store.getState().billing.entitlement?.active).toBe(true);
});

it('applies a purchase that completes after the timeout', async () => {
  const { billing, store } = createContext();
  const entitlement = createEntitlement(PRODUCT.season);
  billing.purchase = () => resolveAfter(2 * STORE_REQUEST_TIMEOUT_MS, { kind: 'purchased', entitlement });

  store.dispatch(purchaseProduct(PRODUCT));
  await jest.advanceTimersByTimeAsync(2 * STORE_REQUEST_TIMEOUT_MS);

  expect(store.getState().billing.entitlement).toEqual(entitlement);
});

it('clears the outcome of a purchase that is then refunded', async () => {
  const { billing, store } = createContext();
  await store.dispatch(purchaseProduct(PRODUCT));
  billing.getEntitlement = async () => null;

  await store.dispatch(refreshEntitlement());

  expect(store.getState().billing.outcome).toBeNull();
});

it('keeps a pending outcome through a refresh that finds no purchase', async () => {
  const { billing, store } = createContext();
  billing.purchase = async () => ({ kind: 'pending' });
  await store.dispatch(purchaseProduct(PRODUCT));

  await store.dispatch(refreshEntitlement());

  expect(store.getState().billing.outcome).toBe('pending');
});

it('sends one purchase for a double tap', async () => {
  const { billing, store } = createContext();
  jest.spyOn(billing, 'purchase');

  await Promise.all([store.dispatch(purchaseProduct(PRODUCT)), store.dispatch(purchaseProduct(PRODUCT))]);

  expect(billing.purchase).toHaveBeenCalledTimes(1);
});

it('keeps the entitlement of an earlier season when the current season has no purchase', async () => {
  const { store } = createContext();
  store.dispatch(entitlementRecord.createRestoreAction(createEntitlement('2025-2026')));

  await store.dispatch(refreshEntitlement());

  expect(store.getState().billing.entitlement).toEqual(createEntitlement('2025-2026'));
});

it('refreshes the stored season when it is later than that of the tables', async () => {
  const { billing, store } = createContext();
  jest.spyOn(billing, 'getEntitlement');
  store.dispatch(entitlementRecord.createRestoreAction(createEntitlement('2027-2028')));

  await store.dispatch(refreshEntitlement());

  expect(billing.getEntitlement).toHaveBeenCalledWith('2027-2028');
});

it('finds the purchase of the tables in use after a later season is refunded', async () => {
  const { billing, store } = createContext();
  const entitlement = createEntitlement(PRODUCT.season);
  billing.getEntitlement = async (season) => (season === PRODUCT.season ? entitlement : null);
  store.dispatch(entitlementRecord.createRestoreAction({ ...createEntitlement('2027-2028'), active: false }));

  await store.dispatch(refreshEntitlement());

  expect(store.getState().billing.entitlement).toEqual(entitlement);
});
