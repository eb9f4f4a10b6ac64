import { createRecords, saveRecords } from '@fendertag/frontend/src/db/saveRecords';

import type { LargeContext } from './largeContext';

const LOCATIONS = ['Garage, shelf A', 'Garage, shelf B', 'Under the bench', 'Loft', 'Storage unit'];
const PARTS_PER_BOX = 10;

/** Reads the `boxCount` parameter. */
export async function seedLargeBoxes({
  transaction,
  parameters,
  random,
  projectId,
  parts,
}: LargeContext): Promise<void> {
  const boxCount = parameters.boxCount ?? 10;
  const boxes = await createRecords(
    transaction,
    'box',
    Array.from({ length: boxCount }, (_box, index) => ({
      projectId,
      name: `Box ${index + 1}`,
      location: random.pickItem(LOCATIONS),
    })),
  );
  const boxedParts = parts
    .slice(0, boxCount * PARTS_PER_BOX)
    .map((part, index) => ({ ...part, boxId: boxes[index % boxCount]?.id ?? null }));
  await saveRecords(transaction, 'part', boxedParts);
}
