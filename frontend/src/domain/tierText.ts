import { millisecondsInDay } from 'date-fns/constants';

import { toCalendarDate } from './calendarDate';
import type { Entitlement } from './entitlement';
import type { Formatters } from './formatters';
import { joinDetails } from './text';
import { FREE_PART_LIMIT, FREE_PROJECT_LIMIT, type TierUsage } from './tierLimits';

/** Returns "18 of 25 parts", after the build count when that is over its limit. */
export function describeUsage(
  { projectCount, partCount }: TierUsage,
  { formatNumber, formatCount }: Formatters,
): string {
  return joinDetails(
    projectCount > FREE_PROJECT_LIMIT && `${formatNumber(projectCount)} of ${formatCount(FREE_PROJECT_LIMIT, 'build')}`,
    `${formatNumber(partCount)} of ${formatCount(FREE_PART_LIMIT, 'part')}`,
  );
}

/** Says how long an entitlement that is active at `now` lasts. A started day of the trial counts as a whole day. */
export function describeActiveEntitlement(
  { tier, trialEndsAt, paidPeriod }: Entitlement,
  now: Date,
  { formatCount, formatDate }: Formatters,
): string {
  if (tier === 'trial' && trialEndsAt) {
    const dayCount = Math.ceil((Date.parse(trialEndsAt) - now.getTime()) / millisecondsInDay);
    return `Free trial, ${formatCount(dayCount, 'day')} left`;
  }
  if (!paidPeriod || new Date(paidPeriod.endsAt) <= now) return 'Active';
  const endDate = formatDate(toCalendarDate(new Date(paidPeriod.endsAt)));
  return paidPeriod.willRenew ? `Renews ${endDate}` : `Active until ${endDate}`;
}
