import type { StoreKitModule, StoreKitProduct } from '../../../modules/store-kit';
import type { Plan } from '../../domain/plans';
import { BillingError, type Billing, type BillingErrorCode } from '../billing';
import type { Clock } from '../clock';
import { resolveEntitlement } from './storeKitEntitlement';

/** The products in App Store Connect, in display order. */
const PRODUCTS: Pick<Plan, 'productId' | 'period'>[] = [
  { productId: 'app.fendertag.pro.yearly', period: 'year' },
  { productId: 'app.fendertag.pro.monthly', period: 'month' },
  { productId: 'app.fendertag.pro.lifetime', period: 'lifetime' },
];
const PRODUCT_IDS = PRODUCTS.map(({ productId }) => productId);

const DAY_COUNT_BY_UNIT = { day: 1, week: 7, month: 30, year: 365 };

const ERROR_CODES = new Map<unknown, BillingErrorCode>([
  ['ERR_USER_CANCELLED', 'cancelled'],
  ['ERR_TIMED_OUT', 'timeout'],
  ['ERR_NETWORK', 'offline'],
  ['ERR_PRODUCT_UNAVAILABLE', 'unavailable'],
]);

function throwBillingError(cause: { code?: unknown }): never {
  throw new BillingError(ERROR_CODES.get(cause.code) ?? 'refused', { cause });
}

function getTrialDayCount({ introductoryOffer: offer }: StoreKitProduct): number | null {
  return offer?.isFreeTrial && offer.isEligible ? offer.period.value * DAY_COUNT_BY_UNIT[offer.period.unit] : null;
}

export function createStoreKitBilling(storeKit: StoreKitModule, clock: Clock): Billing {
  async function readEntitlement() {
    const transactions = await storeKit.getLatestTransactions(PRODUCT_IDS).catch(throwBillingError);
    return resolveEntitlement(transactions, clock.getNow());
  }

  return {
    async getPlans() {
      const storeProducts = await storeKit.getProducts(PRODUCT_IDS).catch(throwBillingError);
      if (storeProducts.length === 0) throw new BillingError('unavailable');
      return PRODUCTS.flatMap(({ productId, period }) => {
        const product = storeProducts.find(({ id }) => id === productId);
        if (!product) return [];
        return { productId, period, displayPrice: product.displayPrice, trialDayCount: getTrialDayCount(product) };
      });
    },

    async purchase(productId) {
      const result = await storeKit.purchaseProduct(productId).catch(throwBillingError);
      if (result.status !== 'success') throw new BillingError(result.status === 'pending' ? 'pending' : 'cancelled');
      const entitlement = resolveEntitlement([result.transaction], clock.getNow());
      // StoreKit can answer with an old, unfinished transaction instead of selling a new period.
      if (entitlement.tier === 'free') throw new BillingError('refused');
      return entitlement;
    },

    async restore() {
      await storeKit.syncTransactions().catch(throwBillingError);
      return readEntitlement();
    },

    currentEntitlement: readEntitlement,

    subscribe(listener) {
      const subscription = storeKit.addListener('onTransactionUpdated', listener);
      return () => subscription.remove();
    },
  };
}
