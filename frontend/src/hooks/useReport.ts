import { countReportRecords } from '../db/reportData';
import { createFormatters } from '../domain/formatters';
import { formatLength } from '../domain/length';
import type { ReportOptions } from '../domain/report';
import { writeReport } from '../importExport/report/writeReport';
import { useSetting } from '../store/settingsStore';
import { REPORT_STYLE_SHEET } from '../theme/reportStyleSheet';
import { useDatabase } from './useDatabase';
import { useDatabaseQuery } from './useDatabaseQuery';
import { useFormatters } from './useFormatters';
import { useLongOperation } from './useLongOperation';
import { useServices } from './useServices';

export function useReportCounts(projectId: string) {
  return useDatabaseQuery(['reportCounts', projectId], (reader) => countReportRecords(reader, projectId));
}

export function useReportWriter(projectId: string) {
  const services = useServices();
  const database = useDatabase();
  const { isMoneyHidden } = useFormatters();
  const lengthUnit = useSetting('lengthUnit');
  const weightUnit = useSetting('weightUnit');
  const currency = useSetting('currency');
  const { runOperation, progress, cancelOperation } = useLongOperation();

  /** `hideMoney` can hide the amounts of one report, but cannot show those that the app's setting hides. */
  function createReport({ sections, paperSize, hideMoney }: ReportOptions) {
    const { languageTag, decimalSeparator } = services.locale;
    const formatters = {
      ...createFormatters(languageTag, { hideMoney: hideMoney || isMoneyHidden, weightUnit, currency }),
      formatLength: (lengthMm: number) => formatLength(lengthMm, lengthUnit, decimalSeparator),
    };
    const request = { projectId, sections, paperSize, formatters, styleSheet: REPORT_STYLE_SHEET };
    return runOperation(
      (context) => writeReport(services, database, request, context),
      'The report couldn’t be made. Try again.',
    );
  }

  return { createReport, progress, cancelOperation };
}
