import { parseStatusCell } from './cellParsers';
import { dropNoValueText, normalizeKeyword, readCellText } from './cellText';
import { findColumn, PRICE_FIELDS, type Column, type ColumnField } from './columnFields';
import { isNotesHeader } from './headerRules';
import { getDataRows, getHeaderCells, type Table, type TableRow } from './readTable';

export interface PartRow {
  rowNumber: number;
  /** The non-empty cells by field. `notes` joins every column that is mapped to it. */
  texts: Partial<Record<ColumnField, string>>;
  /** The cells past the last column name, which suggest a delimiter inside an unquoted cell. */
  surplusText: string;
  /** An unquoted $1,234.50 becomes two cells, of which the first reads as a valid price. */
  isPriceSplit: boolean;
}

export type SkipReason = 'aboveHeader' | 'repeatedHeader' | 'total' | 'heading' | 'noName';

export interface SkippedRow {
  rowNumber: number;
  reason: SkipReason;
  text: string;
}

export interface ClassifiedRows {
  partRows: PartRow[];
  skippedRows: SkippedRow[];
  /** The last total or nameless row, whose amount can show whether prices are for one item. */
  totalRow: PartRow | null;
}

const FREE_TEXT_FIELDS: ColumnField[] = [
  'name',
  'category',
  'partNumber',
  'supplier',
  'box',
  'donorMake',
  'donorModel',
  'donorChassisNumber',
];
/** A row with words in one of these, or with a status, is a part whatever it is called. A number may be a sum. */
const DETAIL_FIELDS: ColumnField[] = ['partNumber', 'supplier', 'box', 'donor'];
/** These match "Engine subtotal" and "Total spent", but not the part "Total Seal piston rings". */
const TOTAL_LABEL_PATTERNS = [
  /(^| )(sub)?totals?[\d ]*$/,
  /^(grand |sub ?)?totals? (\d+ )?(cost|price|amount|spent|paid|estimated?|weight|parts|items|build|project)\b/,
  /^(grand |sub ?)?totals? (so far|to date|for|of|with|incl?|including|excl?)\b/,
  /^(sum|summe|summa|suma|gesamt(summe)?|totaal|totale|totalt)$/,
];
/** Capitals, but more of them than in an abbreviation such as "ECU". */
const HEADING_PATTERN = /^[\p{Lu}\p{P} ]{4,}$/u;
const SPLIT_PRICE_PATTERN = /^\D*\d{1,3},\d{2,3}(\.\d+)? ?\p{Sc}?$/u;

function createRowReader(columns: Column[], headerWidth: number): (row: TableRow) => PartRow {
  const valueColumns = columns.filter(({ field }) => field !== 'notes' && field !== 'ignored');
  const priceColumns = columns.filter(({ field }) => PRICE_FIELDS.includes(field));
  const noteColumns = columns
    .filter(({ field }) => field === 'notes')
    .map(({ index, header }) => ({ index, prefix: !header || isNotesHeader(header) ? '' : `${header}: ` }));

  return ({ rowNumber, cells }) => {
    const texts: PartRow['texts'] = {};
    for (const { index, field } of valueColumns) {
      const line = readCellText(cells[index]).replace(/[^\S ]+/g, ' ');
      const text = FREE_TEXT_FIELDS.includes(field) ? line : dropNoValueText(line);
      if (text) texts[field] = text;
    }
    const notes = noteColumns.flatMap(({ index, prefix }) => {
      const text = readCellText(cells[index]);
      return text ? [prefix + text] : [];
    });
    if (notes.length > 0) texts.notes = notes.join('\n');
    const isPriceSplit =
      cells.length > headerWidth &&
      priceColumns.some(({ index }) => SPLIT_PRICE_PATTERN.test(`${cells[index]},${cells[index + 1]}`));
    return { rowNumber, texts, surplusText: joinCells(cells.slice(headerWidth)), isPriceSplit };
  };
}

