import { fromCalendarDate, type CalendarDate } from './calendarDate';
import { getCurrencyExponent } from './currencies';
import { convertToMajorUnits, HIDDEN_MONEY_TEXT, type Money } from './money';
import type { Settings } from './settings';
import { convertGrams } from './weight';

/** Turns stored values into display text. Every amount on a screen or in a report goes through it. */
export interface Formatters {
  isMoneyHidden: boolean;
  formatMoney: (money: Money) => string;
  /** Formats one total per currency. An empty list is zero in the default currency. */
  formatCosts: (costs: Money[]) => string;
  formatWeight: (grams: number) => string;
  /** Formats `value` with grouping and at most three decimals. */
  formatNumber: (value: number) => string;
  /** Returns "1 part" or "1,200 parts". */
  formatCount: (count: number, singular: string, plural?: string) => string;
  formatDate: (date: CalendarDate) => string;
  formatMonth: (date: CalendarDate) => string;
  formatTime: (instant: Date) => string;
  formatDateTime: (instant: Date) => string;
}

export type FormatterSettings = Pick<Settings, 'hideMoney' | 'weightUnit' | 'currency'>;

function roundWeight(value: number): number {
  if (value >= 1000) return Math.round(value);
  return Number(value.toFixed(value >= 100 ? 1 : value >= 0.1 ? 2 : 3));
}

export function createFormatters(languageTag: string, settings: FormatterSettings): Formatters {
  // Constructing an `Intl` format is slow on Hermes, so each one is created once.
  const numberFormat = new Intl.NumberFormat(languageTag, { maximumFractionDigits: 3 });
  const dateFormat = new Intl.DateTimeFormat(languageTag, { year: 'numeric', month: 'short', day: 'numeric' });
  const monthFormat = new Intl.DateTimeFormat(languageTag, { year: 'numeric', month: 'long' });
  const timeFormat = new Intl.DateTimeFormat(languageTag, { hour: 'numeric', minute: '2-digit' });
  const currencyFormats = new Map<string, Intl.NumberFormat>();

  function getCurrencyFormat(currency: string): Intl.NumberFormat {
    const exponent = getCurrencyExponent(currency);
    const format =
      currencyFormats.get(currency) ??
      new Intl.NumberFormat(languageTag, {
        style: 'currency',
        currency,
        minimumFractionDigits: exponent,
        maximumFractionDigits: exponent,
      });
    currencyFormats.set(currency, format);
    return format;
  }

  function formatCosts(costs: Money[]): string {
    if (settings.hideMoney) return HIDDEN_MONEY_TEXT;
    const amounts = costs.length > 0 ? costs : [{ cents: 0, currency: settings.currency }];
    return [
      ...amounts.filter((money) => money.currency === settings.currency),
      ...amounts.filter((money) => money.currency !== settings.currency),
    ]
      .map((money) => getCurrencyFormat(money.currency).format(convertToMajorUnits(money)))
      .join(' + ');
  }

  return {
    isMoneyHidden: settings.hideMoney,
    formatMoney: (money) => formatCosts([money]),
    formatCosts,
    formatWeight: (grams) =>
      `${numberFormat.format(roundWeight(convertGrams(grams, settings.weightUnit)))} ${settings.weightUnit}`,
    formatNumber: (value) => numberFormat.format(value),
    formatCount: (count, singular, plural = `${singular}s`) =>
      `${numberFormat.format(count)} ${count === 1 ? singular : plural}`,
    formatDate: (date) => dateFormat.format(fromCalendarDate(date)),
    formatMonth: (date) => monthFormat.format(fromCalendarDate(date)),
    formatTime: (instant) => timeFormat.format(instant),
    formatDateTime: (instant) => `${dateFormat.format(instant)}, ${timeFormat.format(instant)}`,
  };
}
