import { formatLength } from '../domain/length';
import type { LengthUnit } from '../domain/settings';
import { useSetting } from '../store/settingsStore';
import { useServices } from './useServices';

/** The returned function's `unit` defaults to the length unit in Settings. */
export function useLengthFormatter(): (lengthMm: number, unit?: LengthUnit) => string {
  const { decimalSeparator } = useServices().locale;
  const defaultUnit = useSetting('lengthUnit');
  return (lengthMm, unit = defaultUnit) => formatLength(lengthMm, unit, decimalSeparator);
}
