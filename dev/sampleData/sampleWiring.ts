import type { Transaction } from '@fendertag/frontend/src/db/database';
import { saveRecords } from '@fendertag/frontend/src/db/saveRecords';
import { WIRE_COLORS } from '@fendertag/frontend/src/domain/wiring/wireColors';
import { subDays } from 'date-fns/subDays';

import { BOAT_DIAGRAMS, RAMBLER_DIAGRAMS, type SampleDiagram } from './sampleDiagrams';
import type { SampleBuild, SampleContext } from './sampleTypes';

function buildDiagramRecords({ generateId, now }: Transaction, build: SampleBuild, sample: SampleDiagram) {
  const diagramId = generateId();
  const commonFields = { projectId: build.projectId, createdAt: subDays(now, sample.daysAgo).toISOString() };
  const createChildFields = () => ({ ...commonFields, id: generateId(), diagramId });

  const components = sample.components.map(([label, x, y, pinLabels, partName]) => ({
    ...createChildFields(),
    label,
    x,
    y,
    pinCount: pinLabels.length,
    pinLabels,
    partId: partName ? build.getPartId(partName) : null,
  }));

  function getComponentId(label: string): string {
    const component = components.find((candidate) => candidate.label === label);
    if (!component) throw new Error(`Diagram "${sample.name}" has no component with label "${label}"`);
    return component.id;
  }

  const wires = sample.wires.map(([fromLabel, fromPin, toLabel, toPin, [color, stripe], gauge, label]) => ({
    ...createChildFields(),
    fromComponentId: getComponentId(fromLabel),
    fromPin,
    toComponentId: getComponentId(toLabel),
    toPin,
    color: WIRE_COLORS[color],
    stripeColor: stripe ? WIRE_COLORS[stripe] : null,
    gauge,
    label: label ?? null,
  }));
  const notes = sample.notes.map(([x, y, text]) => ({ ...createChildFields(), x, y, text }));
  return { diagram: { ...commonFields, id: diagramId, name: sample.name }, components, wires, notes };
}

export async function seedSampleWiring({ transaction, rambler, boat }: SampleContext): Promise<void> {
  const contents = [
    ...RAMBLER_DIAGRAMS.map((sample) => buildDiagramRecords(transaction, rambler, sample)),
    ...BOAT_DIAGRAMS.map((sample) => buildDiagramRecords(transaction, boat, sample)),
  ];
  const diagrams = contents.map((content) => content.diagram);
  const components = contents.flatMap((content) => content.components);
  const wires = contents.flatMap((content) => content.wires);
  const notes = contents.flatMap((content) => content.notes);
  await saveRecords(transaction, 'diagram', diagrams);
  await saveRecords(transaction, 'diagramComponent', components);
  await saveRecords(transaction, 'wire', wires);
  await saveRecords(transaction, 'canvasNote', notes);
}
