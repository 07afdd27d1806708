import NetInfo from '@react-native-community/netinfo';
import { createNativeBillingService } from './createNativeBillingService';
import { NativeStoreBilling } from './NativeStoreBilling';

jest.mock('@react-native-community/netinfo', () => ({ fetch: jest.fn() }));
jest.mock('./NativeStoreBilling', () => ({
  NativeStoreBilling: {
    getPrice: jest.fn(),
    getPurchases: jest.fn(),
    launchPurchase: jest.fn(),
    finishPurchase: jest.fn(),
    syncPurchases: jest.fn(),
    onPurchasesUpdated: jest.fn(),
  },
}));

const SEASON = '2026-2027';
const PRODUCT_ID = 'app.wingclock.season.2026_2027';
const NOW_MS = Date.parse('2027-01-09T06:00:00Z');
const ONE_YEAR_AGO_MS = Date.parse('2026-01-09T06:00:00Z');
const ENTITLEMENT = {
  productId: PRODUCT_ID,
  season: SEASON,
  active: true,
  expiresAt: Date.parse('2027-11-01T08:30:00Z'),
  lastCheckedAt: NOW_MS,
};

const store = jest.mocked(NativeStoreBilling);
const billing = createNativeBillingService(() => NOW_MS);

function createPurchase(overrides = {}) {
  return {
    purchaseId: 'purchase-1',
    productId: PRODUCT_ID,
    state: 'purchased',
    purchasedAtMs: Date.parse('2026-11-01T08:30:00Z'),
    isFinished: true,
    ...overrides,
  };
}

function setPurchases(...purchaseOverrides) {
  store.getPurchases.mockResolvedValue(purchaseOverrides.map(createPurchase));
}

function createStoreError(code) {
  return Object.assign(new Error(code), { code });
}

beforeEach(() => {
  jest.resetAllMocks();
  NetInfo.fetch.mockResolvedValue({ isConnected: true });
  store.getPrice.mockResolvedValue('€29.99');
  setPurchases();
});

it("returns the season's product with the store's price", async () => {
  expect(await billing.getProduct(SEASON)).toEqual({
    productId: PRODUCT_ID,
    season: SEASON,
    price: '€29.99',
  });
});

it('forwards purchase updates until unsubscribed', () => {
  const listener = jest.fn();
  const remove = jest.fn();
  store.onPurchasesUpdated.mockReturnValue({ remove });

  billing.subscribeToPurchaseUpdates(listener)();

  expect(store.onPurchasesUpdated).toHaveBeenCalledWith(listener);
  expect(remove).toHaveBeenCalledTimes(1);
});

describe('getEntitlement', () => {
  it("expires one year after the store's purchase date", async () => {
    setPurchases({});

    expect(await billing.getEntitlement(SEASON)).toEqual(ENTITLEMENT);
  });

  it('expires on 28 February after a purchase on 29 February', async () => {
    setPurchases({ purchasedAtMs: Date.parse('2028-02-29T12:00:00Z') });

    expect((await billing.getEntitlement(SEASON)).expiresAt).toBe(Date.parse('2029-02-28T12:00:00Z'));
  });

  it('uses the latest of two purchases', async () => {
    setPurchases({ purchasedAtMs: ONE_YEAR_AGO_MS }, {});

    expect(await billing.getEntitlement(SEASON)).toEqual(ENTITLEMENT);
  });

  it("ignores another season's purchase", async () => {
    setPurchases({ productId: 'app.wingclock.season.2025_2026' });

    expect(await billing.getEntitlement(SEASON)).toBeNull();
  });

  it('grants nothing for a pending purchase', async () => {
    setPurchases({ state: 'pending' });

    expect(await billing.getEntitlement(SEASON)).toBeNull();
  });

  it('is inactive after a refund', async () => {
    setPurchases({ state: 'revoked' });

    expect(await billing.getEntitlement(SEASON)).toEqual({ ...ENTITLEMENT, active: false });
  });

  it('stays active when only a later duplicate purchase is refunded', async () => {
    setPurchases({ state: 'revoked', purchasedAtMs: NOW_MS }, {});

    expect(await billing.getEntitlement(SEASON)).toEqual(ENTITLEMENT);
  });

  it('rejects for an unverified purchase', async () => {
    setPurchases({ state: 'unverified' });

    await expect(billing.getEntitlement(SEASON)).rejects.toThrow('Signature verification failed');
  });

  it('returns a cached purchase while offline', async () => {
    NetInfo.fetch.mockResolvedValue({ isConnected: false });
    setPurchases({});

    expect(await billing.getEntitlement(SEASON)).toEqual(ENTITLEMENT);
  });

  it.each([false, null])('rejects for an empty list when isConnected is %s', async (isConnected) => {
    NetInfo.fetch.mockResolvedValue({ isConnected });

    await expect(billing.getEntitlement(SEASON)).rejects.toThrow('Store unreachable');
  });

  it('rejects for an empty list on a network without internet access', async () => {
    store.getPrice.mockRejectedValue(createStoreError('play.12'));

    await expect(billing.getEntitlement(SEASON)).rejects.toThrow('play.12');
  });

  it('finds a purchase that is listed only once the store is reachable', async () => {
    setPurchases({});
    store.getPurchases.mockResolvedValueOnce([]);

    expect(await billing.getEntitlement(SEASON)).toEqual(ENTITLEMENT);
  });
});

