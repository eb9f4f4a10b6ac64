import type { Entitlement } from '../domain/entitlement';
import { UserFacingError } from '../domain/errors';
import type { Plan } from '../domain/plans';

/** The app store. A method that has no answer rejects with `BillingError`, which never changes the tier. */
export interface Billing {
  getPlans: () => Promise<Plan[]>;
  /** Shows the store's payment sheet, and resolves once the purchase is verified. */
  purchase: (productId: string) => Promise<Entitlement>;
  /** Reloads the account's purchases, which can prompt for a sign-in. */
  restore: () => Promise<Entitlement>;
  /** Never prompts. Its tier is `free` when nothing was bought, or after an expiry or a refund. */
  currentEntitlement: () => Promise<Entitlement>;
  /** Calls `listener` when the store reports a renewal, a refund or an approval. Returns the unsubscribe function. */
  subscribe: (listener: () => void) => () => void;
}

const USER_MESSAGES = {
  cancelled: 'Cancelled. You weren’t charged.',
  pending: 'Your purchase is waiting for approval. Pro starts as soon as the store confirms it.',
  refused: 'The store declined that. Check your store account and payment method, then try again.',
  offline: 'The store can’t be reached. Try again when you have a signal.',
  timeout: 'The store took too long to answer. Try again, or use Restore purchases if you were charged.',
  unavailable: 'Purchases aren’t available in this version of Fendertag.',
};

export type BillingErrorCode = keyof typeof USER_MESSAGES;

export class BillingError extends UserFacingError {
  readonly code: BillingErrorCode;

  constructor(code: BillingErrorCode, options?: ErrorOptions) {
    super(`Billing request failed with code ${code}`, USER_MESSAGES[code], options);
    this.name = 'BillingError';
    this.code = code;
  }
}
