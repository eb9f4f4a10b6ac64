import { updateParts } from '@fendertag/frontend/src/db/parts';
import { createRecord } from '@fendertag/frontend/src/db/saveRecords';

import { backdateTransaction, type SampleBuild, type SampleContext } from './sampleTypes';

type SampleBox = [build: SampleBuild, daysAgo: number, name: string, location: string, partNames: string[]];

export async function seedSampleBoxes({ transaction, rambler, boat }: SampleContext): Promise<void> {
  const sampleBoxes: SampleBox[] = [
    [rambler, 340, 'Box 1', 'Garage, shelf A', ['Door handle', 'Gauge cluster', 'Headlight', 'Flywheel']],
    [rambler, 300, 'Box 2', 'Garage, shelf A', ['Carburettor', 'Master cylinder']],
    [rambler, 260, 'Box 3', 'Under the bench', ['Front brake drum', 'Shock absorber']],
    [rambler, 150, 'Box 4', 'Garage, shelf B', ['Clutch kit', 'Exhaust header', 'Flywheel', 'Starter motor']],
    [rambler, 120, 'Chrome and trim', 'Loft', ['Grille', 'Steering wheel']],
    [rambler, 12, 'Box 5', 'Loft', []],
    [boat, 25, 'Blue tote', 'Boat shed', ['Rub rail', 'Steering cable']],
  ];

  for (const [{ projectId, getPartId }, daysAgo, name, location, partNames] of sampleBoxes) {
    const packingDay = backdateTransaction(transaction, daysAgo);
    const box = await createRecord(packingDay, 'box', { projectId, name, location });
    await updateParts(packingDay, partNames.map(getPartId), { boxId: box.id });
  }
}