describe('finishing', () => {
  it.each([
    ['a purchase completed while the app was closed', {}],
    ["another season's purchase", { productId: 'app.wingclock.season.2025_2026' }],
    ['a refund', { state: 'revoked' }],
  ])('finishes %s', async (_description, overrides) => {
    setPurchases({ isFinished: false, ...overrides });

    await billing.getEntitlement(SEASON);

    expect(store.finishPurchase).toHaveBeenCalledWith('purchase-1');
  });

  it('skips finished, pending and unverified purchases', async () => {
    setPurchases({}, { state: 'pending', isFinished: false }, { state: 'unverified', isFinished: false });

    await billing.getEntitlement(SEASON);

    expect(store.finishPurchase).not.toHaveBeenCalled();
  });

  it('grants the entitlement when finishing fails', async () => {
    setPurchases({ isFinished: false });
    store.finishPurchase.mockRejectedValue(createStoreError('play.12'));

    expect(await billing.getEntitlement(SEASON)).toEqual(ENTITLEMENT);
  });
});

describe('purchase', () => {
  it('returns the entitlement', async () => {
    store.launchPurchase.mockResolvedValue(createPurchase({ isFinished: false }));

    expect(await billing.purchase(PRODUCT_ID)).toEqual({ kind: 'purchased', entitlement: ENTITLEMENT });
  });

  it('finishes the transaction', async () => {
    store.launchPurchase.mockResolvedValue(createPurchase({ isFinished: false }));

    await billing.purchase(PRODUCT_ID);

    expect(store.finishPurchase).toHaveBeenCalledWith('purchase-1');
  });

  it.each([
    ['pending', 'a deferred StoreKit purchase', null],
    ['pending', 'a pending Google Play purchase', createPurchase({ state: 'pending' })],
    ['refused', 'a revoked transaction', createPurchase({ state: 'revoked' })],
  ])('is %s for %s', async (kind, _description, storePurchase) => {
    store.launchPurchase.mockResolvedValue(storePurchase);

    expect(await billing.purchase(PRODUCT_ID)).toEqual({ kind });
  });

  it.each([
    ['cancelled', 'play.1'],
    ['cancelled', 'storeKit.userCancelled'],
    ['refused', 'play.3'],
    ['refused', 'play.4'],
    ['refused', 'storeKit.purchaseError'],
    ['refused', 'storeKit.notAvailableInStorefront'],
  ])('is %s for error code %s', async (kind, code) => {
    store.launchPurchase.mockRejectedValue(createStoreError(code));

    expect(await billing.purchase(PRODUCT_ID)).toEqual({ kind });
  });

  it.each(['play.-1', 'play.2', 'play.6', 'play.12', 'storeKit.other'])(
    'rejects for error code %s',
    async (code) => {
      store.launchPurchase.mockRejectedValue(createStoreError(code));

      await expect(billing.purchase(PRODUCT_ID)).rejects.toThrow(code);
    },
  );

  it('rejects for an unverified transaction and leaves it unfinished', async () => {
    store.launchPurchase.mockResolvedValue(createPurchase({ state: 'unverified', isFinished: false }));

    await expect(billing.purchase(PRODUCT_ID)).rejects.toThrow('Signature verification failed');
    expect(store.finishPurchase).not.toHaveBeenCalled();
  });

  it.each(['purchased', 'pending'])('does not charge again for a %s product', async (state) => {
    setPurchases({ state });

    expect(await billing.purchase(PRODUCT_ID)).toMatchObject({ kind: state });
    expect(store.launchPurchase).not.toHaveBeenCalled();
  });

  it.each([
    ['refunded', { state: 'revoked' }],
    ['lapsed', { purchasedAtMs: ONE_YEAR_AGO_MS }],
  ])('sells a %s product again', async (_description, overrides) => {
    setPurchases(overrides);
    store.launchPurchase.mockResolvedValue(createPurchase());

    expect(await billing.purchase(PRODUCT_ID)).toEqual({ kind: 'purchased', entitlement: ENTITLEMENT });
  });

  it('returns the earlier purchase when Google Play reports the item as owned', async () => {
    setPurchases({});
    store.getPurchases.mockResolvedValueOnce([]);
    store.launchPurchase.mockRejectedValue(createStoreError('play.7'));

    expect(await billing.purchase(PRODUCT_ID)).toEqual({ kind: 'purchased', entitlement: ENTITLEMENT });
  });

  it('is refused when the item that Google Play reports as owned has lapsed', async () => {
    setPurchases({ purchasedAtMs: ONE_YEAR_AGO_MS });
    store.launchPurchase.mockRejectedValue(createStoreError('play.7'));

    expect(await billing.purchase(PRODUCT_ID)).toEqual({ kind: 'refused' });
  });
});

describe('restore', () => {
  it('returns a purchase that synchronisation delivers', async () => {
    store.syncPurchases.mockImplementation(async () => setPurchases({}));

    expect(await billing.restore(SEASON)).toEqual(ENTITLEMENT);
  });

  it('returns null when a reachable store lists no purchase', async () => {
    expect(await billing.restore(SEASON)).toBeNull();
  });

  it('returns the purchase on the device when the sign-in prompt is dismissed', async () => {
    setPurchases({});
    store.syncPurchases.mockRejectedValue(createStoreError('storeKit.userCancelled'));

    expect(await billing.restore(SEASON)).toEqual(ENTITLEMENT);
  });

  it('rejects when synchronisation fails', async () => {
    store.syncPurchases.mockRejectedValue(createStoreError('storeKit.other'));

    await expect(billing.restore(SEASON)).rejects.toThrow('storeKit.other');
  });
});
