import { findCurrencyCode } from '../../domain/currencies';
import { parseMoney, splitCurrencyAffix } from '../../domain/money';
import { acceptValue, rejectValue, type ParseResult } from '../../domain/parseResult';
import { PART_STATUSES, type PartStatus } from '../../domain/partStatus';
import { parseQuantity } from '../../domain/quantity';
import type { Part } from '../../domain/records';
import type { SpreadsheetDonor } from '../../domain/spreadsheetPart';
import { MAX_NAME_LENGTH } from '../../domain/text';
import { parseVin, parseYear } from '../../domain/vehicle';
import { normalizeKeyword } from './cellText';

// Each parser reduces a spreadsheet's spelling to what the part form's parser accepts.

const STATUS_PATTERNS: Record<PartStatus, RegExp> = {
  needed: /^(need(ed)?|want(ed)?|(need )?to (buy|order)|not (ordered|bought|purchased)|wish ?list|planned|missing)$/,
  ordered: /^((back ?)?ordered|(on|back) ?order|shipped|in transit)$/,
  on_hand: /^((on|in) ?hand|received|delivered|arrived|in stock|have( it)?|bought|purchased|owned|stored)$/,
  at_shop: /^((at|in) (a |the )?(machine )?shop|sent out|out for .+)$/,
  installed: /^(installed|fitted|mounted|done|completed?)$/,
  removed: /^(removed|uninstalled|taken off)$/,
};

const SINGLE_NUMBER_PATTERN = /^(?:[x×~] ?)?([.,]?\d[\d.,]*) ?[\p{L}×][^\d]*$/u;
const VEHICLE_NAME_PATTERN = /^(?:(\d{4}) )?(\S+) ?(.*)$/;

export function parseStatusCell(text: string): ParseResult<PartStatus> {
  const words = normalizeKeyword(text);
  const status = PART_STATUSES.find((candidate) => STATUS_PATTERNS[candidate].test(words));
  return status ? acceptValue(status) : rejectValue('Fendertag has no such status.');
}

/** Returns the number in a quantity with a unit ("3 qt", "2x"), or null when `text` is not one. */
export function findQuantityWithUnit(text: string, decimalSeparator: string): number | null {
  const numberText = SINGLE_NUMBER_PATTERN.exec(text)?.[1] ?? /^[x×] ?(\d+)$/i.exec(text)?.[1];
  const quantity = numberText ? parseQuantity(numberText, decimalSeparator) : null;
  return quantity?.ok ? quantity.value : null;
}

export function parseCurrencyCell(text: string, defaultCurrency: string): ParseResult<string> {
  // A device's own currency, and so an exported one, can be missing from the picker's list.
  const currency = findCurrencyCode(text, defaultCurrency) ?? (/^[A-Z]{3}$/.test(text) ? text : null);
  return currency ? acceptValue(currency) : rejectValue(`This isn’t a currency code, so ${defaultCurrency} is used.`);
}

export type PriceCell = Pick<Part, 'priceCents' | 'currency'>;

export function parsePriceCell(
  text: string,
  defaultCurrency: string,
  decimalSeparator: string,
): ParseResult<PriceCell> {
  // "12,-" is a whole amount in much of Europe.
  const priceText = /^free$/i.test(text) ? '0' : text.replace(/(\d)[.,][-–]+(?=\D*$)/, '$1');
  const { currency } = splitCurrencyAffix(priceText, defaultCurrency);
  const price = parseMoney(priceText, currency, decimalSeparator);
  return price.ok ? acceptValue({ priceCents: price.value, currency }) : price;
}

type DonorCells = Record<'name' | 'year' | 'make' | 'model' | 'vin' | 'chassisNumber', string>;

/** Reads a donor from one cell ("1969 Marlin Coupe"), from separate cells, or from both. */
export function parseDonorCells(cells: DonorCells): ParseResult<SpreadsheetDonor> {
  if (Object.values(cells).some((text) => text.length > MAX_NAME_LENGTH)) {
    return rejectValue('This is too long for a donor.');
  }
  const [, nameYear = '', nameMake = '', nameModel = ''] = VEHICLE_NAME_PATTERN.exec(cells.name) ?? [];
  const make = cells.make || nameMake;
  const model = cells.model || nameModel;
  if (!make && !model) return rejectValue('A donor needs a make or a model.');
  const year = parseYear(cells.year || nameYear);
  if (!year.ok) return rejectValue('The donor’s year can’t be read.');

  // As in the donor form, a number that is not a valid VIN can be kept as the chassis number.
  const vin = parseVin(cells.vin, year.value);
  if (!vin.ok && cells.chassisNumber) return vin;
  const chassisNumber = (vin.ok ? cells.chassisNumber : cells.vin) || null;
  return acceptValue({ year: year.value, make, model, vin: vin.ok ? vin.value : null, chassisNumber });
}
