import { findCurrencyCode } from '../../domain/currencies';
import type { WeightInputUnit } from '../../domain/weight';
import { normalizeKeyword } from './cellText';
import type { ColumnField } from './columnFields';

const MAX_HEADER_LENGTH = 60;
const CURRENCY_TOKEN_PATTERN = /[A-Z]{0,2}\p{Sc}|\b[A-Za-z]{3}\b|\(\p{L}+\)/gu;
const WEIGHT_UNIT_PATTERNS: { unit: WeightInputUnit; pattern: RegExp }[] = [
  { unit: 'kg', pattern: /\b(kg|kilo|kilogram)s?\b/ },
  { unit: 'lb', pattern: /\b(lb|pound)s?\b/ },
  { unit: 'oz', pattern: /\b(oz|ounces?)\b/ },
  { unit: 'g', pattern: /\b(g|grams?)\b/ },
];

const MONEY_PATTERN = /\b(price|cost|total|subtotal|paid|spent|amount|budget|value|msrp|shipping|tax|vat|fee)s?\b/;
const NOTES_PATTERN = /^(notes?|comments?|remarks?|details?|description)$/;

/** In order of preference. Each pattern matches a header as `normalizeHeader` returns it. */
export const HEADER_RULES: [ColumnField, RegExp][] = [
  ['name', /^((part|item|product|component) )?name$/],
  ['name', /^(part|item|component|product)s?$/],
  ['name', /^((part|item|product) )?(description|desc|title)$/],
  ['category', /^(part )?category$/],
  ['category', /^(system|section|group|assembly|area|type)$/],
  ['status', /^((part|order) )?(status|state)$/],
  ['partNumber', /^(part ?(number|no|num|nr)|p ?n)$/],
  ['partNumber', /^(.+ part (number|no)|sku|mpn|oem( number| no)?)$/],
  ['supplier', /^(supplier|vendor|seller)( name)?$/],
  ['supplier', /^(source|store|shop|retailer|(bought|purchased) (from|at)|where (bought|purchased))$/],
  ['quantity', /^(total )?(quantity|qty|qnty|count|pcs|pieces)( needed| required| ordered| used)?$/],
  ['unitPrice', /^((unit|item) ?(price|cost)|(price|cost) (each|ea|(per )?(unit|item|piece|part)|per)|each)$/],
  ['totalPrice', /^(total|line|ext|extended|actual|final) ?(price|cost|total|paid|spent)$/],
  ['totalPrice', /^((price|cost|row) )?total$/],
  ['totalPrice', /^(sub ?total|(amount )?(paid|spent)|amount|actual)$/],
  ['price', /^(purchase |part |parts |my )?(price|cost)s?( paid| incl?( vat| tax))?$/],
  ['currency', /^currency( code)?$/],
  ['unitWeight', /^((unit|item) (weight|mass)\b|(weight|mass)\b.*\b(each|ea|per|unit)\b)/],
  ['totalWeight', /^total (weight|mass|wt)\b/],
  ['totalWeight', /^(weight|mass|wt)( in)?( kgs?| lbs?| pounds| oz| ounces| g| grams)?$/],
  ['installDate', /^((install|installed|installation|fitted) ?(date|on)|date (installed|fitted|of installation))$/],
  ['installDate', /^(installed|fitted)$/],
  ['box', /^(storage )?(box|bin|tote|crate)( number| no| name)?$/],
  ['box', /^(storage|storage location|stored in|location)$/],
  ['donor', /^(donor( vehicle| car)?|(source|from) (vehicle|car)|pulled from)$/],
  ['donorYear', /^donor year$/],
  ['donorMake', /^donor make$/],
  ['donorModel', /^donor model$/],
  ['donorVin', /^donor vin$/],
  ['donorChassisNumber', /^donor (chassis|hull)( number| no)?$/],
  ['notes', NOTES_PATTERN],
];

function readCurrencyToken(token: string, preferredCode: string): string | null {
  return findCurrencyCode(token.replace(/[()]/g, ''), preferredCode);
}

/** Returns the currency that a header such as "Price (EUR)" names, or null. */
export function findHeaderCurrency(header: string, preferredCode: string): string | null {
  const tokens = header.match(CURRENCY_TOKEN_PATTERN) ?? [];
  // A code is more specific than a symbol, as in "Cost ($ CAD)".
  const codes = tokens.sort((first, second) => second.length - first.length);
  return codes.map((token) => readCurrencyToken(token, preferredCode)).find(Boolean) ?? null;
}

/** Returns the words of `header` without its currency. Text too long for a header has none. */
export function normalizeHeader(header: string): string {
  if (header.length > MAX_HEADER_LENGTH) return '';
  const words = header
    .replaceAll('_', ' ')
    .replace(CURRENCY_TOKEN_PATTERN, (token) => (readCurrencyToken(token, '') ? ' ' : token));
  return normalizeKeyword(words).replace(/(price|cost|total) in$/, '$1');
}

export function findHeaderField(header: string): ColumnField | null {
  const words = normalizeHeader(header);
  return HEADER_RULES.find(([, pattern]) => pattern.test(words))?.[0] ?? null;
}

export function findHeaderWeightUnit(header: string): WeightInputUnit | null {
  const words = normalizeKeyword(header);
  return WEIGHT_UNIT_PATTERNS.find(({ pattern }) => pattern.test(words))?.unit ?? null;
}

export function isMoneyHeader(header: string): boolean {
  return MONEY_PATTERN.test(normalizeKeyword(header)) || /\p{Sc}/u.test(header);
}

export function isNotesHeader(header: string): boolean {
  return NOTES_PATTERN.test(normalizeKeyword(header));
}
