import type { ProReason } from '../../domain/tierLimits';

export type ProRouteParams = {
  Pro: { reason?: ProReason };
};
