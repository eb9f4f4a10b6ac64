import { defineLocalValue } from '../db/localValues';
import { getDefaultPaperSize } from '../domain/paper';
import { createLabelContent, type LabelJob } from '../importExport/labels/labelDocument';
import { DEFAULT_LABEL_SHEET_IDS, type LabelSheetId } from '../importExport/labels/labelSheets';
import { writePdfFile } from '../importExport/print/pdfFile';
import { useDatabaseAction } from './useDatabaseAction';
import { useDatabaseQuery } from './useDatabaseQuery';
import { useLongOperation } from './useLongOperation';
import { usePdfActions } from './usePdfActions';
import { useServices } from './useServices';

const lastLabelSheetId = defineLocalValue<LabelSheetId>('lastLabelSheetId');

/** The sheet that was last chosen on this device, or else the usual one of its region. */
export function useLabelSheetPreference() {
  const { locale } = useServices();
  const defaultSheetId = DEFAULT_LABEL_SHEET_IDS[getDefaultPaperSize(locale.regionCode)];
  return {
    sheetIdQuery: useDatabaseQuery(
      ['lastLabelSheetId'],
      async (reader) => (await lastLabelSheetId.read(reader)) ?? defaultSheetId,
    ),
    saveSheetId: useDatabaseAction(lastLabelSheetId.write),
  };
}

export function useLabelPrinting() {
  const services = useServices();
  const { printPdf } = usePdfActions();
  const { runOperation, progress, cancelOperation } = useLongOperation();

  async function printLabels(job: LabelJob) {
    const result = await runOperation(
      async (context) => writePdfFile(services, await createLabelContent(job, context), context),
      'The labels couldn’t be made. Try again.',
    );
    if (result.ok) await printPdf(result.value);
  }

  return { printLabels, progress, cancelOperation };
}
