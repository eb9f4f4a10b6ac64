import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { createCategoryNameSchema } from '../../domain/forms/categoryName';
import { NO_CATEGORY_LABEL } from '../../domain/projectTypes';
import type { Category } from '../../domain/records';
import { useCategoryActions, useDeleteCategory } from '../../hooks/useCategories';
import { useFormatters } from '../../hooks/useFormatters';
import { useLayout } from '../../hooks/useLayout';
import type { RowPosition } from '../Card';
import { NameSheet } from '../form/NameSheet';
import { IconButton } from '../IconButton';
import { MenuButton } from '../MenuButton';
import type { MenuItem } from '../MenuSheet';
import { createCategoryOptions } from '../parts/referenceOptions';
import { PickerSheet } from '../PickerSheet';
import { Row } from '../Row';

interface CategoryRowProps {
  category: Category;
  partCount: number;
  otherCategories: Category[];
  position: RowPosition;
}

export function CategoryRow({ category: { id, name }, partCount, otherCategories, position }: CategoryRowProps) {
  const { formatCount } = useFormatters();
  const { isSingleColumn } = useLayout();
  const { moveCategory, renameCategory } = useCategoryActions();
  const deleteCategory = useDeleteCategory();
  const [openSheet, setOpenSheet] = useState<'rename' | 'delete' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  async function saveName(newName: string) {
    if ((await renameCategory(id, newName)).ok) closeSheet();
  }

  const moveItems: MenuItem[] = [
    { label: 'Move up', icon: 'arrow-up', onPress: () => moveCategory(id, -1) },
    { label: 'Move down', icon: 'arrow-down', onPress: () => moveCategory(id, 1) },
  ];
  const menuItems: MenuItem[] = [
    { label: 'Rename', icon: 'create-outline', onPress: () => setOpenSheet('rename') },
    ...(isSingleColumn ? moveItems : []),
    {
      label: 'Delete',
      icon: 'trash-outline',
      isDestructive: true,
      onPress: () => (partCount > 0 ? setOpenSheet('delete') : deleteCategory(id, null)),
    },
  ];

  return (
    <>
      <Row
        title={name}
        subtitle={formatCount(partCount, 'part')}
        trailing={
          <View style={styles.buttons}>
            {!isSingleColumn && (
              <>
                <IconButton
                  icon="arrow-up"
                  color="onSurfaceVariant"
                  label={`Move ${name} up`}
                  disabled={position.isFirst}
                  onPress={() => moveCategory(id, -1)}
                />
                <IconButton
                  icon="arrow-down"
                  color="onSurfaceVariant"
                  label={`Move ${name} down`}
                  disabled={position.isLast}
                  onPress={() => moveCategory(id, 1)}
                />
              </>
            )}
            <MenuButton label={`Menu for ${name}`} title={name} items={menuItems} />
          </View>
        }
      />
      {openSheet === 'rename' && (
        <NameSheet
          title="Rename category"
          label="Category name"
          initialName={name}
          nameSchema={createCategoryNameSchema(otherCategories)}
          submitLabel="Rename"
          onSubmit={saveName}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'delete' && (
        <PickerSheet
          title={`Delete ${name} and move its ${formatCount(partCount, 'part')} to`}
          options={[...createCategoryOptions(otherCategories), { value: null, label: NO_CATEGORY_LABEL }]}
          onSelect={(targetCategoryId) => deleteCategory(id, targetCategoryId)}
          onClose={closeSheet}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ buttons: { flexDirection: 'row' } });
