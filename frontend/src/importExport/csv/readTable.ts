import Papa from 'papaparse';

import { UserFacingError } from '../../domain/errors';
import { findHeaderField } from './headerRules';

const MAX_ROW_COUNT = 50_000;
const MAX_COLUMN_COUNT = 100;
export const HEADER_SEARCH_ROW_COUNT = 30;
const DELIMITERS = [',', ';', '\t', '|'];

export interface TableRow {
  /** As a spreadsheet numbers it: from 1, counting blank rows. */
  rowNumber: number;
  cells: string[];
}

export interface Table {
  delimiter: string;
  /** The rows that are not blank. */
  rows: TableRow[];
  /** The index in `rows` of the column names, or -1 when the file has none. */
  headerIndex: number;
}

function assertRowCount(rowCount: number): void {
  if (rowCount <= MAX_ROW_COUNT) return;
  throw new UserFacingError(
    `rowCount exceeds ${MAX_ROW_COUNT}`,
    'This file has more than 50,000 rows. Split it into smaller files and import them one by one.',
  );
}

function decodeText(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch (error) {
    throw new UserFacingError(
      'The file is not valid UTF-8',
      'This file isn’t UTF-8 text. In your spreadsheet, choose Save As or Export, pick “CSV UTF-8”, and import that file.',
      { cause: error },
    );
  }
}

/** Counts the fields that `cells` name. One match may be a data value, such as "Total", unless it is the name. */
function scoreHeader(cells: string[]): number {
  const fields = new Set(cells.slice(0, MAX_COLUMN_COUNT).flatMap((cell) => findHeaderField(cell) ?? []));
  return fields.size > 1 || fields.has('name') ? fields.size : 0;
}

/** Returns the index of the best header among `rows`, or -1. The wider row wins a tie with a title such as "Parts". */
function findHeaderIndex(rows: string[][]): number {
  const [bestRow] = rows
    .map((cells, index) => ({ index, score: scoreHeader(cells), width: cells.filter(Boolean).length }))
    .filter(({ score }) => score > 0)
    .sort((first, second) => second.score - first.score || second.width - first.width || first.index - second.index);
  return bestRow?.index ?? -1;
}

/** Prefers the delimiter that reveals a header, because title rows and decimal commas mislead Papa's guess. */
function findDelimiter(text: string): string {
  const preview = HEADER_SEARCH_ROW_COUNT;
  const guess = Papa.parse(text, { preview, skipEmptyLines: 'greedy', delimitersToGuess: DELIMITERS }).meta.delimiter;
  const candidates = [guess, ...DELIMITERS].flatMap((delimiter) =>
    Papa.parse<string[]>(text, { preview, delimiter }).data.map((cells) => ({ delimiter, cells })),
  );
  return candidates[findHeaderIndex(candidates.map(({ cells }) => cells))]?.delimiter ?? guess;
}

/** Removes the spaces in `a, "b, c"`, where Papa would take the quotes as text and split the cell. */
function trimBeforeQuotedCells(text: string, delimiter: string): string {
  const quotedCellPattern = new RegExp(`(^|[${delimiter}]) *("[^"]*(?:""[^"]*)*")(?= *(?:[${delimiter}]|$))`, 'gm');
  return text.replace(quotedCellPattern, '$1$2');
}

function parseRows(text: string, delimiter: string): TableRow[] {
  const rows: TableRow[] = [];
  let rowNumber = 0;
  Papa.parse<string[]>(trimBeforeQuotedCells(text, delimiter), {
    delimiter,
    newline: '\n',
    step({ data, errors: [error] }) {
      rowNumber++;
      if (error) {
        throw new UserFacingError(
          `${error.code} at rowNumber ${rowNumber}`,
          `Row ${rowNumber} has a quotation mark out of place. Remove it, or save the file again from your spreadsheet.`,
        );
      }
      const cells = data.map((cell) => cell.trim());
      if (cells.slice(MAX_COLUMN_COUNT).some(Boolean)) {
        throw new UserFacingError(
          `rowNumber ${rowNumber} exceeds ${MAX_COLUMN_COUNT} columns`,
          `Row ${rowNumber} has more than ${MAX_COLUMN_COUNT} columns. Delete the ones you don’t need and try again.`,
        );
      }
      if (cells.some(Boolean)) rows.push({ rowNumber, cells: cells.slice(0, MAX_COLUMN_COUNT) });
      assertRowCount(rows.length - HEADER_SEARCH_ROW_COUNT);
    },
  });
  return rows;
}

export function getHeaderCells({ rows, headerIndex }: Table): string[] | undefined {
  return rows[headerIndex]?.cells;
}

export function getDataRows({ rows, headerIndex }: Table): TableRow[] {
  return rows.slice(headerIndex + 1);
}

/** Parses a CSV or TSV file. Throws a `UserFacingError` for a file that is unreadable, empty or over a limit. */
export function readTable(bytes: Uint8Array): Table {
  // SQLite on iOS ends a bound string at U+0000.
  const text = decodeText(bytes).replaceAll('\u0000', '').replace(/\r\n?/g, '\n');
  const delimiter = findDelimiter(text);
  const rows = parseRows(text, delimiter);
  const headerIndex = findHeaderIndex(rows.slice(0, HEADER_SEARCH_ROW_COUNT).map((row) => row.cells));
  const dataRowCount = rows.length - headerIndex - 1;
  assertRowCount(dataRowCount);
  if (dataRowCount === 0) {
    throw new UserFacingError('The file has no data rows', 'This file has no parts in it. Choose another file.');
  }
  return { delimiter, rows, headerIndex };
}
