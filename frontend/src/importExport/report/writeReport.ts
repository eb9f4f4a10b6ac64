import type { Database } from '../../db/database';
import { readReportData, type ReportData } from '../../db/reportData';
import { toCalendarDate } from '../../domain/calendarDate';
import type { ProgressContext } from '../../domain/progress';
import { formatClearanceName } from '../../domain/recordText';
import {
  listPrintedSections,
  MAX_REPORT_PHOTOS,
  REPORT_SECTION_LABELS,
  selectReportPhotos,
  type ReportOptions,
  type ReportSection,
} from '../../domain/report';
import { joinDetails } from '../../domain/text';
import { formatVehicleName, formatVehicleNumber } from '../../domain/vehicle';
import type { Services } from '../../services/services';
import { markup, type MarkupContent } from '../print/markup';
import { writePdfFile, type PdfServices } from '../print/pdfFile';
import { startStep } from '../print/startStep';
import { renderClearanceChecks } from './clearanceSection';
import { renderCoverPage } from './coverPage';
import { renderHistory } from './historySection';
import { renderBoxes, renderDonors, renderParts } from './partSections';
import { embedPhotos, readPhotoDataUri, renderPhotos, type EmbeddedPhoto } from './photoSection';
import type { ReportContext, ReportFormatters } from './reportContext';
import { renderStatistics } from './statisticsSection';
import { renderDiagrams } from './wiringSection';

export interface ReportRequest extends Pick<ReportOptions, 'sections' | 'paperSize'> {
  projectId: string;
  /** They also decide whether money is hidden. */
  formatters: ReportFormatters;
  styleSheet: string;
}

export interface ReportFile {
  path: string;
  /** Photos that were left out because their files are missing or unreadable. */
  missingPhotoCount: number;
}

const PAGE_MARGIN_PT = 40;
const COVER_PHOTO_SIDE_PX = 1600;

const SECTION_RENDERERS: Record<ReportSection, (context: ReportContext, photos: EmbeddedPhoto[]) => MarkupContent> = {
  statistics: renderStatistics,
  parts: renderParts,
  donors: renderDonors,
  history: renderHistory,
  boxes: renderBoxes,
  clearance: renderClearanceChecks,
  wiring: renderDiagrams,
  photos: renderPhotos,
};

function indexRecordNames({ parts, donors, clearanceChecks }: ReportData): ReportContext['namesById'] {
  return new Map([
    ...parts.map((part) => [part.id, part.name] as const),
    ...donors.map((donor) => [donor.id, formatVehicleName(donor)] as const),
    ...clearanceChecks.map((check) => [check.id, formatClearanceName(check)] as const),
  ]);
}

/** Escapes every character, so that `text` can end neither the CSS string nor the <style> element. */
function createFooterRule(text: string): string {
  const escapedText = Array.from(text, (character) => `\\${character.codePointAt(0)?.toString(16)}`).join('');
  return `@page { @bottom-left { content: "${escapedText}"; } }`;
}

/** Renders the build report from one consistent read, and stores it as a temporary PDF file. */
export async function writeReport(
  services: PdfServices & Pick<Services, 'imageDecoder' | 'clock'>,
  database: Database,
  { projectId, sections: requestedSections, paperSize, formatters, styleSheet }: ReportRequest,
  progressContext: ProgressContext,
): Promise<ReportFile> {
  await startStep(progressContext, { label: 'Reading the records', fraction: null });
  const data = await database.read((reader) => readReportData(reader, projectId, requestedSections));
  const { project, coverPhotoId } = data;

  const selectedPhotos = requestedSections.includes('photos') ? selectReportPhotos(data.photos, MAX_REPORT_PHOTOS) : [];
  const photos = await embedPhotos(services, selectedPhotos, progressContext);
  const photoUri = coverPhotoId === null ? null : await readPhotoDataUri(services, coverPhotoId, COVER_PHOTO_SIDE_PX);

  const { paginatesTables } = services.printer;
  const counts = { ...data.counts, photos: photos.length };
  const context = { data: { ...data, counts }, formatters, namesById: indexRecordNames(data), paginatesTables };
  const sections = listPrintedSections(requestedSections, counts);
  const reportDate = toCalendarDate(services.clock.getNow());
  const body = [renderCoverPage(context, { sections, reportDate, photoUri })];
  for (const [index, section] of sections.entries()) {
    const { title } = REPORT_SECTION_LABELS[section];
    await startStep(progressContext, { label: `Writing ${title.toLowerCase()}`, fraction: null });
    const content = SECTION_RENDERERS[section](context, photos);
    body.push(markup`<section class="${section}"><h2><b>${index + 1}</b>${title}</h2>${content}</section>`);
  }

  const pdfContent = {
    title: `${project.name} build report ${reportDate}`,
    styleSheet: styleSheet + createFooterRule(joinDetails(project.name, formatVehicleNumber(project))),
    body,
    paperSize,
    marginPt: PAGE_MARGIN_PT,
  };
  const path = await writePdfFile(services, pdfContent, progressContext);
  return { path, missingPhotoCount: selectedPhotos.length - photos.length };
}
