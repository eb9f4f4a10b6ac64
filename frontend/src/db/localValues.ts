import { eq } from 'drizzle-orm';

import type { Reader, Transaction } from './database';
import { localValues } from './schema/localTables';

/** A typed, device-local JSON value. */
export interface LocalValue<Value> {
  read: (reader: Reader) => Promise<Value | null>;
  write: (transaction: Transaction, value: Value) => Promise<void>;
  remove: (transaction: Transaction) => Promise<void>;
}

export function defineLocalValue<Value>(key: string): LocalValue<Value> {
  return {
    async read({ orm }) {
      const [row] = await orm.select().from(localValues).where(eq(localValues.key, key));
      return row ? (row.value as Value) : null;
    },
    async write({ orm }, value) {
      await orm
        .insert(localValues)
        .values({ key, value })
        .onConflictDoUpdate({ target: localValues.key, set: { value } });
    },
    async remove({ orm }) {
      await orm.delete(localValues).where(eq(localValues.key, key));
    },
  };
}
