import { getPageSizeMm } from '../../domain/paper';
import type { ProgressContext } from '../../domain/progress';
import { markup, type Markup } from '../print/markup';
import type { PdfContent } from '../print/pdfFile';
import { startStep } from '../print/startStep';
import { layOutLabel, type LabelBox } from './labelLayout';
import { paginateLabels, type LabelSheet, type LabelSlot } from './labelSheets';

export interface LabelJob {
  sheet: LabelSheet;
  boxes: LabelBox[];
  projectName: string;
  /** The first unused slot of a part-used sheet, from 0. */
  startIndex: number;
}

// A WebView may scale CSS millimetres, so each page is an SVG that spans the page width.
const STYLE_SHEET = `
  section > svg { display: block; width: 100%; font-family: Helvetica, Roboto, Arial, sans-serif; }
  rect { fill: none; stroke: currentColor; stroke-width: 0.15; stroke-dasharray: 1.25; }
  section + section { break-before: page; }
`;

function renderLabel({ sheet, projectName }: LabelJob, { x, y, item: box }: LabelSlot<LabelBox>): Markup | null {
  if (!box) return null;
  const { width, height } = sheet.label;
  const { qrCode, lines } = layOutLabel(sheet, box, projectName);
  const texts = lines.map(
    (line) =>
      markup`<text x="${line.x}" y="${line.y}" font-size="${line.fontSize}" font-weight="${line.fontWeight}">${line.text}</text>`,
  );
  // The inner <svg> clips text whose width was underestimated.
  return markup`<g transform="translate(${x} ${y})">
    ${sheet.hasCutLines && markup`<rect width="${width}" height="${height}"/>`}
    <svg width="${width}" height="${height}"><path transform="${qrCode.transform}" d="${qrCode.path}"/>${texts}</svg>
  </g>`;
}

function renderPage(job: LabelJob, slots: LabelSlot<LabelBox>[]): Markup {
  const { width, height } = getPageSizeMm(job.sheet.paperSize);
  // Ending inside the bottom margin keeps a rounding error from overflowing onto a blank page.
  const drawnHeight = height - job.sheet.grid.top / 2;
  const labels = slots.map((slot) => renderLabel(job, slot));
  return markup`<section><svg viewBox="0 0 ${width} ${drawnHeight}" text-rendering="geometricPrecision">${labels}</svg></section>`;
}

export async function createLabelContent(job: LabelJob, context: ProgressContext): Promise<PdfContent> {
  const pages = paginateLabels(job.sheet, job.boxes, job.startIndex);
  const body: Markup[] = [];
  for (const [index, slots] of pages.entries()) {
    await startStep(context, { label: `Sheet ${index + 1} of ${pages.length}`, fraction: index / pages.length });
    body.push(renderPage(job, slots));
  }
  const title = `Box labels - ${job.projectName}`;
  return { title, paperSize: job.sheet.paperSize, marginPt: 0, styleSheet: STYLE_SHEET, body };
}
