import type { Database } from '../src/db/database';
import { findDiagramContent } from '../src/db/diagrams';
import { saveRecords } from '../src/db/saveRecords';
import type { CanvasNote, DiagramComponent, Wire } from '../src/domain/records';
import type { DiagramContent } from '../src/domain/wiring/diagramContent';

const BASE_FIELDS = {
  createdAt: '2025-01-01T00:00:00.000Z',
  updatedAt: '2025-01-01T00:00:00.000Z',
  changeId: 'change',
  deletedAt: null,
  projectId: 'project',
};
const CHILD_FIELDS = { ...BASE_FIELDS, diagramId: 'diagram' };

/** The component's id is its label. It is 128 wide, and its pins are at y + 48 and y + 80. */
export function buildComponent(
  label: string,
  x: number,
  y: number,
  overrides: Partial<DiagramComponent> = {},
): DiagramComponent {
  return { ...CHILD_FIELDS, id: label, label, x, y, pinCount: 2, pinLabels: [], partId: null, ...overrides };
}

/** The wire's id names its ends, as in "Battery1-Horn2". */
export function buildWire(
  fromComponentId: string,
  fromPin: number,
  toComponentId: string,
  toPin: number,
  overrides: Partial<Wire> = {},
): Wire {
  return {
    ...CHILD_FIELDS,
    id: `${fromComponentId}${fromPin}-${toComponentId}${toPin}`,
    fromComponentId,
    fromPin,
    toComponentId,
    toPin,
    color: '#DC2626',
    stripeColor: null,
    gauge: null,
    label: null,
    ...overrides,
  };
}

export function buildNote(text: string, x: number, y: number): CanvasNote {
  return { ...CHILD_FIELDS, id: 'note', text, x, y };
}

/** By default, an unwired Battery to the left of a Horn. */
export function buildDiagramContent(overrides: Partial<DiagramContent> = {}): DiagramContent {
  return {
    diagram: { ...BASE_FIELDS, id: 'diagram', name: 'Horn circuit' },
    components: [buildComponent('Battery', 0, 0), buildComponent('Horn', 224, 0)],
    wires: [],
    notes: [],
    ...overrides,
  };
}

export function insertDiagram(database: Database, projectId: string, overrides: Partial<DiagramContent> = {}) {
  const { diagram, components, wires, notes } = buildDiagramContent(overrides);
  const assignProject = <Item>(records: Item[]) => records.map((record) => ({ ...record, projectId }));
  return database.write(async (transaction) => {
    await saveRecords(transaction, 'diagram', assignProject([diagram]));
    await saveRecords(transaction, 'diagramComponent', assignProject(components));
    await saveRecords(transaction, 'wire', assignProject(wires));
    await saveRecords(transaction, 'canvasNote', assignProject(notes));
  });
}

export function readDiagram(database: Database) {
  return database.read((reader) => findDiagramContent(reader, 'diagram'));
}
