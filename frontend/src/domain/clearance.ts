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

/** Keeps the marker of a value that is off the scale inside the gauge. */
const GAUGE_INSET = 0.04;

/** Returns where `valueMm` lies on a gauge from 0 to 1 whose middle third is the warning band. */
export function getGaugePosition(valueMm: number, minMm: number): number {
  const position = (1 + (valueMm - minMm) / WARNING_MARGIN_MM) / 3;
  return Math.min(Math.max(position, GAUGE_INSET), 1 - GAUGE_INSET);
}
