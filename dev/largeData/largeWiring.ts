import { createRecord, createRecords } from '@fendertag/frontend/src/db/saveRecords';
import type { FieldsOf } from '@fendertag/frontend/src/domain/records';
import { getDistance } from '@fendertag/frontend/src/domain/wiring/geometry';
import { validateWireEnds } from '@fendertag/frontend/src/domain/wiring/pins';
import { WIRE_COLORS } from '@fendertag/frontend/src/domain/wiring/wireColors';

import type { LargeContext } from './largeContext';

const PIN_LABELS = ['12 V', 'Ground', 'Signal', 'Return', 'CAN high', 'CAN low'];
const WIRES_PER_COMPONENT = 2.5;
const CELL_SIZE = 352;
const MAX_WIRE_DISTANCE = 3 * CELL_SIZE;

/** Seeds "Main harness": `componentCount` components in a square, each wired to others near it. */
export async function seedLargeWiring({ transaction, parameters, random, projectId }: LargeContext): Promise<void> {
  const componentCount = parameters.componentCount ?? 10;
  const columnCount = Math.ceil(Math.sqrt(componentCount));
  const { id: diagramId } = await createRecord(transaction, 'diagram', { projectId, name: 'Main harness' });
  const components = await createRecords(
    transaction,
    'diagramComponent',
    Array.from({ length: componentCount }, (_, index) => ({
      projectId,
      diagramId,
      label: `Plug ${index + 1}`,
      x: (index % columnCount) * CELL_SIZE,
      y: Math.floor(index / columnCount) * CELL_SIZE,
      pinCount: PIN_LABELS.length,
      pinLabels: PIN_LABELS,
      partId: null,
    })),
  );

  const colors = Object.values(WIRE_COLORS);
  const wires: FieldsOf<'wire'>[] = [];
  while (wires.length < componentCount * WIRES_PER_COMPONENT) {
    const from = random.pickItem(components);
    const to = random.pickItem(components.filter((other) => getDistance(from, other) <= MAX_WIRE_DISTANCE));
    const wire = {
      projectId,
      diagramId,
      fromComponentId: from.id,
      fromPin: random.nextInteger(from.pinCount) + 1,
      toComponentId: to.id,
      toPin: random.nextInteger(to.pinCount) + 1,
      color: random.pickItem(colors),
      stripeColor: random.nextInteger(3) > 0 ? random.pickItem(colors) : null,
      gauge: '18 AWG',
      label: random.nextInteger(4) === 0 ? `Circuit ${wires.length + 1}` : null,
    };
    if (validateWireEnds(wire, wires) === null) wires.push(wire);
  }
  await createRecords(transaction, 'wire', wires);
}
