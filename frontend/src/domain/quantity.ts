import { parseDecimal } from './decimal';
import { acceptValue, rejectValue, type ParseResult } from './parseResult';

export const QUANTITY_FRACTION_DIGITS = 3;
const MAX_QUANTITY = 1_000_000;

/** Parses a positive decimal quantity. Empty text is 1. */
export function parseQuantity(text: string, decimalSeparator: string): ParseResult<number> {
  if (text.trim() === '') return acceptValue(1);
  const quantity = parseDecimal(text, decimalSeparator);
  if (quantity === null || quantity <= 0) return rejectValue('Enter a quantity above 0.');
  if (quantity > MAX_QUANTITY) return rejectValue('A quantity can be up to one million.');
  if (Number(quantity.toFixed(QUANTITY_FRACTION_DIGITS)) !== quantity) {
    return rejectValue(`A quantity has at most ${QUANTITY_FRACTION_DIGITS} decimals.`);
  }
  return acceptValue(quantity);
}
