/** A decimal number as digit strings, so that money is scaled without floating-point error. */
export interface DecimalDigits {
  isNegative: boolean;
  integerDigits: string;
  fractionDigits: string;
}

/** Matches `1,234,567` and the Indian grouping `12,34,567`, with any one group separator. */
const GROUPED_INTEGER_PATTERN = /^[1-9]\d{0,2}([., '])(?:\d{2,3}\1)*\d{3}$/;

function normalizeNumberText(text: string): string {
  return (
    text
      .normalize('NFKC')
      // Arabic and Persian keypads type their own digits; both Unicode blocks start at a multiple of 16.
      .replace(/[٠-٩۰-۹]/g, (digit) => String(digit.charCodeAt(0) % 16))
      .replace(/٫/g, '.')
      .replace(/[’٬]/g, "'")
      .replace(/[−–]/g, '-')
      .trim()
  );
}

/** Returns the index of the decimal separator in `text`, or `text.length` for an integer. */
function findSeparatorIndex(text: string, localeSeparator: string): number {
  const lastIndex = Math.max(text.lastIndexOf('.'), text.lastIndexOf(','));
  if (lastIndex === -1) return text.length;
  if (!GROUPED_INTEGER_PATTERN.test(text)) return lastIndex;
  // Only a single separator before three digits (`1,234`) is ambiguous; the locale decides it.
  return text.indexOf(localeSeparator) === lastIndex ? lastIndex : text.length;
}

/** Parses a number typed with either decimal separator. Returns null when `text` is not a number. */
export function parseDecimalDigits(text: string, decimalSeparator: string): DecimalDigits | null {
  const signedText = normalizeNumberText(text);
  const unsignedText = signedText.replace(/^[-+]\s*/, '');
  if (!/\d/.test(unsignedText)) return null;

  const separatorIndex = findSeparatorIndex(unsignedText, normalizeNumberText(decimalSeparator));
  const integerText = unsignedText.slice(0, separatorIndex);
  const fractionDigits = unsignedText.slice(separatorIndex + 1);
  const isIntegerValid = /^\d*$/.test(integerText) || GROUPED_INTEGER_PATTERN.test(integerText);
  const isSeparatorRepeated =
    separatorIndex < unsignedText.length && integerText.includes(unsignedText.charAt(separatorIndex));
  if (!isIntegerValid || isSeparatorRepeated || !/^\d*$/.test(fractionDigits)) return null;

  return {
    isNegative: signedText.startsWith('-'),
    integerDigits: integerText.replace(/\D/g, '') || '0',
    fractionDigits,
  };
}

export function parseDecimal(text: string, decimalSeparator: string): number | null {
  const digits = parseDecimalDigits(text, decimalSeparator);
  if (!digits) return null;
  const magnitude = Number(`${digits.integerDigits}.${digits.fractionDigits}`);
  return digits.isNegative && magnitude > 0 ? -magnitude : magnitude;
}

/** Formats `value` for an input field: no grouping and no trailing zeros. */
export function formatDecimalInput(value: number, maximumFractionDigits: number, decimalSeparator: string): string {
  return String(Number(value.toFixed(maximumFractionDigits))).replace('.', decimalSeparator);
}
