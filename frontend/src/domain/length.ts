import { formatDecimalInput, parseDecimal } from './decimal';
import { acceptValue, rejectValue, type ParseResult } from './parseResult';
import type { LengthUnit } from './settings';

const MM_PER_UNIT: Record<LengthUnit, number> = { mm: 1, in: 25.4 };
const MAX_LENGTH_MM = 25_000;

/** Bearing clearances are specified in ten-thousandths of an inch. */
const DISPLAY_FRACTION_DIGITS: Record<LengthUnit, number> = { mm: 3, in: 4 };
/** Resolves one micrometre, the precision at which lengths are compared. */
const INPUT_FRACTION_DIGITS: Record<LengthUnit, number> = { mm: 3, in: 5 };
/** Holds 1/64 in exactly, and drops the floating-point error of the conversion. */
const STORED_FRACTION_DIGITS = 6;

const UNIT_SUFFIXES: { unit: LengthUnit; pattern: RegExp }[] = [
  { unit: 'mm', pattern: /mm\.?$/i },
  { unit: 'in', pattern: /(in\.?|inch|inches|["“”″])$/i },
];

/** Matches `3/8`, `-1/16`, `1 1/4` and `1-1/4`. U+2044 is the slash that NFKC puts in `¼`. */
const FRACTION_PATTERN = /^([-−–])?\s*(?:(\d+)[\s-]+)?(\d+)\s*[/\u2044]\s*([1-9]\d*)$/;

function parseFraction(text: string): number | null {
  // Without the space, NFKC would turn `1¼` into `11/4`.
  const normalizedText = text.replace(/[¼-¾⅐-⅞]/, ' $&').normalize('NFKC');
  const match = FRACTION_PATTERN.exec(normalizedText.trim());
  if (!match) return null;
  const [, minusSign, integer = '0', numerator, denominator] = match;
  const magnitude = Number(integer) + Number(numerator) / Number(denominator);
  return minusSign ? -magnitude : magnitude;
}

/** Parses a typed decimal or fraction into millimetres. A unit suffix overrides `defaultUnit`. Empty text is null. */
export function parseLength(
  text: string,
  defaultUnit: LengthUnit,
  decimalSeparator: string,
): ParseResult<number | null> {
  const trimmedText = text.trim();
  if (trimmedText === '') return acceptValue(null);

  const suffix = UNIT_SUFFIXES.find(({ pattern }) => pattern.test(trimmedText));
  const numberText = suffix ? trimmedText.replace(suffix.pattern, '') : trimmedText;
  const unit = suffix?.unit ?? defaultUnit;
  // Inches are written in thousandths and stay below 1,000, so `1,125` in is a decimal in every locale.
  const separator = unit === 'in' ? /[.,]/.exec(numberText)?.[0] : undefined;
  const value = parseFraction(numberText) ?? parseDecimal(numberText, separator ?? decimalSeparator);
  if (value === null) return rejectValue(`Enter millimetres or inches, like 2${decimalSeparator}5 or 1 1/4.`);

  const lengthMm = Number((value * MM_PER_UNIT[unit]).toFixed(STORED_FRACTION_DIGITS));
  return Math.abs(lengthMm) <= MAX_LENGTH_MM
    ? acceptValue(lengthMm)
    : rejectValue('A length can be up to 25 m (984 in).');
}

/** Returns the number for an input field, without its unit. */
export function formatLengthInput(lengthMm: number, unit: LengthUnit, decimalSeparator: string): string {
  return formatDecimalInput(lengthMm / MM_PER_UNIT[unit], INPUT_FRACTION_DIGITS[unit], decimalSeparator);
}

export function formatLength(lengthMm: number, unit: LengthUnit, decimalSeparator: string): string {
  return `${formatDecimalInput(lengthMm / MM_PER_UNIT[unit], DISPLAY_FRACTION_DIGITS[unit], decimalSeparator)} ${unit}`;
}
