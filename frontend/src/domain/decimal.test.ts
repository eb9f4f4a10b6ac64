import { assert, constantFrom, integer, property } from 'fast-check';

import { formatMoneyInput, parseMoney } from './money';
import { parseQuantity } from './quantity';
import { formatWeightInput, parseWeight, WEIGHT_UNITS } from './weight';

const separators = constantFrom('.', ',');

test.each([
  ['11.5', 'lb', 5216],
  ['2,5', 'kg', 2500],
  ['500 g', 'lb', 500],
  ['2 LBS', 'kg', 907],
  ['0', 'kg', 0],
  ['', 'kg', null],
] as const)('parseWeight reads "%s" in %s as %s grams', (text, unit, expectedGrams) => {
  expect(parseWeight(text, unit, '.')).toEqual({ ok: true, value: expectedGrams });
});

test.each(['-1', 'heavy', '100001'])('parseWeight rejects "%s"', (text) => {
  expect(parseWeight(text, 'kg', '.').ok).toBe(false);
});

test.each([
  ['', 1],
  ['2,5', 2.5],
  ['1,200', 1200],
])('parseQuantity reads "%s" as %s', (text, expectedQuantity) => {
  expect(parseQuantity(text, '.')).toEqual({ ok: true, value: expectedQuantity });
});

test.each(['0', '-2', 'kit', '0.0001', '1000001'])('parseQuantity rejects "%s"', (text) => {
  expect(parseQuantity(text, '.').ok).toBe(false);
});

test('every stored price survives formatting and parsing', () => {
  assert(
    property(
      integer({ min: 0, max: 999_999_999 }),
      constantFrom('USD', 'JPY', 'KWD'),
      separators,
      (cents, currency, separator) => {
        expect(parseMoney(formatMoneyInput({ cents, currency }, separator), currency, separator)).toEqual({
          ok: true,
          value: cents,
        });
      },
    ),
    { seed: 1, numRuns: 1000 },
  );
});

test('every stored weight survives formatting and parsing', () => {
  assert(
    property(integer({ min: 0, max: 500_000 }), constantFrom(...WEIGHT_UNITS), separators, (grams, unit, separator) => {
      expect(parseWeight(formatWeightInput(grams, unit, separator), unit, separator)).toEqual({
        ok: true,
        value: grams,
      });
    }),
    { seed: 1, numRuns: 1000 },
  );
});
