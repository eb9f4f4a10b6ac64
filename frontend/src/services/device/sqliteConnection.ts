import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlConnection, SqlValue } from '../sqlConnection';

export async function openSqliteConnection(fileName: string): Promise<SqlConnection> {
  const database = await openDatabaseAsync(fileName);

  async function execute(sql: string, params: SqlValue[] = []): Promise<SqlValue[][]> {
    const statement = await database.prepareAsync(sql);
    try {
      const result = await statement.executeForRawResultAsync<Record<string, SqlValue>>(params);
      return await result.getAllAsync();
    } finally {
      // After a failed step, finalizeAsync rejects too, which would replace the original error.
      await Promise.allSettled([statement.finalizeAsync()]);
    }
  }

  return { execute, close: () => database.closeAsync() };
}
