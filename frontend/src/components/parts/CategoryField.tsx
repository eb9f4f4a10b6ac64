import { useController } from 'react-hook-form';

import { createCategoryNameSchema } from '../../domain/forms/categoryName';
import { NO_CATEGORY_LABEL } from '../../domain/projectTypes';
import { useCategories } from '../../hooks/useCategories';
import { NameSheet } from '../form/NameSheet';
import type { PartFieldProps } from './partFormControl';
import { ReferenceField } from './ReferenceField';
import { createCategoryOptions } from './referenceOptions';

export function CategoryField({ control, projectId }: PartFieldProps & { projectId: string }) {
  const { value, onChange } = useController({ control, name: 'category' }).field;
  const categories = useCategories(projectId).data ?? [];
  return (
    <ReferenceField
      label="Category"
      placeholder={NO_CATEGORY_LABEL}
      options={createCategoryOptions(categories)}
      value={value}
      onChange={onChange}
      createLabel="New category"
      formatNewFields={({ name }) => name}
      renderCreateSheet={({ searchText, onChoose, onClose }) => (
        <NameSheet
          title="New category"
          label="Category name"
          initialName={searchText}
          nameSchema={createCategoryNameSchema(categories)}
          submitLabel="Use this category"
          onSubmit={(name) => onChoose({ newFields: { name } })}
          onClose={onClose}
        />
      )}
    />
  );
}
