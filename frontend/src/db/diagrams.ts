import { and, eq, isNull, lte } from 'drizzle-orm';

import type { Diagram, Wire } from '../domain/records';
import type { DiagramContent } from '../domain/wiring/diagramContent';
import { includeWiredPins, MAX_PIN_COUNT } from '../domain/wiring/pins';
import type { Viewport } from '../domain/wiring/viewport';
import { isLive, isLiveInProject, joinsLiveRecord } from './conditions';
import type { Reader } from './database';
import { defineLocalValue, type LocalValue } from './localValues';
import { findLiveRecord, getRecordColumns, selectRecords } from './readRecords';
import { canvasNotes, diagramComponents, diagrams, parts, wires } from './schema/recordTables';

export interface DiagramSummary extends Diagram {
  componentCount: number;
  wireCount: number;
}

function isDrawnWire() {
  return and(isLive('wire'), lte(wires.fromPin, MAX_PIN_COUNT), lte(wires.toPin, MAX_PIN_COUNT));
}

export function listDiagrams({ orm }: Reader, projectId: string): Promise<DiagramSummary[]> {
  return orm
    .select({
      ...getRecordColumns(diagrams),
      componentCount: orm.$count(
        diagramComponents,
        and(eq(diagramComponents.diagramId, diagrams.id), isNull(diagramComponents.deletedAt)),
      ),
      wireCount: orm.$count(wires, and(eq(wires.diagramId, diagrams.id), isDrawnWire())),
    })
    .from(diagrams)
    .where(isLiveInProject(diagrams, projectId))
    .orderBy(diagrams.sortKey, diagrams.createdAt);
}

export function listWires(reader: Reader, diagramId: string): Promise<Wire[]> {
  return selectRecords(reader, 'wire', {
    where: and(eq(wires.diagramId, diagramId), isDrawnWire()),
    orderBy: [wires.createdAt, wires.id],
  });
}

export async function readDiagramContent(reader: Reader, diagram: Diagram): Promise<DiagramContent> {
  const components = await reader.orm
    .select({ ...getRecordColumns(diagramComponents), partId: parts.id })
    .from(diagramComponents)
    .leftJoin(parts, joinsLiveRecord(diagramComponents.partId, parts))
    .where(and(eq(diagramComponents.diagramId, diagram.id), isNull(diagramComponents.deletedAt)))
    .orderBy(diagramComponents.createdAt, diagramComponents.sortKey, diagramComponents.id);
  const liveWires = await listWires(reader, diagram.id);
  const notes = await selectRecords(reader, 'canvasNote', {
    where: and(eq(canvasNotes.diagramId, diagram.id), isNull(canvasNotes.deletedAt)),
    orderBy: [canvasNotes.createdAt, canvasNotes.id],
  });
  return { diagram, components: includeWiredPins(components, liveWires), wires: liveWires, notes };
}

export async function findDiagramContent(reader: Reader, diagramId: string): Promise<DiagramContent | null> {
  const diagram = await findLiveRecord(reader, 'diagram', diagramId);
  return diagram && readDiagramContent(reader, diagram);
}

/** Reads every diagram of a project, in natural order of their names. */
export async function listDiagramContents(reader: Reader, projectId: string): Promise<DiagramContent[]> {
  const contents: DiagramContent[] = [];
  for (const diagram of await listDiagrams(reader, projectId)) contents.push(await readDiagramContent(reader, diagram));
  return contents;
}

/** Device-local, so that panning neither versions nor syncs the diagram. */
export function getSavedViewport(diagramId: string): LocalValue<Viewport> {
  return defineLocalValue(`diagramViewport:${diagramId}`);
}
