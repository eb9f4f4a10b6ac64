import { join } from 'node:path';

import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { Pool } from 'pg';

/** An arbitrary advisory lock key, shared by all instances. */
const MIGRATION_LOCK_KEY = 1_964_001;

function ignoreError(): void {}

export function createPool(databaseUrl: string): Pool {
  const pool = new Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: 5000,
    keepAlive: true,
    // Releases the space lock of an instance that lost its network during a push.
    idle_in_transaction_session_timeout: 60_000,
  });
  // A lost connection emits "error", which ends the process unless it has a listener.
  // The pool replaces that connection, and any query on it rejects.
  pool.on('error', ignoreError);
  pool.on('connect', (client) => client.on('error', ignoreError));
  return pool;
}

/** Applies the pending migrations, one instance at a time. */
export async function applyMigrations(pool: Pool): Promise<void> {
  const client = await pool.connect();
  try {
    await client.query('SELECT pg_advisory_lock($1)', [MIGRATION_LOCK_KEY]);
    await migrate(drizzle(client), { migrationsFolder: join(__dirname, '../migrations') });
  } finally {
    // Destroying the connection releases the lock.
    client.release(true);
  }
}
