export interface Currency {
  code: string;
  name: string;
  symbols: string[];
}

/** The currencies offered in pickers. A shared symbol resolves to the first currency that lists it. */
export const CURRENCIES: Currency[] = [
  { code: 'USD', name: 'US dollar', symbols: ['$', 'US$'] },
  { code: 'EUR', name: 'Euro', symbols: ['€'] },
  { code: 'GBP', name: 'British pound', symbols: ['£'] },
  { code: 'CAD', name: 'Canadian dollar', symbols: ['$', 'C$', 'CA$'] },
  { code: 'AUD', name: 'Australian dollar', symbols: ['$', 'A$', 'AU$'] },
  { code: 'NZD', name: 'New Zealand dollar', symbols: ['$', 'NZ$'] },
  { code: 'JPY', name: 'Japanese yen', symbols: ['¥', '円'] },
  { code: 'CHF', name: 'Swiss franc', symbols: ['Fr'] },
  { code: 'SEK', name: 'Swedish krona', symbols: ['kr'] },
  { code: 'NOK', name: 'Norwegian krone', symbols: ['kr'] },
  { code: 'DKK', name: 'Danish krone', symbols: ['kr'] },
  { code: 'AED', name: 'UAE dirham', symbols: [] },
  { code: 'ARS', name: 'Argentine peso', symbols: ['$'] },
  { code: 'BRL', name: 'Brazilian real', symbols: ['R$'] },
  { code: 'CLP', name: 'Chilean peso', symbols: ['$'] },
  { code: 'CNY', name: 'Chinese yuan', symbols: ['¥', '元'] },
  { code: 'COP', name: 'Colombian peso', symbols: ['$'] },
  { code: 'CZK', name: 'Czech koruna', symbols: ['Kč'] },
  { code: 'HKD', name: 'Hong Kong dollar', symbols: ['$', 'HK$'] },
  { code: 'HUF', name: 'Hungarian forint', symbols: ['Ft'] },
  { code: 'IDR', name: 'Indonesian rupiah', symbols: ['Rp'] },
  { code: 'ILS', name: 'Israeli shekel', symbols: ['₪'] },
  { code: 'INR', name: 'Indian rupee', symbols: ['₹', 'Rs'] },
  { code: 'ISK', name: 'Icelandic króna', symbols: ['kr'] },
  { code: 'KRW', name: 'South Korean won', symbols: ['₩'] },
  { code: 'KWD', name: 'Kuwaiti dinar', symbols: ['KD'] },
  { code: 'MXN', name: 'Mexican peso', symbols: ['$', 'MX$'] },
  { code: 'MYR', name: 'Malaysian ringgit', symbols: ['RM'] },
  { code: 'PHP', name: 'Philippine peso', symbols: ['₱'] },
  { code: 'PLN', name: 'Polish złoty', symbols: ['zł'] },
  { code: 'RON', name: 'Romanian leu', symbols: ['lei'] },
  { code: 'RUB', name: 'Russian rouble', symbols: ['₽'] },
  { code: 'SAR', name: 'Saudi riyal', symbols: [] },
  { code: 'SGD', name: 'Singapore dollar', symbols: ['$', 'S$'] },
  { code: 'THB', name: 'Thai baht', symbols: ['฿'] },
  { code: 'TRY', name: 'Turkish lira', symbols: ['₺'] },
  { code: 'TWD', name: 'New Taiwan dollar', symbols: ['$', 'NT$'] },
  { code: 'UAH', name: 'Ukrainian hryvnia', symbols: ['₴'] },
  { code: 'ZAR', name: 'South African rand', symbols: ['R'] },
];

// Fixed ISO 4217 tables: `Intl` follows CLDR, which differs from ISO and between OS versions,
// and a different exponent would rescale stored prices.
const ZERO_EXPONENT_CODES = new Set('BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF'.split(' '));
const THREE_EXPONENT_CODES = new Set('BHD IQD JOD KWD LYD OMR TND'.split(' '));

/** Returns the number of minor-unit digits of `currencyCode`. */
export function getCurrencyExponent(currencyCode: string): number {
  if (ZERO_EXPONENT_CODES.has(currencyCode)) return 0;
  return THREE_EXPONENT_CODES.has(currencyCode) ? 3 : 2;
}

/** Resolves a symbol or code to a currency code, choosing `preferredCode` when the symbol is shared. */
export function findCurrencyCode(symbolOrCode: string, preferredCode: string): string | null {
  const token = symbolOrCode.toUpperCase();
  const codes = CURRENCIES.filter(
    ({ code, symbols }) => code === token || symbols.some((symbol) => symbol.toUpperCase() === token),
  ).map(({ code }) => code);
  return token === preferredCode || codes.includes(preferredCode) ? preferredCode : (codes[0] ?? null);
}
