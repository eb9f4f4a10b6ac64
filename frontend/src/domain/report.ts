import type { PaperSize } from './paper';
import type { Photo } from './records';

/** The optional sections of the build report, in print order. */
export const REPORT_SECTIONS = [
  'statistics',
  'parts',
  'donors',
  'history',
  'boxes',
  'clearance',
  'wiring',
  'photos',
] as const;
export type ReportSection = (typeof REPORT_SECTIONS)[number];

export const REPORT_SECTION_LABELS: Record<ReportSection, { title: string; singular: string; plural: string }> = {
  statistics: { title: 'Statistics', singular: 'category', plural: 'categories' },
  parts: { title: 'Parts', singular: 'part', plural: 'parts' },
  donors: { title: 'Donor vehicles', singular: 'donor', plural: 'donors' },
  history: { title: 'Modification history', singular: 'entry', plural: 'entries' },
  boxes: { title: 'Storage boxes', singular: 'box', plural: 'boxes' },
  clearance: { title: 'Clearance checks', singular: 'check', plural: 'checks' },
  wiring: { title: 'Wiring diagrams', singular: 'diagram', plural: 'diagrams' },
  photos: { title: 'Photos', singular: 'photo', plural: 'photos' },
};

/** The number of records behind each section. A section with 0 is left out. */
export type ReportCounts = Record<ReportSection, number>;

export interface ReportOptions {
  sections: readonly ReportSection[];
  paperSize: PaperSize;
  hideMoney: boolean;
}

// The system builds the whole PDF in memory, from HTML that holds each photo as base64.
export const MAX_REPORT_PHOTOS = 100;
export const MAX_REPORT_ROWS = 30_000;

export function listPrintedSections(sections: readonly ReportSection[], counts: ReportCounts): ReportSection[] {
  return REPORT_SECTIONS.filter((section) => sections.includes(section) && counts[section] > 0);
}

export function exceedsRowLimit(sections: readonly ReportSection[], counts: ReportCounts): boolean {
  return sections.reduce((sum, section) => sum + (section === 'photos' ? 0 : counts[section]), 0) > MAX_REPORT_ROWS;
}

/** Picks `count` evenly spaced items. From 2 up, they include the first and the last. */
function sampleEvenly<Item>(items: Item[], count: number): Item[] {
  if (items.length <= count) return items;
  const step = (items.length - 1) / Math.max(1, count - 1);
  const indexes = new Set(Array.from({ length: count }, (_item, index) => Math.round(index * step)));
  return items.filter((_item, index) => indexes.has(index));
}

/** Keeps at most `maxCount` of `photos`, in order: captioned ones first, then others spread over the whole list. */
export function selectReportPhotos<Item extends Pick<Photo, 'caption'>>(photos: Item[], maxCount: number): Item[] {
  const captionedPhotos = sampleEvenly(
    photos.filter((photo) => photo.caption),
    maxCount,
  );
  const otherPhotos = sampleEvenly(
    photos.filter((photo) => !photo.caption),
    maxCount - captionedPhotos.length,
  );
  const selectedPhotos = new Set([...captionedPhotos, ...otherPhotos]);
  return photos.filter((photo) => selectedPhotos.has(photo));
}
