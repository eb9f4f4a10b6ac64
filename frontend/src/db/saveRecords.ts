import { indexById } from '../domain/collections';
import { hasChangedFields } from '../domain/forms/changedFields';
import { attachRecordType, type FieldsOf, type RecordOf, type RecordType } from '../domain/records';
import { isOneOf } from './conditions';
import type { Transaction } from './database';
import { requireLiveRecord } from './readRecords';
import { enqueueForPush, storeRecords } from './recordRows';
import { RECORD_TABLES, type RecordTable } from './schema/recordTables';
import { enforceTierLimits } from './tierLimits';
import { takeTombstones } from './tombstones';

/** A record to write. It is live unless `deletedAt` says otherwise. */
export type RecordInput<Type extends RecordType> = FieldsOf<Type> & {
  id: string;
  createdAt?: string;
  deletedAt?: string | null;
};

/** Returns a version that is later than `previousUpdatedAt`, even when the clock has moved back. */
export function createNextVersion({ now, generateId }: Transaction, previousUpdatedAt: string | undefined) {
  const earliestMs = previousUpdatedAt === undefined ? 0 : Date.parse(previousUpdatedAt) + 1;
  return { updatedAt: new Date(Math.max(now.getTime(), earliestMs)).toISOString(), changeId: generateId() };
}

/**
 * The write path for every local change to a synced record: it versions the records, stores them,
 * enforces the tier limits and feeds the outbox.
 */
export async function saveRecords<Type extends RecordType>(
  transaction: Transaction,
  type: Type,
  inputs: RecordInput<Type>[],
): Promise<RecordOf<Type>[]> {
  if (inputs.length === 0) return [];
  const table: RecordTable = RECORD_TABLES[type];
  const ids = inputs.map((input) => input.id);
  const storedRows = indexById(
    await transaction.orm
      .select({ id: table.id, createdAt: table.createdAt, updatedAt: table.updatedAt, deletedAt: table.deletedAt })
      .from(table)
      .where(isOneOf(table.id, ids)),
  );
  const tombstones = indexById(
    await takeTombstones(
      transaction,
      type,
      ids.filter((id) => !storedRows.has(id)),
    ),
  );

  const records = inputs.map((input) => {
    const storedRow = storedRows.get(input.id);
    return {
      ...input,
      ...createNextVersion(transaction, (storedRow ?? tombstones.get(input.id))?.updatedAt),
      createdAt: storedRow?.createdAt ?? input.createdAt ?? transaction.now.toISOString(),
      deletedAt: input.deletedAt ?? null,
    } as RecordOf<Type>;
  });
  await storeRecords(transaction, type, records);

  const addedRecords = records.filter(
    ({ id, deletedAt }) => deletedAt === null && storedRows.get(id)?.deletedAt !== null,
  );
  await enforceTierLimits(
    transaction,
    addedRecords.map((record) => attachRecordType<RecordType>(type, record)),
  );
  await enqueueForPush(transaction, type, records);
  return records;
}

export async function saveRecord<Type extends RecordType>(
  transaction: Transaction,
  type: Type,
  input: RecordInput<Type>,
): Promise<RecordOf<Type>> {
  const [record] = await saveRecords(transaction, type, [input]);
  if (!record) throw new Error(`saveRecords returned no record for type ${type} and id ${input.id}`);
  return record;
}

export function createRecords<Type extends RecordType>(
  transaction: Transaction,
  type: Type,
  fieldsList: FieldsOf<Type>[],
): Promise<RecordOf<Type>[]> {
  return saveRecords(
    transaction,
    type,
    fieldsList.map((fields) => ({ ...fields, id: transaction.generateId() })),
  );
}

export function createRecord<Type extends RecordType>(
  transaction: Transaction,
  type: Type,
  fields: FieldsOf<Type>,
): Promise<RecordOf<Type>> {
  return saveRecord(transaction, type, { ...fields, id: transaction.generateId() });
}

/** Applies `changes` to a live record. Changes that alter nothing create no new version. */
export async function updateRecord<Type extends RecordType>(
  transaction: Transaction,
  type: Type,
  id: string,
  changes: Partial<FieldsOf<Type>>,
): Promise<RecordOf<Type>> {
  const record = await requireLiveRecord(transaction, type, id);
  return hasChangedFields<object>(record, changes) ? saveRecord(transaction, type, { ...record, ...changes }) : record;
}
