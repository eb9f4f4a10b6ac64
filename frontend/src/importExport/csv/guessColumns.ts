import { readCellText } from './cellText';
import { findColumn, PRICE_FIELDS, type Column, type ColumnField } from './columnFields';
import { findHeaderField, HEADER_RULES, isMoneyHeader, isNotesHeader, normalizeHeader } from './headerRules';
import { getDataRows, getHeaderCells, type Table } from './readTable';

const SAMPLE_COUNT = 20;
const WORD_PATTERN = /\p{L}{3}|[^\u0000-\u024f\p{Sc}]/u;
const AMOUNT_PATTERN = /^[A-Z~]{0,2}\p{Sc}\s?\d[^\p{L}]*$|^[^\p{L}]*\d\s?\p{Sc}$/u;
const SURCHARGE_HEADER_PATTERN = /ship|freight|tax|vat|fee|core|labou?r|discount|running|balance/i;

/** Lists the columns that have a value, all mapped to `ignored`. Cells past the last header belong to none. */
function listColumns(table: Table): Column[] {
  const headers = getHeaderCells(table);
  const samplesByIndex: string[][] = [];
  for (const { cells } of getDataRows(table)) {
    cells.slice(0, headers?.length).forEach((cell, index) => {
      const samples = (samplesByIndex[index] ??= []);
      const text = samples.length < SAMPLE_COUNT ? readCellText(cell) : '';
      if (text) samples.push(text);
    });
  }
  return samplesByIndex
    .map((samples, index): Column => {
      return { index, header: (headers?.[index] ?? '').replace(/\s+/g, ' '), samples, field: 'ignored' };
    })
    .filter(({ samples }) => samples.length > 0);
}

function holdsMostly({ samples }: Column, pattern: RegExp): boolean {
  return samples.filter((sample) => pattern.test(sample)).length > samples.length / 2;
}

export function holdsMoney(column: Column): boolean {
  const valuePattern = isMoneyHeader(column.header) ? /\d/ : AMOUNT_PATTERN;
  return !isNotesHeader(column.header) && column.samples.some((sample) => valuePattern.test(sample));
}

/** Rejects the headers whose values show another meaning: "Item" over row numbers, "Installed" over yes and no. */
function fitsField(column: Column, field: ColumnField): boolean {
  if (field === 'name') return /name/i.test(column.header) || holdsMostly(column, WORD_PATTERN);
  if (field === 'installDate') return /date/i.test(column.header) || holdsMostly(column, /\d\d/);
  if (field === 'totalPrice') return /price|cost/i.test(column.header) || holdsMostly(column, /\d/);
  return true;
}

/** "Amount" is a quantity when it holds whole numbers next to another price column. */
function isQuantityAmount(column: Column, columns: Column[]): boolean {
  return (
    column.header.toLowerCase() === 'amount' &&
    holdsMostly(column, /^\d+( ?[a-z]+)?$/) &&
    columns.some((other) => other !== column && holdsMoney(other))
  );
}

/** An empty price column counts too, so that an estimate is not imported as what was paid. */
function hasPriceColumn(table: Table, columns: Column[]): boolean {
  return (getHeaderCells(table) ?? []).some((header, index) => {
    const field = columns.find((column) => column.index === index)?.field ?? findHeaderField(header);
    return field !== null && PRICE_FIELDS.includes(field);
  });
}

/** Maps each column that has values to a field. An unknown column goes to the notes, unless it holds money. */
export function guessColumns(table: Table): Column[] {
  const columns = listColumns(table);

  function assignField(field: ColumnField, isMatch: (column: Column) => boolean) {
    if (findColumn(columns, field)) return;
    const column = columns.find((candidate) => candidate.field === 'ignored' && isMatch(candidate));
    if (column) column.field = field;
  }

  for (const [field, pattern] of HEADER_RULES) {
    assignField(field, (column) => pattern.test(normalizeHeader(column.header)) && fitsField(column, field));
    if (field === 'quantity') assignField(field, (column) => isQuantityAmount(column, columns));
  }
  assignField('name', (column) => holdsMostly(column, WORD_PATTERN) && !holdsMoney(column));
  if (!hasPriceColumn(table, columns)) {
    assignField('price', (column) => holdsMoney(column) && !SURCHARGE_HEADER_PATTERN.test(column.header));
  }
  return columns.map((column) =>
    column.field === 'ignored' && !holdsMoney(column) ? { ...column, field: 'notes' } : column,
  );
}
