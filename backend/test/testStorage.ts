import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { Client } from 'pg';

async function runQuery(databaseUrl: string, statement: string) {
  const client = new Client({ connectionString: databaseUrl, connectionTimeoutMillis: 10_000 });
  await client.connect().catch((error) => {
    throw new Error(`PostgreSQL is unreachable at DATABASE_URL: ${error.message || error.code}`);
  });
  const { rows } = await client.query(statement).finally(() => client.end());
  return rows;
}

/** Creates an empty database on the server at `DATABASE_URL`, and an empty media directory. */
export async function createTestStorage() {
  const adminUrl = process.env.DATABASE_URL;
  if (!adminUrl) throw new Error('Set DATABASE_URL to a PostgreSQL server on which databases may be created');
  const databaseName = `fendertag_test_${randomBytes(8).toString('hex')}`;
  const databaseUrl = Object.assign(new URL(adminUrl), { pathname: `/${databaseName}` }).href;
  await runQuery(adminUrl, `CREATE DATABASE ${databaseName}`);
  const mediaDirectory = await mkdtemp(join(tmpdir(), 'fendertag-media-'));

  return {
    databaseUrl,
    mediaDirectory,
    runQuery: (statement: string) => runQuery(databaseUrl, statement),

    /** Ends and refuses connections to this database, as a stopped PostgreSQL server does. */
    async stopDatabase() {
      await runQuery(adminUrl, `ALTER DATABASE ${databaseName} ALLOW_CONNECTIONS false`);
      await runQuery(
        adminUrl,
        `SELECT pg_terminate_backend(pid, 10000) FROM pg_stat_activity
         WHERE datname = '${databaseName}' AND backend_type = 'client backend'`,
      );
    },

    startDatabase: () => runQuery(adminUrl, `ALTER DATABASE ${databaseName} ALLOW_CONNECTIONS true`),

    async deleteStorage() {
      await runQuery(adminUrl, `DROP DATABASE ${databaseName} WITH (FORCE)`);
      await rm(mediaDirectory, { recursive: true });
    },
  };
}

export type TestStorage = Awaited<ReturnType<typeof createTestStorage>>;