export function listCells(rows: PartRow[], fields: ColumnField[]): { rowNumber: number; text: string }[] {
  return fields.flatMap((field) =>
    rows.flatMap(({ rowNumber, texts }) => (texts[field] ? { rowNumber, text: texts[field] } : [])),
  );
}

export function joinCells(cells: string[]): string {
  return cells.filter(Boolean).join(' · ');
}

function isTotalLabel(text: string, categoryName: string): boolean {
  if (!/tota|sum|gesamt/i.test(text)) return false;
  const words = normalizeKeyword(text.replace(/[:(].*/, ''));
  return (
    TOTAL_LABEL_PATTERNS.some((pattern) => pattern.test(words)) ||
    words.replace(/^sub ?/, '') === normalizeKeyword(`total ${categoryName}`)
  );
}

function isTotalRow({ texts }: PartRow, cells: string[], categoryName: string): boolean {
  const label = (texts.name ? [texts.name] : cells).find((text) => isTotalLabel(text, categoryName));
  if (label === undefined || parseStatusCell(texts.status ?? '').ok) return false;
  return DETAIL_FIELDS.every((field) => texts[field] === label || !/\p{L}/u.test(texts[field] ?? ''));
}

/** Returns the category that a row with one cell announces: "ENGINE" or "Engine:" above the engine's parts. */
function findHeading({ texts }: PartRow, nextRow: PartRow | undefined, hasCategoryColumn: boolean): string | null {
  if (Object.keys(texts).length !== 1) return null;
  if (hasCategoryColumn) return texts.category ?? null;
  const nextName = nextRow?.texts.name;
  if (!texts.name || !nextName) return null;
  if (texts.name.endsWith(':')) return texts.name.slice(0, -1).trim();
  return HEADING_PATTERN.test(texts.name) &&
    nextName !== nextName.toUpperCase() &&
    Object.keys(nextRow.texts).length > 1
    ? texts.name
    : null;
}

/** Separates the parts from titles, totals and headings. A row in `namesByRowNumber` is always a part. */
export function classifyRows(
  table: Table,
  columns: Column[],
  namesByRowNumber: ReadonlyMap<number, string>,
): ClassifiedRows {
  const headerCells = getHeaderCells(table);
  const headerText = headerCells && joinCells(headerCells);
  const hasCategoryColumn = findColumn(columns, 'category') !== undefined;
  const readRow = createRowReader(columns, headerCells?.length ?? Infinity);
  const dataRows = getDataRows(table).map((tableRow) => ({ tableRow, row: readRow(tableRow) }));
  const result: ClassifiedRows = { partRows: [], skippedRows: [], totalRow: null };
  let currentHeading: string | undefined;

  function skipRow({ rowNumber, cells }: TableRow, reason: SkipReason) {
    result.skippedRows.push({ rowNumber, reason, text: joinCells(cells) });
  }

  function addPart(row: PartRow, name: string) {
    result.partRows.push({ ...row, texts: { category: currentHeading, ...row.texts, name } });
  }

  table.rows.slice(0, Math.max(0, table.headerIndex)).forEach((row) => skipRow(row, 'aboveHeader'));
  dataRows.forEach(({ tableRow, row }, index) => {
    const enteredName = namesByRowNumber.get(row.rowNumber);
    const rowText = joinCells(tableRow.cells);
    const name = row.texts.name ?? row.texts.partNumber;
    const heading = findHeading(row, dataRows[index + 1]?.row, hasCategoryColumn);
    if (enteredName) {
      addPart(row, enteredName);
    } else if (!/[\p{L}\p{N}]/u.test(rowText)) {
      skipRow(tableRow, 'noName');
    } else if (rowText === headerText) {
      skipRow(tableRow, 'repeatedHeader');
    } else if (isTotalRow(row, tableRow.cells, result.partRows.at(-1)?.texts.category ?? '')) {
      skipRow(tableRow, 'total');
      result.totalRow = row;
    } else if (heading) {
      skipRow(tableRow, 'heading');
      currentHeading = heading;
    } else if (name) {
      addPart(row, name);
    } else {
      skipRow(tableRow, 'noName');
      result.totalRow = row;
    }
  });
  return result;
}
