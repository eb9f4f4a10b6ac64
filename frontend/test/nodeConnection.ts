import NodeSqlite from 'better-sqlite3';

import type { SqlConnection, SqlValue } from '../src/services/sqlConnection';

export interface NodeConnection extends SqlConnection {
  /** While set, statements that match it fail as they do on a full disk. */
  failingPattern: RegExp | null;
}

/** A real SQLite database, in memory by default. It outlives `close`, as a database file does. */
export function createNodeConnection(path = ':memory:'): NodeConnection {
  const sqlite = new NodeSqlite(path);
  const connection: NodeConnection = {
    failingPattern: null,
    async execute(sql, params = []) {
      if (connection.failingPattern?.test(sql)) throw new Error('database or disk is full');
      try {
        const statement = sqlite.prepare<SqlValue[], SqlValue[]>(sql);
        if (statement.reader) return statement.raw().all(...params);
        statement.run(...params);
        return [];
      } catch (error) {
        // The native addon throws errors of another realm, which fail `instanceof Error` in Jest.
        throw new Error(String(error));
      }
    },
    async close() {},
  };
  return connection;
}
