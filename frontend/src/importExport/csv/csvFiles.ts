import type { Database } from '../../db/database';
import { listSpreadsheetParts } from '../../db/partExport';
import { toCalendarDate } from '../../domain/calendarDate';
import { UserFacingError } from '../../domain/errors';
import { getTemporaryPath } from '../../domain/filePaths';
import type { Project } from '../../domain/records';
import type { Settings } from '../../domain/settings';
import type { PickedDocument } from '../../services/documentPicker';
import type { Services } from '../../services/services';
import { formatPartsCsv } from './exportParts';
import { readTable, type Table } from './readTable';

const MAX_FILE_BYTES = 20 * 1024 * 1024;

function assertFileSize(byteCount: number): void {
  if (byteCount <= MAX_FILE_BYTES) return;
  throw new UserFacingError(
    `byteCount ${byteCount} exceeds ${MAX_FILE_BYTES}`,
    'This file is over 20 MB. Split it into smaller files and import them one by one.',
  );
}

export async function readSpreadsheet({ fileStore, generateId }: Services, file: PickedDocument): Promise<Table> {
  assertFileSize(file.byteCount ?? 0);
  const path = getTemporaryPath(generateId(), 'import', 'csv');
  try {
    await file.saveCopy(path);
    assertFileSize((await fileStore.getSize(path)) ?? 0);
    return readTable(await fileStore.readBytes(path));
  } finally {
    await fileStore.deleteFile(path);
  }
}

/** Writes the project's parts to a temporary CSV file, and returns its path. */
export async function writeSpreadsheet(
  database: Database,
  { fileStore, generateId, clock, locale }: Services,
  project: Project,
  settings: Pick<Settings, 'weightUnit' | 'hideMoney'>,
): Promise<string> {
  const parts = await database.read((reader) => listSpreadsheetParts(reader, project.id));
  const path = getTemporaryPath(generateId(), `${project.name} parts ${toCalendarDate(clock.getNow())}`, 'csv');
  await fileStore.writeFile(path, formatPartsCsv(parts, { ...settings, decimalSeparator: locale.decimalSeparator }));
  return path;
}
