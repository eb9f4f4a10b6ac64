import { millisecondsInDay } from 'date-fns/constants';

import { cachedEntitlement } from '../src/db/entitlement';
import { createParts } from '../src/db/parts';
import { updateSettings } from '../src/db/settings';
import type { Entitlement, Tier } from '../src/domain/entitlement';
import type { Settings } from '../src/domain/settings';
import { buildPartFields, insertProject } from './factories';
import { createTestDatabase, type TestDatabase } from './testDatabase';

/** A trial lasts 14 days from the database's current time. */
export function buildEntitlement({ clock }: TestDatabase, tier: Tier): Entitlement {
  const now = clock.getNow();
  const trialEndsAt = tier === 'trial' ? new Date(now.getTime() + 14 * millisecondsInDay).toISOString() : null;
  return { tier, trialEndsAt, productId: tier === 'free' ? null : 'pro.yearly', verifiedAt: now.toISOString() };
}

export function writeSettings(database: TestDatabase, changes: Partial<Settings>) {
  return database.write((transaction) => updateSettings(transaction, changes));
}

/** Creates a database on `tier` with one project, whose parts are named "Part 1" to "Part `partCount`". */
export async function createTierFixture({ tier, partCount = 0 }: { tier: Tier; partCount?: number }) {
  const database = await createTestDatabase();
  const { id: projectId } = await insertProject(database);
  const fieldsList = Array.from({ length: partCount }, (_, index) =>
    buildPartFields(projectId, { name: `Part ${index + 1}` }),
  );
  const parts = await database.write((transaction) => createParts(transaction, fieldsList));
  await database.write((transaction) => cachedEntitlement.write(transaction, buildEntitlement(database, tier)));
  return { database, projectId, partIds: parts.map((part) => part.id) };
}
