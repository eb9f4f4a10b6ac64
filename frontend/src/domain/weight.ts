import { formatDecimalInput, parseDecimal } from './decimal';
import { acceptValue, rejectValue, type ParseResult } from './parseResult';

export const WEIGHT_UNITS = ['kg', 'lb'] as const;
export type WeightUnit = (typeof WEIGHT_UNITS)[number];

const GRAMS_PER_UNIT = { kg: 1000, lb: 453.59237, g: 1, oz: 28.349523125 };
export type WeightInputUnit = keyof typeof GRAMS_PER_UNIT;

const UNIT_SUFFIXES: { unit: WeightInputUnit; pattern: RegExp }[] = [
  { unit: 'kg', pattern: /(kg|kilo|kilogram)s?\.?$/i },
  { unit: 'lb', pattern: /(lb|pound)s?\.?$/i },
  { unit: 'oz', pattern: /(oz|ounces?)\.?$/i },
  { unit: 'g', pattern: /(g|grams?)$/i },
];

const MAX_WEIGHT_GRAMS = 100_000_000;

/** Parses a typed weight into whole grams. A unit suffix overrides `defaultUnit`. Empty text is null. */
export function parseWeight(
  text: string,
  defaultUnit: WeightInputUnit,
  decimalSeparator: string,
): ParseResult<number | null> {
  const trimmedText = text.trim();
  if (trimmedText === '') return acceptValue(null);

  const suffix = UNIT_SUFFIXES.find(({ pattern }) => pattern.test(trimmedText));
  const value = parseDecimal(suffix ? trimmedText.replace(suffix.pattern, '') : trimmedText, decimalSeparator);
  if (value === null) return rejectValue(`Enter the weight as a number, like 2${decimalSeparator}5.`);
  if (value < 0) return rejectValue('A weight can’t be less than 0.');

  const grams = Math.round(value * GRAMS_PER_UNIT[suffix?.unit ?? defaultUnit]);
  return grams > MAX_WEIGHT_GRAMS ? rejectValue('A part can weigh up to 100 tonnes.') : acceptValue(grams);
}

export function convertGrams(grams: number, unit: WeightUnit): number {
  return grams / GRAMS_PER_UNIT[unit];
}

/** Three decimals resolve one gram in both units, so parsing the result returns `grams`. */
export function formatWeightInput(grams: number, unit: WeightUnit, decimalSeparator: string): string {
  const value = convertGrams(grams, unit);
  const isExactWithTwoDecimals = Math.round(Number(value.toFixed(2)) * GRAMS_PER_UNIT[unit]) === grams;
  return formatDecimalInput(value, isExactWithTwoDecimals ? 2 : 3, decimalSeparator);
}
