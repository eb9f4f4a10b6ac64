import { randomUUID } from 'node:crypto';

import { openDatabase } from '../src/db/database';
import { cachedEntitlement } from '../src/db/entitlement';
import type { Tier } from '../src/domain/entitlement';
import { FakeClock } from './fakes/FakeClock';
import { createNodeConnection } from './nodeConnection';

/** Opens a migrated in-memory database, on Pro unless `tier` says otherwise. */
export async function createTestDatabase({ tier = 'pro' }: { tier?: Exclude<Tier, 'trial'> } = {}) {
  const connection = createNodeConnection();
  const clock = new FakeClock();
  const database = await openDatabase({ openConnection: async () => connection, clock, generateId: randomUUID });
  const entitlement = { tier, trialEndsAt: null, productId: null, verifiedAt: clock.getNow().toISOString() };
  await database.write((transaction) => cachedEntitlement.write(transaction, entitlement));
  return { ...database, connection, clock, entitlement };
}

export type TestDatabase = Awaited<ReturnType<typeof createTestDatabase>>;
