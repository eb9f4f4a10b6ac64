import { HIDDEN_MONEY_TEXT } from '../../domain/money';
import { useFormatters } from '../../hooks/useFormatters';
import { truncateText } from '../../importExport/csv/cellText';

const MAX_DISPLAY_LENGTH = 120;
const NUMBER_PATTERN = /\p{Sc}?\d([\d.,]*\d)?( ?\p{Sc})?/gu;

/** Returns a function that formats a file's raw text. Any number in it may be a price, so hiding money hides all. */
export function useCellFormatter(): (text: string) => string {
  const { isMoneyHidden } = useFormatters();
  return (text) => {
    const line = truncateText(text, MAX_DISPLAY_LENGTH).replace(/\s+/g, ' ');
    return isMoneyHidden ? line.replace(NUMBER_PATTERN, HIDDEN_MONEY_TEXT) : line;
  };
}
