import { listSpreadsheetParts } from '../db/partExport';
import { findLastImport, importParts, undoLastImport, type PartImportRequest } from '../db/partImport';
import { throwIfAborted } from '../domain/progress';
import type { Project } from '../domain/records';
import { readSpreadsheet, writeSpreadsheet } from '../importExport/csv/csvFiles';
import { useSetting } from '../store/settingsStore';
import { useDatabase } from './useDatabase';
import { useDatabaseAction } from './useDatabaseAction';
import { useDatabaseQuery } from './useDatabaseQuery';
import { useFileChooser } from './useFileChooser';
import { useFormatters } from './useFormatters';
import { useLongOperation } from './useLongOperation';
import { useServices } from './useServices';
import { useUndoMessage } from './useTrash';

export function useSpreadsheetChooser(projectId: string) {
  const database = useDatabase();
  const services = useServices();
  return useFileChooser(async (file, { signal, reportProgress }) => {
    reportProgress({ label: file.name, fraction: null });
    const table = await readSpreadsheet(services, file);
    const existingParts = await database.read((reader) => listSpreadsheetParts(reader, projectId));
    throwIfAborted(signal);
    return { table, existingParts };
  });
}

export function usePartImport() {
  const database = useDatabase();
  const { formatCount } = useFormatters();
  const showUndoMessage = useUndoMessage();
  const { runOperation, ...operation } = useLongOperation();

  function runImport(request: PartImportRequest) {
    return runOperation(async (context) => {
      await database.write((transaction) => importParts(transaction, request, context));
      showUndoMessage(`${formatCount(request.importedParts.length, 'part')} imported`, (transaction) =>
        undoLastImport(transaction, request.projectId),
      );
    }, 'The import didn’t finish, and nothing was changed. Try again.');
  }
  return { runImport, ...operation };
}

export function useLastImport(projectId: string) {
  const query = useDatabaseQuery(['lastImport', projectId], (reader) => findLastImport(reader, projectId));
  return { lastImport: query.data, undoLastImport: useDatabaseAction(undoLastImport) };
}

export function usePartExport(project: Project) {
  const database = useDatabase();
  const services = useServices();
  const settings = { weightUnit: useSetting('weightUnit'), hideMoney: useSetting('hideMoney') };
  const { runOperation, ...operation } = useLongOperation();

  async function exportParts() {
    const failureMessage = 'The spreadsheet wasn’t exported. Try again.';
    const file = await runOperation(async ({ signal, reportProgress }) => {
      reportProgress({ label: 'Writing the spreadsheet', fraction: null });
      const path = await writeSpreadsheet(database, services, project, settings);
      throwIfAborted(signal);
      return path;
    }, failureMessage);
    if (file.ok) await runOperation(() => services.sharer.shareFile(file.value, 'text/csv'), failureMessage);
  }
  return { exportParts, ...operation };
}
