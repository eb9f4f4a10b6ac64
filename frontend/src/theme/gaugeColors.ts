import type { ClearanceResult } from '../domain/clearance';

/** The bands of the clearance gauge in every theme. They carry no text, so they are brighter than the palettes' tones. */
export const GAUGE_COLORS: Record<ClearanceResult, string> = { fail: '#EF4444', warning: '#F59E0B', pass: '#10B981' };
