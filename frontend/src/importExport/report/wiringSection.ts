import { joinDetails } from '../../domain/text';
import { listConnections, type Connection } from '../../domain/wiring/connections';
import type { DiagramContent } from '../../domain/wiring/diagramContent';
import { renderDiagramSvg } from '../diagramSvg';
import { markup, type Markup, type MarkupContent } from '../print/markup';
import type { ReportContext } from './reportContext';
import { renderGroupHeading, renderTable, type Column } from './reportElements';

function renderWireColor({ wire, colorName }: Connection): Markup {
  return markup`<svg class="swatch" viewBox="0 0 18 9">
    <rect width="18" height="9" fill="${wire.color}"/>
    ${wire.stripeColor && markup`<rect y="3" width="18" height="3" fill="${wire.stripeColor}"/>`}
  </svg>${colorName}`;
}

const CONNECTION_COLUMNS: Column<Connection>[] = [
  { title: 'From', width: 28, renderCell: ({ from }) => from },
  { title: 'To', width: 28, renderCell: ({ to }) => to },
  { title: 'Colour', width: 17, renderCell: renderWireColor },
  { title: 'Gauge', width: 10, renderCell: ({ wire }) => wire.gauge },
  { title: 'Label', width: 17, renderCell: ({ wire }) => wire.label },
];

function renderDiagram(context: ReportContext, content: DiagramContent): MarkupContent {
  const { formatCount } = context.formatters;
  const connections = listConnections(content);
  const summary = joinDetails(
    formatCount(content.components.length, 'component'),
    formatCount(connections.length, 'wire'),
  );
  return [
    markup`<div class="unbreakable">
      ${renderGroupHeading(content.diagram.name, summary)}
      <div class="diagram">${{ source: renderDiagramSvg(content) }}</div>
    </div>`,
    renderTable(context, { columns: CONNECTION_COLUMNS, rows: connections }),
    // The drawing truncates a long note, and a large diagram prints its notes too small to read.
    content.notes.map((note) => markup`<p class="diagram-note"><b>Note:</b> ${note.text}</p>`),
  ];
}

export function renderDiagrams(context: ReportContext): MarkupContent {
  return context.data.diagrams.map((content) => renderDiagram(context, content));
}
