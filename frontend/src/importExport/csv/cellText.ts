/** Text that a spreadsheet would evaluate or that import reads as empty, after any number of escapes. */
export const ESCAPED_TEXT_PATTERN = /^'*[=+@\t\r\-–—]/;

const EMPTY_CELL_PATTERN = /^\p{Sc}?\s*[-–—]+\s*\p{Sc}?$/u;
const NO_VALUE_PATTERN = /^(n\/?a|none)$/i;
/** Suppliers' exports write `="00123"` to keep leading zeros. */
const TEXT_FORMULA_PATTERN = /^="([^"]*)"$/;

/** Returns the text that `cell` stands for: a dash is empty, and one escaping apostrophe is removed. */
export function readCellText(cell: string | undefined): string {
  if (!cell || EMPTY_CELL_PATTERN.test(cell)) return '';
  if (cell.startsWith("'") && ESCAPED_TEXT_PATTERN.test(cell)) return cell.slice(1);
  return cell.replace(TEXT_FORMULA_PATTERN, '$1');
}

/** Reads "n/a" as empty, for the fields where it cannot be a value. */
export function dropNoValueText(text: string): string {
  return NO_VALUE_PATTERN.test(text) ? '' : text;
}

/** Reduces a column name or a status to lower-case words: "Est. Cost ($)" becomes "est cost". */
export function normalizeKeyword(text: string): string {
  return text
    .replace(/[#№]/g, ' number ')
    .normalize('NFKC')
    .replace(/([a-z])([A-Z][a-z])/g, '$1 $2')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim();
}

/** Cuts `text` to `maxLength` UTF-16 code units without splitting a surrogate pair. */
export function truncateText(text: string, maxLength: number): string {
  return text.slice(0, maxLength).replace(/[\ud800-\udbff]$/, '');
}
