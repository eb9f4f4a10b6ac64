import { findMatchingVehicle, parseVin, parseYear } from './vehicle';

const SIXTEEN_CHARACTERS = '1J4FJ68S5SL12345';

test.each([1980, null])('parseVin accepts 16 characters when year is %s', (year) => {
  expect(parseVin(SIXTEEN_CHARACTERS, year)).toEqual({ ok: true, value: SIXTEEN_CHARACTERS });
});

test.each([
  ['1n6aa0ed4an123456', 2010, '1N6AA0ED4AN123456'],
  ['HLS30-12345', 1972, 'HLS3012345'],
  [' ', 2010, null],
])('parseVin normalizes "%s" for year %s to %s', (text, year, expectedVin) => {
  expect(parseVin(text, year)).toEqual({ ok: true, value: expectedVin });
});

test.each([
  [SIXTEEN_CHARACTERS, 1981],
  ['BNR34-123456', 1999],
  ['JLD12345C585', 1985],
  ['1N6AAOED4AN123456', 2010],
  ['123456789012345678', 1970],
  ['AB/123', 1970],
])('parseVin rejects "%s" for year %s', (text, year) => {
  expect(parseVin(text, year).ok).toBe(false);
});

test.each(['69', '19x9', '1700'])('parseYear rejects "%s"', (text) => {
  expect(parseYear(text).ok).toBe(false);
});

describe('findMatchingVehicle', () => {
  const marlin = { year: 1969, make: 'Marlin', model: 'Coupe', vin: 'A9M597X123456', chassisNumber: null };

  test('matches the same VIN under another name', () => {
    expect(findMatchingVehicle({ ...marlin, make: 'AMC' }, [marlin])).toBe(marlin);
  });

  test('matches year, make and model in any letter case', () => {
    expect(findMatchingVehicle({ ...marlin, make: 'MARLIN', vin: null }, [marlin])).toBe(marlin);
  });

  test('does not match two different vehicles that both lack a VIN', () => {
    expect(findMatchingVehicle({ ...marlin, year: 1970, vin: null }, [{ ...marlin, vin: null }])).toBeUndefined();
  });
});
