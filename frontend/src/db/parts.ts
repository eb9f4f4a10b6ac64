import { toCalendarDate } from '../domain/calendarDate';
import { indexById } from '../domain/collections';
import { hasChangedFields } from '../domain/forms/changedFields';
import { diffParts, type ReferenceNames } from '../domain/partHistory';
import type { FieldsOf, Part } from '../domain/records';
import { getRecordText } from '../domain/recordText';
import type { Reader, Transaction } from './database';
import { findLiveRecords } from './readRecords';
import { createRecords, saveRecords, type RecordInput } from './saveRecords';

// Every change to a part's fields goes through `createParts` or `updateParts`, which write its history.

const REFERENCE_FIELDS = [
  { type: 'category', field: 'categoryId' },
  { type: 'donor', field: 'donorId' },
  { type: 'box', field: 'boxId' },
] as const;

async function readReferenceNames(reader: Reader, parts: Part[]): Promise<ReferenceNames> {
  const names = new Map<string, string>();
  for (const { type, field } of REFERENCE_FIELDS) {
    const ids = new Set(parts.flatMap((part) => part[field] ?? []));
    for (const record of await findLiveRecords(reader, type, [...ids])) {
      names.set(record.id, getRecordText(type, record).title);
    }
  }
  return names;
}

async function writeHistory(transaction: Transaction, oldParts: Part[], newParts: Part[]): Promise<void> {
  const referenceNames = await readReferenceNames(transaction, [...oldParts, ...newParts]);
  const oldPartsById = indexById(oldParts);
  const date = toCalendarDate(transaction.now);
  const entries = newParts.map((part): RecordInput<'modification'> => ({
    id: transaction.generateId(),
    // A part's updatedAt strictly increases, so its entries of one day keep their order.
    createdAt: part.updatedAt,
    projectId: part.projectId,
    partId: part.id,
    kind: 'automatic',
    date,
    description: '',
    fieldChanges: diffParts(oldPartsById.get(part.id) ?? null, part, referenceNames),
  }));
  await saveRecords(
    transaction,
    'modification',
    entries.filter((entry) => entry.fieldChanges.length > 0),
  );
}

export async function createParts(transaction: Transaction, fieldsList: FieldsOf<'part'>[]): Promise<Part[]> {
  const parts = await createRecords(transaction, 'part', fieldsList);
  await writeHistory(transaction, [], parts);
  return parts;
}

export async function createPart(transaction: Transaction, fields: FieldsOf<'part'>): Promise<Part> {
  const [part] = await createParts(transaction, [fields]);
  if (!part) throw new Error(`createParts returned no part for projectId ${fields.projectId}`);
  return part;
}

/** Applies `changes` to the live parts among `partIds`, skipping those that already have these values. */
export async function updateParts(
  transaction: Transaction,
  partIds: readonly string[],
  changes: Partial<FieldsOf<'part'>>,
): Promise<void> {
  const liveParts = await findLiveRecords(transaction, 'part', partIds);
  const oldParts = liveParts.filter((part) => hasChangedFields(part, changes));
  const newParts = await saveRecords(
    transaction,
    'part',
    oldParts.map((part) => ({ ...part, ...changes })),
  );
  await writeHistory(transaction, oldParts, newParts);
}
