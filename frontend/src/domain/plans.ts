/** A way to buy Pro, as the store offers it to this account. */
export interface Plan {
  productId: string;
  /** The store's localized price, such as `$2.99`. */
  displayPrice: string;
  period: 'month' | 'year' | 'lifetime';
  /** The length of the free trial, or null when the plan has none or the account has used it. */
  trialDayCount: number | null;
}

export const PLAN_PERIOD_LABELS: Record<Plan['period'], string> = {
  month: 'Monthly',
  year: 'Yearly',
  lifetime: 'Lifetime',
};

export function describePlanPrice({ displayPrice, period }: Plan): string {
  return period === 'lifetime' ? `${displayPrice} once` : `${displayPrice} a ${period}`;
}

export function describePlanTerms(plan: Plan): string {
  if (plan.period === 'lifetime') return `You pay ${describePlanPrice(plan)}. There is no subscription.`;
  const renewal = `${describePlanPrice(plan)}, renewing until you cancel in your store account.`;
  if (plan.trialDayCount === null) return renewal;
  return `Free for ${plan.trialDayCount} days, then ${renewal} Cancel at least a day before the trial ends and you pay nothing.`;
}

export function getPurchaseLabel(plan: Plan): string {
  return plan.trialDayCount === null
    ? `Get Pro for ${describePlanPrice(plan)}`
    : `Start ${plan.trialDayCount}-day free trial`;
}
