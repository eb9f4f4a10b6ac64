import { getLocales } from 'expo-localization';

import { readDeviceLocale } from './deviceLocale';

jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));

test('a locale without a region falls back to a period, US dollars and metric units', () => {
  getLocales.mockReturnValue([
    { languageTag: 'eo', regionCode: null, decimalSeparator: null, currencyCode: null, measurementSystem: null },
  ]);

  expect(readDeviceLocale()).toEqual({
    languageTag: 'eo',
    regionCode: null,
    decimalSeparator: '.',
    currency: 'USD',
    usesUsUnits: false,
  });
});
