import { splitIntoBatches } from '../../domain/collections';
import { markup, type Markup, type MarkupContent } from '../print/markup';
import type { ReportContext } from './reportContext';

export interface Column<Row> {
  title: string;
  /** The column's width, relative to those of the others. */
  width: number;
  isNumeric?: boolean;
  /** Empty content prints as a dash. */
  renderCell: (row: Row) => MarkupContent;
}

interface Table<Row> {
  /** Stays with the first rows. */
  heading?: Markup;
  columns: Column<Row>[];
  rows: Row[];
  /** Text that spans the table under its row. */
  getNotes?: (row: Row) => string;
}

/** Where the renderer does not paginate tables, they are printed as unbreakable blocks of this many rows. */
const ROWS_PER_BLOCK = 12;

export function renderGroupHeading(title: string, summary: string): Markup {
  return markup`<div class="group-heading"><h3>${title}</h3><span>${summary}</span></div>`;
}

/** `className` is a part status or a clearance result. */
export function renderBadge(label: string, className: string): Markup {
  return markup`<span class="badge ${className}">${label}</span>`;
}

export function renderDetail(text: string | false | null | undefined): MarkupContent {
  return text && markup`<div class="detail">${text}</div>`;
}

export function renderTiles(tiles: { label: string; value: string }[]): Markup {
  const items = tiles.map(({ label, value }) => markup`<div><strong>${value}</strong>${label}</div>`);
  return markup`<div class="tiles">${items}</div>`;
}

function renderTableElement<Row>({ heading, columns, rows, getNotes }: Table<Row>): Markup {
  const totalWidth = columns.reduce((sum, column) => sum + column.width, 0);
  const getClassName = (column: Column<Row>) => (column.isNumeric ? 'numeric' : '');

  // One <tbody> a row keeps the row and its notes on one page.
  function renderRow(row: Row): Markup {
    const cells = columns.map(
      (column) => markup`<td class="${getClassName(column)}">${column.renderCell(row) || '–'}</td>`,
    );
    const notes = getNotes?.(row);
    const notesRow = notes && markup`<tr><td class="detail notes" colspan="${columns.length}">${notes}</td></tr>`;
    return markup`<tbody><tr>${cells}</tr>${notesRow}</tbody>`;
  }

  return markup`<table>
    ${columns.map((column) => markup`<col style="width: ${(100 * column.width) / totalWidth}%">`)}
    <thead>
      ${heading && markup`<tr><td colspan="${columns.length}">${heading}</td></tr>`}
      <tr>${columns.map((column) => markup`<th class="${getClassName(column)}">${column.title}</th>`)}</tr>
    </thead>
    ${rows.map(renderRow)}
  </table>`;
}

/** Renders a table whose header appears on each of its pages and whose rows do not split. */
export function renderTable<Row>({ paginatesTables }: ReportContext, table: Table<Row>): MarkupContent {
  if (table.rows.length === 0) return table.heading;
  if (paginatesTables) return renderTableElement(table);
  return splitIntoBatches(table.rows, ROWS_PER_BLOCK).map((rows, index) => {
    const heading = index === 0 ? table.heading : undefined;
    return markup`<div class="unbreakable">${renderTableElement({ ...table, heading, rows })}</div>`;
  });
}
