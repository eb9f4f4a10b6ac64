import { and, eq } from 'drizzle-orm';

import { UserFacingError } from '../domain/errors';
import type { Category } from '../domain/records';
import { createNameKey } from '../domain/searchText';
import { isLiveInProject } from './conditions';
import type { Reader, Transaction } from './database';
import { updateParts } from './parts';
import { requireLiveRecord, selectRecords } from './readRecords';
import { createRecords, saveRecords, updateRecord } from './saveRecords';
import { categories, parts } from './schema/recordTables';
import { moveToTrash, restoreFromTrash } from './trash';

export const CATEGORY_ORDER = [categories.sortOrder, categories.id];

export function listCategories(reader: Reader, projectId: string): Promise<Category[]> {
  return selectRecords(reader, 'category', { where: isLiveInProject(categories, projectId), orderBy: CATEGORY_ORDER });
}

function assertUniqueNames(newNames: string[], otherCategories: Category[]): void {
  const nameKeys = new Set(otherCategories.map((category) => createNameKey(category.name)));
  for (const name of newNames) {
    if (nameKeys.has(createNameKey(name))) {
      throw new UserFacingError(
        `Category name "${name}" is not unique in its project`,
        `This build already has a category called “${name}”.`,
      );
    }
    nameKeys.add(createNameKey(name));
  }
}

/** Appends categories to the project's list, in the order of `names`. */
export async function createCategories(
  transaction: Transaction,
  projectId: string,
  names: string[],
): Promise<Category[]> {
  const existingCategories = await listCategories(transaction, projectId);
  assertUniqueNames(names, existingCategories);
  const firstSortOrder = (existingCategories.at(-1)?.sortOrder ?? -1) + 1;
  return createRecords(
    transaction,
    'category',
    names.map((name, index) => ({ projectId, name, sortOrder: firstSortOrder + index })),
  );
}

async function assertNameIsAvailable(reader: Reader, category: Category): Promise<void> {
  const projectCategories = await listCategories(reader, category.projectId);
  assertUniqueNames(
    [category.name],
    projectCategories.filter(({ id }) => id !== category.id),
  );
}

export async function renameCategory(transaction: Transaction, categoryId: string, name: string): Promise<void> {
  await assertNameIsAvailable(transaction, await updateRecord(transaction, 'category', categoryId, { name }));
}

/** Moves a category one position up (`offset` -1) or down (`offset` 1). */
export async function moveCategory(transaction: Transaction, categoryId: string, offset: -1 | 1): Promise<void> {
  const category = await requireLiveRecord(transaction, 'category', categoryId);
  const orderedCategories = await listCategories(transaction, category.projectId);
  const index = orderedCategories.findIndex(({ id }) => id === categoryId);
  orderedCategories.splice(index, 1);
  orderedCategories.splice(Math.max(0, index + offset), 0, category);
  await saveRecords(
    transaction,
    'category',
    orderedCategories.flatMap((other, sortOrder) => (other.sortOrder === sortOrder ? [] : [{ ...other, sortOrder }])),
  );
}

/** Moves the category's parts to `targetCategoryId` and the category to the Trash. Returns the moved part ids. */
export async function deleteCategory(
  transaction: Transaction,
  categoryId: string,
  targetCategoryId: string | null,
): Promise<string[]> {
  const { projectId } = await requireLiveRecord(transaction, 'category', categoryId);
  const partRows = await transaction.orm
    .select({ id: parts.id })
    .from(parts)
    .where(and(isLiveInProject(parts, projectId), eq(parts.categoryId, categoryId)));
  // Without a target the parts keep their reference, which reads as null until the category is restored.
  const movedPartIds = targetCategoryId === null ? [] : partRows.map((row) => row.id);
  await updateParts(transaction, movedPartIds, { categoryId: targetCategoryId });
  await moveToTrash(transaction, 'category', [categoryId]);
  return movedPartIds;
}

/** Restores a category and moves `partIds` back into it. Throws when its name has been reused. */
export async function restoreCategory(
  transaction: Transaction,
  categoryId: string,
  partIds: string[] = [],
): Promise<void> {
  await restoreFromTrash(transaction, 'category', [categoryId]);
  await assertNameIsAvailable(transaction, await requireLiveRecord(transaction, 'category', categoryId));
  await updateParts(transaction, partIds, { categoryId });
}
