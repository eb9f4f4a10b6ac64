/** A way to buy Pro, as the store offers it to this account. */
export interface Plan {
  productId: string;
  /** The store's localized price, such as `$2.99`. */
  displayPrice: string;
  period: 'month' | 'year' | 'lifetime';
  /** The length of the free trial, or null when the plan has none or the account has used it. */
  trialDayCount: number | null;
}
