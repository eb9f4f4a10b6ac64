import type { Transaction } from '@fendertag/frontend/src/db/database';
import { updateSettings } from '@fendertag/frontend/src/db/settings';
import { FREE_PART_LIMIT } from '@fendertag/frontend/src/domain/tierLimits';

import { RAMBLER_BUILD } from './ramblerBuild';
import { seedBuild } from './seedBuild';

/** Seeds the sample car with as many parts as the free tier holds. */
export async function seedFreeLimitBuild(transaction: Transaction): Promise<void> {
  const includedRows = Object.values(RAMBLER_BUILD.partsByCategory).flat().slice(0, FREE_PART_LIMIT);
  const partsByCategory = Object.fromEntries(
    Object.entries(RAMBLER_BUILD.partsByCategory).map(([categoryName, rows]) => [
      categoryName,
      rows.filter((row) => includedRows.includes(row)),
    ]),
  );
  const { projectId } = await seedBuild(transaction, { ...RAMBLER_BUILD, partsByCategory });
  await updateSettings(transaction, { activeProjectId: projectId });
}
