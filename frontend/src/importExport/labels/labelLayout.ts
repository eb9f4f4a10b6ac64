import { createBoxPayload } from '../../domain/boxes';
import { drawQrCode } from '../../domain/qrCode';
import type { Box } from '../../domain/records';
import { estimateTextWidth, truncateText, wrapText } from '../../domain/wiring/textLayout';
import type { LabelSheet } from './labelSheets';

// The geometry of one label, shared by the preview and the PDF. Lengths are millimetres from its top left corner.

export interface LabelLine {
  text: string;
  x: number;
  /** The baseline. */
  y: number;
  fontSize: number;
  fontWeight: 'normal' | 'bold';
}

export interface LabelLayout {
  /** `path` is in modules, and `transform` maps it onto the label. */
  qrCode: { path: string; transform: string };
  lines: LabelLine[];
}

export type LabelBox = Pick<Box, 'id' | 'name' | 'location'>;

/** Absorbs the printer's feed error and the differences between makers' sheets. */
const PADDING = 2;
const MAX_QR_WIDTH_FRACTION = 0.44;
const LINE_HEIGHT = 1.2;
const BASELINE_OFFSET = 0.95;
/** The name's font sizes to try, as multiples of the location's. */
const NAME_SCALES = [2.6, 2.3, 2, 1.7, 1.4, 1.2];
const PROJECT_SCALE = 0.85;
const MAX_LOCATION_LINES = 2;
/** Leaves room for bold type, which is wider than `estimateTextWidth` assumes. */
const USABLE_WIDTH_FRACTION = 0.92;

function layOutQrCode(payload: string, side: number, top: number): LabelLayout['qrCode'] {
  const { path, moduleCount } = drawQrCode(payload);
  return { path, transform: `translate(${PADDING} ${top}) scale(${side / moduleCount})` };
}

function clampLines(text: string, fontSize: number, width: number, maxLineCount: number): string[] {
  const lines = wrapText(text, fontSize, width);
  if (lines.length <= maxLineCount) return lines;
  return [...lines.slice(0, maxLineCount - 1), truncateText(lines.slice(maxLineCount - 1).join(' '), fontSize, width)];
}

/** Returns the largest font size at which `name` fits with its words whole, or else `baseSize`. */
function fitNameFontSize(name: string, baseSize: number, width: number, height: number): number {
  const fitsLabel = (fontSize: number) =>
    name.split(/\s+/).every((word) => estimateTextWidth(word, fontSize) <= width) &&
    wrapText(name, fontSize, width).length * fontSize * LINE_HEIGHT <= height;
  return NAME_SCALES.map((scale) => scale * baseSize).find(fitsLabel) ?? baseSize;
}

function layOutText(box: LabelBox, projectName: string, x: number, width: number, height: number): LabelLine[] {
  const createLines = (text: string, fontSize: number, fontWeight: LabelLine['fontWeight'], maxLineCount: number) =>
    clampLines(text, fontSize, width, maxLineCount).map((lineText) => ({ text: lineText, x, fontSize, fontWeight }));
  const sumHeights = (lines: { fontSize: number }[]) =>
    lines.reduce((sum, line) => sum + line.fontSize * LINE_HEIGHT, 0);

  const baseSize = Math.min(height / 8, width / 10.5);
  const detailLines = [
    ...(box.location ? createLines(box.location, baseSize, 'normal', MAX_LOCATION_LINES) : []),
    ...createLines(projectName, baseSize * PROJECT_SCALE, 'normal', 1),
  ];
  const nameHeight = height - sumHeights(detailLines);
  const nameSize = fitNameFontSize(box.name, baseSize, width, nameHeight);
  const maxNameLineCount = Math.floor(nameHeight / (nameSize * LINE_HEIGHT));
  const lines = [...createLines(box.name, nameSize, 'bold', maxNameLineCount), ...detailLines];

  const top = PADDING + (height - sumHeights(lines)) / 2;
  return lines.map((line, index) => ({
    ...line,
    y: top + sumHeights(lines.slice(0, index)) + line.fontSize * BASELINE_OFFSET,
  }));
}

export function layOutLabel({ label: { width, height } }: LabelSheet, box: LabelBox, projectName: string): LabelLayout {
  const innerHeight = height - 2 * PADDING;
  const qrSide = Math.min(innerHeight, width * MAX_QR_WIDTH_FRACTION);
  const textLeft = PADDING + qrSide;
  return {
    qrCode: layOutQrCode(createBoxPayload(box.id), qrSide, (height - qrSide) / 2),
    lines: layOutText(box, projectName, textLeft, (width - PADDING - textLeft) * USABLE_WIDTH_FRACTION, innerHeight),
  };
}
