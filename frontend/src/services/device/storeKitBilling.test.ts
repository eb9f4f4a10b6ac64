import { EventEmitter } from 'expo';

import { createStoreKitBilling } from './storeKitBilling';

const YEARLY_ID = 'app.fendertag.pro.yearly';
const MONTHLY_ID = 'app.fendertag.pro.monthly';
const LIFETIME_ID = 'app.fendertag.pro.lifetime';
const FREE_TRIAL = { isFreeTrial: true, isEligible: true, period: { unit: 'week', value: 2 } };
const CANCELLED_RENEWAL = { willAutoRenew: false, isInBillingRetry: false };
const YESTERDAY_MS = Date.UTC(2027, 0, 6);

function buildTransaction(overrides = {}) {
  return {
    productId: MONTHLY_ID,
    isVerified: true,
    isRevoked: false,
    isUpgraded: false,
    isIntroductoryOffer: false,
    expiresAtMs: Date.UTC(2027, 0, 21),
    renewal: { willAutoRenew: true, isInBillingRetry: false },
    ...overrides,
  };
}

function createBilling(storeKit) {
  return createStoreKitBilling(storeKit, { getNow: () => new Date('2027-01-07T00:00:00.000Z') });
}

function readEntitlement(...transactions) {
  return createBilling({ getLatestTransactions: async () => transactions }).currentEntitlement();
}

function getPlans(...products) {
  return createBilling({ getProducts: async () => products }).getPlans();
}

function purchaseWithResult(result) {
  return createBilling({ purchaseProduct: async () => result }).purchase(MONTHLY_ID);
}

function createRejection(code) {
  return () => Promise.reject(Object.assign(new Error('StoreKit failed'), { code }));
}

describe('getPlans', () => {
  test('lists the products on sale in display order', async () => {
    const plans = await getPlans(
      { id: LIFETIME_ID, displayPrice: '59,99 €' },
      { id: YEARLY_ID, displayPrice: '19,99 €', introductoryOffer: FREE_TRIAL },
    );

    expect(plans).toEqual([
      { productId: YEARLY_ID, period: 'year', displayPrice: '19,99 €', trialDayCount: 14 },
      { productId: LIFETIME_ID, period: 'lifetime', displayPrice: '59,99 €', trialDayCount: null },
    ]);
  });

  test.each([{ isEligible: false }, { isFreeTrial: false }])(
    'offers no trial when the offer has %j',
    async (fields) => {
      const [plan] = await getPlans({ id: YEARLY_ID, introductoryOffer: { ...FREE_TRIAL, ...fields } });

      expect(plan.trialDayCount).toBeNull();
    },
  );

  test('rejects as unavailable when the storefront sells no product', async () => {
    await expect(getPlans()).rejects.toMatchObject({ code: 'unavailable' });
  });

  test('rejects as offline on a network error', async () => {
    const billing = createBilling({ getProducts: createRejection('ERR_NETWORK') });

    await expect(billing.getPlans()).rejects.toMatchObject({ code: 'offline' });
  });
});

describe('purchase', () => {
  test('starts the trial with the introductory offer', async () => {
    const transaction = buildTransaction({ isIntroductoryOffer: true });

    expect(await purchaseWithResult({ status: 'success', transaction })).toEqual({
      tier: 'trial',
      trialEndsAt: '2027-01-21T00:00:00.000Z',
      productId: MONTHLY_ID,
      verifiedAt: '2027-01-07T00:00:00.000Z',
    });
  });

  test.each([
    ['pending', 'pending'],
    ['userCancelled', 'cancelled'],
  ])('rejects status %s as %s', async (status, expectedCode) => {
    await expect(purchaseWithResult({ status })).rejects.toMatchObject({ code: expectedCode });
  });

  test.each([
    ['unverified', { isVerified: false }],
    ['expired', { expiresAtMs: YESTERDAY_MS, renewal: CANCELLED_RENEWAL }],
  ])('rejects an %s transaction as refused', async (_description, fields) => {
    const result = { status: 'success', transaction: buildTransaction(fields) };

    await expect(purchaseWithResult(result)).rejects.toMatchObject({ code: 'refused' });
  });

  test.each([
    ['ERR_NETWORK', 'offline'],
    ['ERR_TIMED_OUT', 'timeout'],
    ['ERR_PRODUCT_UNAVAILABLE', 'unavailable'],
    ['ERR_STORE', 'refused'],
  ])('rejects %s as %s', async (nativeCode, expectedCode) => {
    const billing = createBilling({ purchaseProduct: createRejection(nativeCode) });

    await expect(billing.purchase(MONTHLY_ID)).rejects.toMatchObject({ code: expectedCode });
  });
});

