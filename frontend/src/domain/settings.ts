import type { WeightUnit } from './weight';

export const LENGTH_UNITS = ['mm', 'in'] as const;
export type LengthUnit = (typeof LENGTH_UNITS)[number];

export interface DeviceLocale {
  /** A BCP 47 tag, such as `en-US`. */
  languageTag: string;
  regionCode: string | null;
  decimalSeparator: string;
  currency: string;
  usesUsUnits: boolean;
}

/** Preferences of this device. They are not synced. */
export interface Settings {
  garageMode: boolean;
  hideMoney: boolean;
  lengthUnit: LengthUnit;
  weightUnit: WeightUnit;
  currency: string;
  activeProjectId: string | null;
}

export function createDefaultSettings(locale: DeviceLocale): Settings {
  return {
    garageMode: false,
    hideMoney: false,
    lengthUnit: locale.usesUsUnits ? 'in' : 'mm',
    weightUnit: locale.usesUsUnits ? 'lb' : 'kg',
    currency: locale.currency,
    activeProjectId: null,
  };
}
