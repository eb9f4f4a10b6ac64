import { createFormatters } from './formatters';

const settings = { hideMoney: false, weightUnit: 'lb', currency: 'USD' } as const;
const mixedCosts = [
  { cents: 5000, currency: 'EUR' },
  { cents: 12000, currency: 'USD' },
];

test('formatCosts gives one total per currency, the default currency first', () => {
  expect(createFormatters('en-US', settings).formatCosts(mixedCosts)).toBe('$120.00 + €50.00');
});

test('formatCosts gives a single mask when money is hidden', () => {
  expect(createFormatters('en-US', { ...settings, hideMoney: true }).formatCosts(mixedCosts)).toBe('•••');
});

test('formatMoney follows the locale', () => {
  expect(createFormatters('de-DE', settings).formatMoney({ cents: 123450, currency: 'EUR' })).toBe('1.234,50\u00a0€');
});

test.each([
  [5216, '11.5 lb'],
  [597_835, '1,318 lb'],
  [3, '0.007 lb'],
])('formatWeight shows %s grams as %s', (grams, expectedText) => {
  expect(createFormatters('en-US', settings).formatWeight(grams)).toBe(expectedText);
});
