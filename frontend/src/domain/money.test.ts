import { formatMoneyInput, getUnitPrice, parseMoney } from './money';

describe.each(['.', ','])('with decimal separator "%s"', (separator) => {
  test.each([
    ['19.99', 1999],
    ['572,69', 57269],
    ['1.234,50', 123450],
    ['$1,234.50', 123450],
    [' 120 ', 12000],
    ['1 234,5', 123450],
    ["1'234.50", 123450],
    ['12,34,567', 123456700],
    ['.5', 50],
    ['$.99', 99],
    ['5.', 500],
    ['usd 7', 700],
    ['١٢٫٥', 1250],
    ['0', 0],
    ['', null],
  ])('parseMoney reads "%s" as %s cents', (text, expectedCents) => {
    expect(parseMoney(text, 'USD', separator)).toEqual({ ok: true, value: expectedCents });
  });

  test.each(['-5', '-$5', 'abc', '1e3', '1.2.3', '1,234,5', '30-80', '5k', '$', '1000000000'])(
    'parseMoney rejects "%s"',
    (text) => {
      expect(parseMoney(text, 'USD', separator).ok).toBe(false);
    },
  );
});

test.each([
  ['1,234', 'USD', '.', 123400],
  ['1.234', 'EUR', ',', 123400],
  ['1200', 'JPY', '.', 1200],
  ['1.234', 'KWD', '.', 1234],
  ['23,07 €', 'EUR', ',', 2307],
  ['kr. 12', 'DKK', ',', 1200],
  ['Rs.500', 'INR', '.', 50000],
])('parseMoney reads "%s" in %s with separator "%s" as %s minor units', (text, currency, separator, expectedCents) => {
  expect(parseMoney(text, currency, separator)).toEqual({ ok: true, value: expectedCents });
});

test('parseMoney rejects decimals in a currency without minor units', () => {
  expect(parseMoney('1.5', 'JPY', '.')).toEqual({ ok: false, message: 'JPY prices have no decimals.' });
});

test('parseMoney rejects the symbol of another currency', () => {
  expect(parseMoney('€50', 'USD', '.')).toEqual({
    ok: false,
    message: 'This price is in EUR, but the currency is set to USD.',
  });
});

test('formatMoneyInput uses the currency exponent and the decimal separator', () => {
  expect(formatMoneyInput({ cents: 1234, currency: 'KWD' }, ',')).toBe('1,234');
});

test('getUnitPrice divides the total by the quantity', () => {
  expect(getUnitPrice({ cents: 1000, currency: 'USD' }, 3)).toEqual({ cents: 333, currency: 'USD' });
});
