import { findCurrencyCode, getCurrencyExponent } from './currencies';
import { parseDecimalDigits } from './decimal';
import { acceptValue, rejectValue, type ParseResult } from './parseResult';

/** An amount in the minor units of an ISO 4217 currency. */
export interface Money {
  cents: number;
  currency: string;
}

export const HIDDEN_MONEY_TEXT = '•••';
const MAX_INTEGER_DIGITS = 9;

/** A currency symbol or code before or after the number. An abbreviation may end in a period (`kr. 12`). */
const CURRENCY_AFFIX_PATTERN = /^[\p{L}\p{Sc}]+(?:\.\s)?|[\p{L}\p{Sc}]+\.?$/u;

/** Splits `text` into its number and the currency that it names, which defaults to `defaultCurrency`. */
export function splitCurrencyAffix(text: string, defaultCurrency: string): { numberText: string; currency: string } {
  const normalizedText = text
    .normalize('NFKC')
    .trim()
    .replace(/^(\p{L}+\.)(?=\d)/u, '$1 ');
  const affix = CURRENCY_AFFIX_PATTERN.exec(normalizedText)?.[0];
  const currency = affix ? findCurrencyCode(affix.replace(/[.\s]/g, ''), defaultCurrency) : null;
  return currency
    ? { numberText: normalizedText.replace(CURRENCY_AFFIX_PATTERN, ''), currency }
    : { numberText: normalizedText, currency: defaultCurrency };
}

/** Parses a typed price into minor units of `currency`. Empty text is null. */
export function parseMoney(text: string, currency: string, decimalSeparator: string): ParseResult<number | null> {
  if (text.trim() === '') return acceptValue(null);

  const { numberText, currency: typedCurrency } = splitCurrencyAffix(text, currency);
  const digits = parseDecimalDigits(numberText, decimalSeparator);
  if (!digits) return rejectValue(`Enter the price as a number, like 19${decimalSeparator}99.`);
  if (digits.isNegative) return rejectValue('A price can’t be less than 0.');
  if (typedCurrency !== currency) {
    return rejectValue(`This price is in ${typedCurrency}, but the currency is set to ${currency}.`);
  }
  if (Number(digits.integerDigits) >= 10 ** MAX_INTEGER_DIGITS) {
    return rejectValue('A price has to be less than one billion.');
  }

  const exponent = getCurrencyExponent(currency);
  const fractionDigits = digits.fractionDigits.replace(/0+$/, '');
  if (fractionDigits.length > exponent) {
    return rejectValue(
      exponent === 0 ? `${currency} prices have no decimals.` : `${currency} prices have at most ${exponent} decimals.`,
    );
  }
  return acceptValue(Number(digits.integerDigits + fractionDigits.padEnd(exponent, '0')));
}

export function convertToMajorUnits({ cents, currency }: Money): number {
  return cents / 10 ** getCurrencyExponent(currency);
}

/** Formats `money` for an input field, without a symbol or grouping. */
export function formatMoneyInput(money: Money, decimalSeparator: string): string {
  return convertToMajorUnits(money).toFixed(getCurrencyExponent(money.currency)).replace('.', decimalSeparator);
}

export function getPartPrice(part: { priceCents: number | null; currency: string }): Money | null {
  return part.priceCents === null ? null : { cents: part.priceCents, currency: part.currency };
}

/** Returns the price of one item, or null when `quantity` is not above 1. */
export function getUnitPrice(totalPrice: Money | null, quantity: number): Money | null {
  if (!totalPrice || quantity <= 1) return null;
  return { cents: Math.round(totalPrice.cents / quantity), currency: totalPrice.currency };
}
