import { UserFacingError } from '../domain/errors';
import type { SqlConnection } from '../services/sqlConnection';
import { runInSqlTransaction } from './sqlTransaction';

/** Applies the pending `migrations`, each in one transaction. `user_version` counts those applied. */
export async function applyMigrations(connection: SqlConnection, migrations: string[][]): Promise<void> {
  const [versionRow] = await connection.execute('PRAGMA user_version');
  const appliedCount = Number(versionRow?.[0]);
  if (appliedCount > migrations.length) {
    throw new UserFacingError(
      `Database user_version ${appliedCount} exceeds the migration count ${migrations.length}`,
      'Your records were saved by a newer version of Fendertag. Update the app to open them.',
    );
  }

  for (const [index, statements] of migrations.entries()) {
    if (index < appliedCount) continue;
    await runInSqlTransaction(connection, async () => {
      for (const statement of statements) await connection.execute(statement);
      await connection.execute(`PRAGMA user_version = ${index + 1}`);
    });
  }
}
