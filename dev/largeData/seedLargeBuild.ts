import type { Transaction } from '@fendertag/frontend/src/db/database';
import { createProject } from '@fendertag/frontend/src/db/projects';
import { updateSettings } from '@fendertag/frontend/src/db/settings';
import type { Services } from '@fendertag/frontend/src/services/services';

import { RAMBLER_BUILD } from '../sampleData/ramblerBuild';
import type { Scenario } from '../scenarios/scenario';
import { seedLargeBoxes } from './largeBoxes';
import { seedLargeParts } from './largeParts';
import { seedLargePhotos } from './largePhotos';
import { seedLargePlanning } from './largePlanning';
import { seedLargeWiring } from './largeWiring';
import { createRandom } from './random';

export async function seedLargeBuild(
  transaction: Transaction,
  services: Services,
  parameters: Scenario['parameters'],
): Promise<void> {
  const random = createRandom(parameters.seed ?? 1);
  const { id: projectId } = await createProject(transaction, { ...RAMBLER_BUILD.project, name: 'Large build' });
  const parts = await seedLargeParts(transaction, projectId, parameters.partCount ?? 5000, random);
  const context = { transaction, services, parameters, random, projectId, parts };
  await seedLargeBoxes(context);
  await seedLargeWiring(context);
  await seedLargePlanning(context);
  await seedLargePhotos(context);
  await updateSettings(transaction, { activeProjectId: projectId });
}
