import type { ClearanceCheck } from './records';

export type ClearanceResult = ClearanceCheck['result'];

/** In order of increasing clearance. */
export const CLEARANCE_RESULTS: ClearanceResult[] = ['fail', 'warning', 'pass'];

export const CLEARANCE_RESULT_LABELS: Record<ClearanceResult, string> = {
  fail: 'Fail',
  warning: 'Warning',
  pass: 'Pass',
};

/** A value that exceeds the minimum by less than this is a warning. */
export const WARNING_MARGIN_MM = 3;

function convertToMicrometres(lengthMm: number): number {
  return Math.round(lengthMm * 1000);
}

export function suggestClearanceResult({ valueMm, minMm }: Pick<ClearanceCheck, 'valueMm' | 'minMm'>): ClearanceResult {
  if (minMm === null) return 'pass';
  // Compare integer micrometres: minMm + 3 is inexact in floating point.
  const marginMicrometres = convertToMicrometres(valueMm) - convertToMicrometres(minMm);
  if (marginMicrometres < 0) return 'fail';
  return marginMicrometres < convertToMicrometres(WARNING_MARGIN_MM) ? 'warning' : 'pass';
}
