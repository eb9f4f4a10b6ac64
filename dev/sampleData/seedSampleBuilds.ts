import type { Transaction } from '@fendertag/frontend/src/db/database';
import { updateSettings } from '@fendertag/frontend/src/db/settings';
import type { Services } from '@fendertag/frontend/src/services/services';

import { BOAT_BUILD } from './boatBuild';
import { RAMBLER_BUILD } from './ramblerBuild';
import { seedSampleBoxes } from './sampleBoxes';
import { seedSampleHistory } from './sampleHistory';
import { seedSamplePhotos } from './samplePhotos';
import { seedSamplePlanning } from './samplePlanning';
import { seedSampleWiring } from './sampleWiring';
import { seedBuild } from './seedBuild';

export async function seedSampleBuilds(transaction: Transaction, services: Services): Promise<void> {
  const boat = await seedBuild(transaction, BOAT_BUILD);
  const rambler = await seedBuild(transaction, RAMBLER_BUILD);
  const context = { transaction, services, rambler, boat };
  await seedSampleHistory(context);
  await seedSampleBoxes(context);
  await seedSampleWiring(context);
  await seedSamplePlanning(context);
  await seedSamplePhotos(context);
  await updateSettings(transaction, { activeProjectId: rambler.projectId });
}
