import type { ReportData } from '../../db/reportData';
import type { Formatters } from '../../domain/formatters';

export interface ReportFormatters extends Formatters {
  formatLength: (lengthMm: number) => string;
}

/** What every section of the report is rendered from. */
export interface ReportContext {
  data: ReportData;
  formatters: ReportFormatters;
  /** The names of the live parts, donors and clearance checks. */
  namesById: ReadonlyMap<string | null, string>;
  /** See `Printer.paginatesTables`. */
  paginatesTables: boolean;
}
