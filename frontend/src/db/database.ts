import { Mutex } from 'async-mutex';
import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import type { RecordType } from '../domain/records';
import type { Clock } from '../services/clock';
import type { SqlConnection } from '../services/sqlConnection';
import { applyMigrations } from './migrate';
import migrations from './migrations/statements.json';
import { runInSqlTransaction } from './sqlTransaction';

/** The first argument of every repository function that only reads. */
export interface Reader {
  orm: SqliteRemoteDatabase;
}

/** The first argument of every repository function that writes. */
export interface Transaction extends Reader {
  connection: SqlConnection;
  now: Date;
  generateId: () => string;
  skipTierLimits: boolean;
  /** Filled by the write path, and passed to commit listeners. */
  changedTypes: Set<RecordType>;
}

export interface WriteOptions {
  /** Set by Undo, which the free tier never blocks. */
  skipTierLimits?: boolean;
}

export type CommitListener = (changedTypes: ReadonlySet<RecordType>) => void;

/** Operations run one at a time, so calling `read` or `write` inside an operation deadlocks. */
export interface Database {
  read: <Result>(operation: (reader: Reader) => Promise<Result>) => Promise<Result>;
  write: <Result>(operation: (transaction: Transaction) => Promise<Result>, options?: WriteOptions) => Promise<Result>;
  /** Calls `listener` after each commit that changed a synced record. Returns the unsubscribe function. */
  subscribe: (listener: CommitListener) => () => void;
}

export interface DatabaseDependencies {
  openConnection: () => Promise<SqlConnection>;
  clock: Clock;
  generateId: () => string;
}

async function prepareConnection(connection: SqlConnection): Promise<void> {
  await connection.execute('PRAGMA busy_timeout = 5000');
  // Larger pages need fewer reads on a cold cache. The size is fixed when the file is created.
  await connection.execute('PRAGMA page_size = 16384');
  await connection.execute('PRAGMA journal_mode = WAL');
  // FULL makes a commit survive power loss; NORMAL can drop the last commits in WAL mode.
  await connection.execute('PRAGMA synchronous = FULL');
  // A negative cache_size is in KiB.
  await connection.execute('PRAGMA cache_size = -32768');
  await connection.execute('PRAGMA temp_store = MEMORY');
  await applyMigrations(connection, migrations);
}

/** Opens and migrates the database. On failure it closes the connection and deletes nothing. */
export async function openDatabase({ openConnection, clock, generateId }: DatabaseDependencies): Promise<Database> {
  const connection = await openConnection();
  try {
    await prepareConnection(connection);
  } catch (error) {
    await Promise.allSettled([connection.close()]);
    throw error;
  }

  const mutex = new Mutex();
  const listeners = new Set<CommitListener>();
  const orm = drizzle(async (sql, params, method) => {
    if (method === 'get')
      throw new Error('drizzle method "get" is unsupported; await the query and take its first row');
    return { rows: await connection.execute(sql, params) };
  });

  return {
    read: (operation) => mutex.runExclusive(() => operation({ orm })),

    async write(operation, { skipTierLimits = false } = {}) {
      const changedTypes = new Set<RecordType>();
      const result = await mutex.runExclusive(() =>
        runInSqlTransaction(connection, () =>
          operation({ orm, connection, now: clock.getNow(), generateId, skipTierLimits, changedTypes }),
        ),
      );
      if (changedTypes.size > 0) listeners.forEach((listener) => listener(changedTypes));
      return result;
    },

    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
