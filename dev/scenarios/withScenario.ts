import { openDatabase, type Transaction } from '@fendertag/frontend/src/db/database';
import { cachedEntitlement } from '@fendertag/frontend/src/db/entitlement';
import { defineLocalValue } from '@fendertag/frontend/src/db/localValues';
import { updateSettings } from '@fendertag/frontend/src/db/settings';
import type { Settings } from '@fendertag/frontend/src/domain/settings';
import type { Services } from '@fendertag/frontend/src/services/services';

import { createInitialEntitlement } from '../billing/FakeBilling';
import { seedLargeBuild } from '../largeData/seedLargeBuild';
import { seedFreeLimitBuild } from '../sampleData/seedFreeLimitBuild';
import { seedSampleBuilds } from '../sampleData/seedSampleBuilds';
import type { InitialTier, Scenario } from './scenario';

const seededFlag = defineLocalValue<boolean>('isScenarioSeeded');
const seededTier = defineLocalValue<InitialTier>('seededTier');

async function seedScenario(transaction: Transaction, scenario: Scenario, services: Services): Promise<void> {
  if (await seededFlag.read(transaction)) return;
  if (scenario.name === 'sample') await seedSampleBuilds(transaction, services);
  if (scenario.name === 'large') await seedLargeBuild(transaction, services, scenario.parameters);
  if (scenario.name === 'free-limit') await seedFreeLimitBuild(transaction);
  await seededFlag.write(transaction, true);
}

/** Caches the entitlement, so that the app starts on `initialTier` before the store has answered. */
async function seedEntitlement(transaction: Transaction, initialTier: InitialTier): Promise<void> {
  if ((await seededTier.read(transaction)) === initialTier) return;
  await cachedEntitlement.write(transaction, createInitialEntitlement(initialTier, transaction.now));
  await seededTier.write(transaction, initialTier);
}

/** Returns `services` with a database that receives the scenario's records once, and `settings` at every start. */
export function withScenario(services: Services, scenario: Scenario, settings: Partial<Settings> = {}): Services {
  async function openConnection() {
    const connection = await services.openConnection();
    const database = await openDatabase({ ...services, openConnection: async () => connection });
    await database.write(
      async (transaction) => {
        await seedScenario(transaction, scenario, services);
        await seedEntitlement(transaction, scenario.initialTier);
        if (Object.keys(settings).length > 0) await updateSettings(transaction, settings);
      },
      { skipTierLimits: true },
    );
    return connection;
  }
  return { ...services, openConnection };
}
