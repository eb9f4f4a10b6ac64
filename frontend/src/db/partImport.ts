import { and, isNull } from 'drizzle-orm';

import { splitIntoBatches } from '../domain/collections';
import { throwIfAborted, type ProgressContext } from '../domain/progress';
import type { Donor } from '../domain/records';
import { createNameKey } from '../domain/searchText';
import type { SpreadsheetDonor, SpreadsheetPart } from '../domain/spreadsheetPart';
import { formatVehicleName } from '../domain/vehicle';
import { listBoxes } from './boxes';
import { createCategories, listCategories } from './categories';
import { isOneOf } from './conditions';
import type { Reader, Transaction } from './database';
import { listDonors } from './donors';
import { defineLocalValue } from './localValues';
import { createParts } from './parts';
import { requireLiveRecord } from './readRecords';
import { createRecords } from './saveRecords';
import { parts } from './schema/recordTables';
import { moveToTrash } from './trash';

export interface PartImportRequest {
  projectId: string;
  fileName: string;
  importedParts: SpreadsheetPart[];
}

/** The records that an import created. */
interface PartImport {
  fileName: string;
  importedAt: string;
  createdIds: Record<'part' | 'category' | 'box' | 'donor', string[]>;
}

const PARTS_PER_BATCH = 500;
const REFERENCE_COLUMNS = [
  { type: 'category', column: parts.categoryId },
  { type: 'box', column: parts.boxId },
  { type: 'donor', column: parts.donorId },
] as const;

function defineLastImport(projectId: string) {
  return defineLocalValue<PartImport>(`lastImport:${projectId}`);
}

/** Matches `values` to `idsByKey`, and calls `createMissing` once with the first value of each other key. */
async function resolveReferences<Value>(
  values: (Value | null)[],
  getKey: (value: Value) => string,
  idsByKey: Map<string, string>,
  createMissing: (values: Value[]) => Promise<{ id: string }[]>,
) {
  const missingValues = new Map<string, Value>();
  for (const value of values) {
    if (value === null) continue;
    const key = getKey(value);
    if (!idsByKey.has(key) && !missingValues.has(key)) missingValues.set(key, value);
  }
  const createdIds = (await createMissing([...missingValues.values()])).map(({ id }) => id);
  const createdIdsByKey = new Map([...missingValues.keys()].map((key, index) => [key, createdIds[index]]));

  function getId(value: Value | null): string | null {
    if (value === null) return null;
    const key = getKey(value);
    return idsByKey.get(key) ?? createdIdsByKey.get(key) ?? null;
  }
  return { createdIds, getId };
}

function indexIdsByName(records: { id: string; name: string }[]): Map<string, string> {
  return new Map(records.map(({ id, name }) => [createNameKey(name), id]));
}

/** Two donors of the same year, make and model are different vehicles when their numbers differ. */
function createDonorKey(donor: SpreadsheetDonor): string {
  return JSON.stringify([createNameKey(formatVehicleName(donor)), donor.vin ?? donor.chassisNumber]);
}

/** A row that gives no number also matches an existing donor that has one. */
function indexDonorIds(donors: Donor[]): Map<string, string> {
  const unnumberedDonors = donors.map((donor) => ({ ...donor, vin: null, chassisNumber: null }));
  return new Map([...unnumberedDonors, ...donors].map((donor) => [createDonorKey(donor), donor.id]));
}

/** Creates `importedParts` with the categories, boxes and donors that the project lacks. */
export async function importParts(
  transaction: Transaction,
  { projectId, fileName, importedParts }: PartImportRequest,
  { signal, reportProgress }: ProgressContext,
): Promise<void> {
  await requireLiveRecord(transaction, 'project', projectId);
  const categories = await resolveReferences(
    importedParts.map((part) => part.categoryName),
    createNameKey,
    indexIdsByName(await listCategories(transaction, projectId)),
    (names) => createCategories(transaction, projectId, names),
  );
  const boxes = await resolveReferences(
    importedParts.map((part) => part.boxName),
    createNameKey,
    indexIdsByName(await listBoxes(transaction, projectId)),
    (names) =>
      createRecords(
        transaction,
        'box',
        names.map((name) => ({ projectId, name, location: null })),
      ),
  );
  const donors = await resolveReferences(
    importedParts.map((part) => part.donor),
    createDonorKey,
    indexDonorIds(await listDonors(transaction, projectId)),
    (inputs) =>
      createRecords(
        transaction,
        'donor',
        inputs.map((input) => ({ ...input, projectId, notes: '' })),
      ),
  );

  const partIds: string[] = [];
  for (const batch of splitIntoBatches(importedParts, PARTS_PER_BATCH)) {
    reportProgress({ label: 'Adding parts', fraction: partIds.length / importedParts.length });
    const fieldsList = batch.map(({ categoryName, boxName, donor, ...fields }) => ({
      ...fields,
      projectId,
      categoryId: categories.getId(categoryName),
      boxId: boxes.getId(boxName),
      donorId: donors.getId(donor),
    }));
    partIds.push(...(await createParts(transaction, fieldsList)).map(({ id }) => id));
    throwIfAborted(signal);
  }
  await defineLastImport(projectId).write(transaction, {
    fileName,
    importedAt: transaction.now.toISOString(),
    createdIds: { part: partIds, category: categories.createdIds, box: boxes.createdIds, donor: donors.createdIds },
  });
}

export function findLastImport(reader: Reader, projectId: string): Promise<PartImport | null> {
  return defineLastImport(projectId).read(reader);
}

/** Moves the last import's parts to the Trash, with those of its categories, boxes and donors that no other part uses. */
export async function undoLastImport(transaction: Transaction, projectId: string): Promise<void> {
  const lastImport = await findLastImport(transaction, projectId);
  if (!lastImport) return;
  await moveToTrash(transaction, 'part', lastImport.createdIds.part);
  for (const { type, column } of REFERENCE_COLUMNS) {
    const createdIds = lastImport.createdIds[type];
    const usedRows = await transaction.orm
      .selectDistinct({ id: column })
      .from(parts)
      .where(and(isOneOf(column, createdIds), isNull(parts.deletedAt)));
    const usedIds = new Set(usedRows.map(({ id }) => id));
    await moveToTrash(
      transaction,
      type,
      createdIds.filter((id) => !usedIds.has(id)),
    );
  }
  await defineLastImport(projectId).remove(transaction);
}
