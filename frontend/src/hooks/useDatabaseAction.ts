import type { Transaction, WriteOptions } from '../db/database';
import { useDatabase } from './useDatabase';
import { useErrorReporter } from './useErrorReporter';

/** When `ok` is false, nothing was written and the builder has been told why. */
export type ActionResult<Value> = { ok: true; value: Value } | { ok: false };

/** Returns a function that runs `operation` in one transaction. It reports failures and never rejects. */
export function useDatabaseAction<Args extends unknown[], Value>(
  operation: (transaction: Transaction, ...args: Args) => Promise<Value>,
  options?: WriteOptions,
): (...args: Args) => Promise<ActionResult<Value>> {
  const database = useDatabase();
  const reportError = useErrorReporter();
  return async (...args) => {
    try {
      return { ok: true, value: await database.write((transaction) => operation(transaction, ...args), options) };
    } catch (error) {
      reportError(error, 'That didn’t save, and nothing was changed. Try again.');
      return { ok: false };
    }
  };
}
