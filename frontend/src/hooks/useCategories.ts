import {
  createCategories,
  deleteCategory,
  listCategories,
  moveCategory,
  renameCategory,
  restoreCategory,
} from '../db/categories';
import { useDatabaseAction } from './useDatabaseAction';
import { useDatabaseQuery } from './useDatabaseQuery';
import { useUndoMessage } from './useTrash';

export function useCategories(projectId: string) {
  return useDatabaseQuery(['categories', projectId], (reader) => listCategories(reader, projectId));
}

export function useCategoryActions() {
  return {
    createCategories: useDatabaseAction(createCategories),
    renameCategory: useDatabaseAction(renameCategory),
    moveCategory: useDatabaseAction(moveCategory),
  };
}

export function useDeleteCategory(): (categoryId: string, targetCategoryId: string | null) => Promise<void> {
  const runDelete = useDatabaseAction(deleteCategory);
  const showUndoMessage = useUndoMessage();
  return async (categoryId, targetCategoryId) => {
    const result = await runDelete(categoryId, targetCategoryId);
    if (result.ok)
      showUndoMessage('Category deleted', (transaction) => restoreCategory(transaction, categoryId, result.value));
  };
}
