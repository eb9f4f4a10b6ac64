import { splitIntoBatches } from '../../domain/collections';
import type { PaperSize } from '../../domain/paper';

/** Lengths are in millimetres. `left` and `top` locate the first label; a pitch is the distance to the next one. */
export interface LabelSheet {
  name: string;
  paperSize: PaperSize;
  columnCount: number;
  rowCount: number;
  label: { width: number; height: number };
  grid: { left: number; top: number; pitchX: number; pitchY: number };
  hasCutLines?: boolean;
}

export const LABEL_SHEET_IDS = ['5160', '5163', 'L7160', 'L7163', 'plainLetter', 'plainA4'] as const;
export type LabelSheetId = (typeof LABEL_SHEET_IDS)[number];

export const LABEL_SHEETS: Record<LabelSheetId, LabelSheet> = {
  5160: {
    name: 'Avery 5160',
    paperSize: 'letter',
    columnCount: 3,
    rowCount: 10,
    label: { width: 66.68, height: 25.4 },
    grid: { left: 4.78, top: 12.7, pitchX: 69.85, pitchY: 25.4 },
  },
  5163: {
    name: 'Avery 5163',
    paperSize: 'letter',
    columnCount: 2,
    rowCount: 5,
    label: { width: 101.6, height: 50.8 },
    grid: { left: 3.96, top: 12.7, pitchX: 106.36, pitchY: 50.8 },
  },
  L7160: {
    name: 'Avery L7160',
    paperSize: 'a4',
    columnCount: 3,
    rowCount: 7,
    label: { width: 63.5, height: 38.1 },
    grid: { left: 7.2, top: 15.15, pitchX: 66.04, pitchY: 38.1 },
  },
  L7163: {
    name: 'Avery L7163',
    paperSize: 'a4',
    columnCount: 2,
    rowCount: 7,
    label: { width: 99.06, height: 38.1 },
    grid: { left: 4.67, top: 15.15, pitchX: 101.6, pitchY: 38.1 },
  },
  plainLetter: {
    name: 'Plain Letter paper',
    paperSize: 'letter',
    columnCount: 2,
    rowCount: 5,
    label: { width: 95, height: 50 },
    grid: { left: 12.95, top: 14.7, pitchX: 95, pitchY: 50 },
    hasCutLines: true,
  },
  plainA4: {
    name: 'Plain A4 paper',
    paperSize: 'a4',
    columnCount: 2,
    rowCount: 5,
    label: { width: 95, height: 50 },
    grid: { left: 10, top: 23.5, pitchX: 95, pitchY: 50 },
    hasCutLines: true,
  },
};

export const DEFAULT_LABEL_SHEET_IDS: Record<PaperSize, LabelSheetId> = { letter: '5163', a4: 'L7163' };

/** A label's position on its page. `item` is null where nothing is printed. */
export interface LabelSlot<Item> {
  x: number;
  y: number;
  item: Item | null;
}

export function getSlotCount({ columnCount, rowCount }: LabelSheet): number {
  return columnCount * rowCount;
}

/** Fills pages row by row, leaving the first `startIndex` slots of the first page empty. */
export function paginateLabels<Item>(sheet: LabelSheet, items: Item[], startIndex: number): LabelSlot<Item>[][] {
  if (items.length === 0) return [];
  const { columnCount, grid } = sheet;
  const slotCount = getSlotCount(sheet);
  const slotItems = [...Array<null>(startIndex).fill(null), ...items];
  return splitIntoBatches(slotItems, slotCount).map((pageItems) =>
    Array.from({ length: slotCount }, (_slot, index) => ({
      x: grid.left + (index % columnCount) * grid.pitchX,
      y: grid.top + Math.floor(index / columnCount) * grid.pitchY,
      item: pageItems[index] ?? null,
    })),
  );
}
