import { isSameName } from '../searchText';
import { createRequiredTextSchema } from './fieldSchemas';

export function createCategoryNameSchema(otherCategories: { name: string }[]) {
  return createRequiredTextSchema('Give the category a name.').refine(
    (name) => !otherCategories.some((category) => isSameName(category.name, name)),
    'This build already has a category with that name.',
  );
}
