import type { Database } from '../src/db/database';
import { importParts } from '../src/db/partImport';
import type { ProgressContext } from '../src/domain/progress';
import type { SpreadsheetPart } from '../src/domain/spreadsheetPart';
import type { FileFormat, ImportContext } from '../src/importExport/csv/fileFormat';
import { createImportDraft, planImport, type RowCorrection } from '../src/importExport/csv/planImport';
import { readTable } from '../src/importExport/csv/readTable';
import { createSilentProgress } from './silentProgress';

const US_CONTEXT: ImportContext = {
  currency: 'USD',
  weightUnit: 'lb',
  decimalSeparator: '.',
  now: new Date(2027, 0, 7, 12),
  existingParts: [],
};

interface PlanOptions extends Partial<ImportContext> {
  answers?: Partial<FileFormat>;
  corrections?: RowCorrection[];
}

export function readCsv(csv: string) {
  return readTable(Buffer.from(csv));
}

/** Plans the import of `csv` with the guessed columns, on a US device unless `context` says otherwise. */
export function planCsv(csv: string, { answers = {}, corrections = [], ...context }: PlanOptions = {}) {
  return planImport({ ...createImportDraft(readCsv(csv)), answers }, corrections, { ...US_CONTEXT, ...context });
}

export function insertImport(
  database: Database,
  projectId: string,
  importedParts: SpreadsheetPart[],
  context: ProgressContext = createSilentProgress(),
) {
  const request = { projectId, fileName: 'parts.csv', importedParts };
  return database.write((transaction) => importParts(transaction, request, context));
}
