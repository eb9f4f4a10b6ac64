import { getLocales } from 'expo-localization';

import type { DeviceLocale } from '../../domain/settings';

export function readDeviceLocale(): DeviceLocale {
  const [{ languageTag, regionCode, decimalSeparator, currencyCode, measurementSystem }] = getLocales();
  return {
    languageTag,
    regionCode,
    decimalSeparator: decimalSeparator ?? '.',
    currency: currencyCode ?? 'USD',
    usesUsUnits: measurementSystem === null ? regionCode === 'US' : measurementSystem === 'us',
  };
}
