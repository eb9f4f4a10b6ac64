import type { SqlConnection } from '@fendertag/frontend/src/services/sqlConnection';

/** Records each statement as a `sql` performance measure, for the benchmark and the browser's profiler. */
export function traceConnection(connection: SqlConnection): SqlConnection {
  return {
    ...connection,
    async execute(sql, params) {
      const start = performance.mark('sql-start').startTime;
      try {
        return await connection.execute(sql, params);
      } finally {
        performance.measure('sql', { start, detail: sql });
      }
    },
  };
}
