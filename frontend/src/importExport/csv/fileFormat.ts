import { getCurrencyExponent } from '../../domain/currencies';
import { parseQuantity } from '../../domain/quantity';
import type { SpreadsheetPart } from '../../domain/spreadsheetPart';
import type { WeightUnit } from '../../domain/weight';
import { findQuantityWithUnit, parsePriceCell } from './cellParsers';
import { listCells, type ClassifiedRows, type PartRow } from './classifyRows';
import { findColumn, PRICE_FIELDS, type Column, type ColumnField } from './columnFields';
import { interpretDate, type DateOrder } from './dateCell';

/** The conventions that hold for a whole file. */
export interface FileFormat {
  decimalSeparator: string;
  dateOrder: DateOrder;
  /** Whether the `price` column is for one item or for the row's whole quantity. */
  priceBasis: 'unit' | 'total';
}

/** A convention that the file leaves open, with a row whose meaning depends on it. */
export interface FormatQuestion {
  key: keyof FileFormat;
  rowNumber: number;
  text: string;
}

/** The device's defaults, and the parts of the project that receives the import. */
export interface ImportContext {
  currency: string;
  weightUnit: WeightUnit;
  decimalSeparator: string;
  now: Date;
  existingParts: SpreadsheetPart[];
}

/** `value` is only a placeholder while there is a `question`. */
interface Detection<Value> {
  value: Value;
  question?: FormatQuestion;
}

const NUMBER_FIELDS: ColumnField[] = [...PRICE_FIELDS, 'totalWeight', 'unitWeight', 'quantity'];
const DECIMAL_SEPARATOR_PATTERN = /\d([.,])(\d{1,2}|\d{4,})[^\d.,]*$/;
const AMBIGUOUS_NUMBER_PATTERN = /^\D*[1-9]\d{0,2}[.,]\d{3}\D*$/;
const SEPARATORS_BY_DELIMITER: Record<string, string> = { ',': '.', ';': ',' };

function findSoleValue<Value>(values: Value[]): Value | undefined {
  return new Set(values).size === 1 ? values[0] : undefined;
}

function detectDecimalSeparator(rows: PartRow[], delimiter: string, deviceSeparator: string): Detection<string> {
  const cells = listCells(rows, NUMBER_FIELDS);
  const fileSeparator = findSoleValue(cells.flatMap(({ text }) => DECIMAL_SEPARATOR_PATTERN.exec(text)?.[1] ?? []));
  if (fileSeparator) return { value: fileSeparator };
  const value = SEPARATORS_BY_DELIMITER[delimiter] ?? deviceSeparator;
  // In the device's own dialect, only a price that would get three decimals is in doubt.
  const twoDecimalRows = rows.filter(({ texts }) => getCurrencyExponent(texts.currency ?? '') < 3);
  const doubtfulCells =
    value === deviceSeparator
      ? listCells(twoDecimalRows, PRICE_FIELDS).filter(({ text }) => text.includes(value))
      : cells;
  const cell = doubtfulCells.find(({ text }) => AMBIGUOUS_NUMBER_PATTERN.test(text));
  return { value, question: cell && { key: 'decimalSeparator', ...cell } };
}

function detectDateOrder(rows: PartRow[], now: Date): Detection<DateOrder> {
  const cells = listCells(rows, ['installDate']).map((cell) => ({ cell, ...interpretDate(cell.text, now) }));
  const fileOrder = findSoleValue(
    cells
      .filter(({ dayFirst, monthFirst }) => (dayFirst === null) !== (monthFirst === null))
      .map(({ dayFirst }): DateOrder => (dayFirst ? 'dayFirst' : 'monthFirst')),
  );
  if (fileOrder) return { value: fileOrder };
  const cell = cells.find(({ dayFirst, monthFirst }) => dayFirst && monthFirst && dayFirst !== monthFirst)?.cell;
  return { value: 'monthFirst', question: cell && { key: 'dateOrder', ...cell } };
}

function detectPriceBasis(
  { partRows, totalRow }: ClassifiedRows,
  columns: Column[],
  currency: string,
  decimalSeparator: string,
): Detection<FileFormat['priceBasis']> {
  if (findColumn(columns, 'totalPrice')) return { value: 'unit' };
  if (findColumn(columns, 'unitPrice')) return { value: 'total' };

  function readCents(text = ''): number {
    const price = parsePriceCell(text, currency, decimalSeparator);
    return price.ok ? (price.value.priceCents ?? 0) : 0;
  }

  function readQuantity(text = ''): number {
    const quantity = parseQuantity(text, decimalSeparator);
    return quantity.ok ? quantity.value : (findQuantityWithUnit(text, decimalSeparator) ?? 1);
  }

  const pricedRows = partRows.flatMap(({ rowNumber, texts: { name, price, quantity } }) =>
    price
      ? {
          rowNumber,
          text: `${name} × ${quantity}, price ${price}`,
          cents: readCents(price),
          quantity: readQuantity(quantity),
        }
      : [],
  );
  const multipleRow = pricedRows.find(({ cents, quantity }) => cents > 0 && quantity !== 1);
  if (!multipleRow) return { value: 'total' };

  const statedCents = readCents(totalRow?.texts.price);
  const sumAsTotals = pricedRows.reduce((sum, { cents }) => sum + cents, 0);
  const sumAsUnits = pricedRows.reduce((sum, { cents, quantity }) => sum + Math.round(cents * quantity), 0);
  if (statedCents === sumAsTotals) return { value: 'total' };
  if (statedCents === sumAsUnits) return { value: 'unit' };
  return { value: 'total', question: { key: 'priceBasis', rowNumber: multipleRow.rowNumber, text: multipleRow.text } };
}

interface FormatSource {
  rows: ClassifiedRows;
  columns: Column[];
  delimiter: string;
  answers: Partial<FileFormat>;
}

/** Detects the file's conventions. An entry of `answers` applies only while the file leaves that convention open. */
export function resolveFileFormat(
  { rows, columns, delimiter, answers }: FormatSource,
  context: ImportContext,
): { format: FileFormat; questions: FormatQuestion[] } {
  const questions: FormatQuestion[] = [];

  function resolveValue<Value>({ value, question }: Detection<Value>, answer: Value | undefined): Value {
    if (!question) return value;
    questions.push(question);
    return answer ?? value;
  }

  const decimalSeparator = resolveValue(
    detectDecimalSeparator(rows.partRows, delimiter, context.decimalSeparator),
    answers.decimalSeparator,
  );
  const priceBasis = resolveValue(
    detectPriceBasis(rows, columns, context.currency, decimalSeparator),
    answers.priceBasis,
  );
  const dateOrder = resolveValue(detectDateOrder(rows.partRows, context.now), answers.dateOrder);
  return { format: { decimalSeparator, priceBasis, dateOrder }, questions };
}
