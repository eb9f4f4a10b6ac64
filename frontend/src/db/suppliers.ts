import { and, count, desc, gt, isNull } from 'drizzle-orm';

import type { Reader } from './database';
import { parts } from './schema/recordTables';

const MAX_SUPPLIER_COUNT = 300;

/** Lists the suppliers of earlier parts in any project, the most used first. */
export async function listSuppliers({ orm }: Reader): Promise<string[]> {
  const rows = await orm
    .select({ supplier: parts.supplier })
    .from(parts)
    .where(and(gt(parts.supplier, ''), isNull(parts.deletedAt)))
    .groupBy(parts.supplier)
    .orderBy(desc(count()), parts.supplier)
    .limit(MAX_SUPPLIER_COUNT);
  return rows.flatMap((row) => row.supplier ?? []);
}