describe('currentEntitlement', () => {
  test('is Pro once the trial or a paid period has renewed', async () => {
    expect(await readEntitlement(buildTransaction())).toMatchObject({
      tier: 'pro',
      trialEndsAt: null,
      paidPeriod: { endsAt: '2027-01-21T00:00:00.000Z', willRenew: true },
    });
  });

  test('is Pro until the end of the period after a cancellation', async () => {
    expect(await readEntitlement(buildTransaction({ renewal: CANCELLED_RENEWAL }))).toMatchObject({
      tier: 'pro',
      paidPeriod: { endsAt: '2027-01-21T00:00:00.000Z', willRenew: false },
    });
  });

  test('is Pro until the end of a billing grace period', async () => {
    const renewal = { willAutoRenew: true, isInBillingRetry: true, gracePeriodEndsAtMs: Date.UTC(2027, 0, 22) };

    expect(await readEntitlement(buildTransaction({ expiresAtMs: YESTERDAY_MS, renewal }))).toMatchObject({
      tier: 'pro',
      paidPeriod: { endsAt: '2027-01-22T00:00:00.000Z', willRenew: false },
    });
  });

  test('prefers the one-time purchase to a subscription', async () => {
    const lifetime = buildTransaction({ productId: LIFETIME_ID, expiresAtMs: undefined, renewal: undefined });

    expect(await readEntitlement(buildTransaction(), lifetime)).toEqual({
      tier: 'pro',
      trialEndsAt: null,
      productId: LIFETIME_ID,
      verifiedAt: '2027-01-07T00:00:00.000Z',
    });
  });

  test('is free when nothing was bought', async () => {
    expect(await readEntitlement()).toMatchObject({ tier: 'free' });
  });

  test.each([
    ['a refund', { isRevoked: true }],
    ['an upgrade that replaced the transaction', { isUpgraded: true }],
    ['the expiry of a cancelled subscription', { expiresAtMs: Date.UTC(2027, 0, 7), renewal: CANCELLED_RENEWAL }],
    ['a failed renewal', { expiresAtMs: YESTERDAY_MS, renewal: { willAutoRenew: true, isInBillingRetry: true } }],
    ['30 days without the expected renewal', { expiresAtMs: Date.UTC(2026, 11, 8) }],
  ])('is free after %s', async (_description, fields) => {
    expect(await readEntitlement(buildTransaction(fields))).toMatchObject({ tier: 'free' });
  });

  test.each([
    ['is set to renew', {}],
    ['has no known status', { renewal: undefined }],
  ])('rejects as offline when an expired subscription %s', async (_description, fields) => {
    const transaction = buildTransaction({ expiresAtMs: YESTERDAY_MS, ...fields });

    await expect(readEntitlement(transaction)).rejects.toMatchObject({ code: 'offline' });
  });
});

describe('restore', () => {
  test('returns the entitlement that the sync downloaded', async () => {
    const transactions = [];
    const billing = createBilling({
      syncTransactions: async () => transactions.push(buildTransaction()),
      getLatestTransactions: async () => transactions,
    });

    expect(await billing.restore()).toMatchObject({ tier: 'pro' });
  });

  test('rejects as cancelled when the sign-in is dismissed', async () => {
    const billing = createBilling({ syncTransactions: createRejection('ERR_USER_CANCELLED') });

    await expect(billing.restore()).rejects.toMatchObject({ code: 'cancelled' });
  });
});

test('subscribe reports transaction updates until it is cancelled', () => {
  const storeKit = new EventEmitter();
  const listener = jest.fn();
  const unsubscribe = createBilling(storeKit).subscribe(listener);

  storeKit.emit('onTransactionUpdated');
  unsubscribe();
  storeKit.emit('onTransactionUpdated');

  expect(listener).toHaveBeenCalledTimes(1);
});
