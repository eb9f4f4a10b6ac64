import { groupByKey } from '../../domain/collections';
import { getPartPrice, splitCurrencyAffix, type Money } from '../../domain/money';
import type { SpreadsheetPart } from '../../domain/spreadsheetPart';
import type { PriceCell } from './cellParsers';
import { classifyRows, listCells, type PartRow, type SkippedRow } from './classifyRows';
import { findColumn, PRICE_FIELDS, type Column, type ColumnField } from './columnFields';
import { resolveFileFormat, type FileFormat, type FormatQuestion, type ImportContext } from './fileFormat';
import { findNewParts } from './findNewParts';
import { guessColumns } from './guessColumns';
import { findHeaderCurrency, findHeaderWeightUnit } from './headerRules';
import { readPart, type CellIssue, type PriceIssue, type RowFormat } from './readPart';
import type { Table } from './readTable';

/** A file and how the builder has chosen to read it. */
interface ImportDraft {
  table: Table;
  columns: Column[];
  answers: Partial<FileFormat>;
  skipsDuplicates: boolean;
}

/** What the builder typed for a row: a name that makes a skipped row a part, or a total for an unreadable price. */
export type RowCorrection = { rowNumber: number; name: string } | { rowNumber: number; price: PriceCell };

export interface ImportPlan {
  parts: SpreadsheetPart[];
  costs: Money[];
  /** The rows that match a part that the project already has. */
  duplicateCount: number;
  /** `parts` is provisional until the draft has an answer to each of these. */
  questions: FormatQuestion[];
  priceIssues: PriceIssue[];
  cellIssues: CellIssue[];
  skippedRows: SkippedRow[];
}

export function createImportDraft(table: Table): ImportDraft {
  return { table, columns: guessColumns(table), answers: {}, skipsDuplicates: false };
}

/** Returns the currency of prices without a sign: the header's, that of most other prices, or else the device's. */
function findDefaultCurrency(columns: Column[], rows: PartRow[], deviceCurrency: string): string {
  const priceColumns = columns.filter(({ field }) => PRICE_FIELDS.includes(field));
  const headerCurrency = priceColumns.map(({ header }) => findHeaderCurrency(header, deviceCurrency)).find(Boolean);
  if (headerCurrency) return headerCurrency;
  const cells = listCells(rows, PRICE_FIELDS);
  const cellsByCurrency = groupByKey(cells, ({ text }) => splitCurrencyAffix(text, deviceCurrency).currency);
  return [...cellsByCurrency].find(([, group]) => group.length > cells.length / 2)?.[0] ?? deviceCurrency;
}

function sumPrices(parts: SpreadsheetPart[]): Money[] {
  const prices = parts.flatMap((part) => getPartPrice(part) ?? []);
  return [...groupByKey(prices, (price) => price.currency)].map(([currency, group]) => ({
    currency,
    cents: group.reduce((sum, price) => sum + price.cents, 0),
  }));
}

/** A later correction replaces an earlier one. */
function indexCorrections(corrections: RowCorrection[]) {
  const namesByRowNumber = new Map<number, string>();
  const pricesByRowNumber = new Map<number, PriceCell>();
  for (const correction of corrections) {
    if ('name' in correction) namesByRowNumber.set(correction.rowNumber, correction.name);
    else pricesByRowNumber.set(correction.rowNumber, correction.price);
  }
  return { namesByRowNumber, pricesByRowNumber };
}

/** Works out what importing `draft` would create. It writes nothing. */
export function planImport(draft: ImportDraft, corrections: RowCorrection[], context: ImportContext): ImportPlan {
  const { table, columns, answers } = draft;
  const { namesByRowNumber, pricesByRowNumber } = indexCorrections(corrections);
  const rows = classifyRows(table, columns, namesByRowNumber);
  const { format, questions } = resolveFileFormat({ rows, columns, delimiter: table.delimiter, answers }, context);
  const getWeightUnit = (field: ColumnField) =>
    findHeaderWeightUnit(findColumn(columns, field)?.header ?? '') ?? context.weightUnit;
  const rowFormat: RowFormat = {
    ...format,
    currency: findDefaultCurrency(columns, rows.partRows, context.currency),
    weightUnits: { totalWeight: getWeightUnit('totalWeight'), unitWeight: getWeightUnit('unitWeight') },
    now: context.now,
  };

  const readings = rows.partRows.map((row) => readPart(row, rowFormat, pricesByRowNumber.get(row.rowNumber)));
  const allParts = readings.map((reading) => reading.part);
  const newParts = findNewParts(allParts, context.existingParts);
  const parts = draft.skipsDuplicates ? newParts : allParts;
  return {
    parts,
    costs: sumPrices(parts),
    duplicateCount: allParts.length - newParts.length,
    questions,
    priceIssues: readings.flatMap((reading) => reading.priceIssue ?? []),
    cellIssues: readings.flatMap((reading) => reading.cellIssues),
    skippedRows: rows.skippedRows,
  };
}
