import type { SqlConnection } from '../services/sqlConnection';

/** Commits the statements of `operation`, or rolls all of them back when it throws. */
export async function runInSqlTransaction<Result>(
  connection: SqlConnection,
  operation: () => Promise<Result>,
): Promise<Result> {
  await connection.execute('BEGIN IMMEDIATE');
  try {
    const result = await operation();
    await connection.execute('COMMIT');
    return result;
  } catch (error) {
    // After SQLITE_FULL or an I/O error SQLite may have rolled back already, and ROLLBACK then fails.
    await Promise.allSettled([connection.execute('ROLLBACK')]);
    throw error;
  }
}
