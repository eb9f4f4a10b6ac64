import { useState } from 'react';

import { CardSegment, getRowPosition } from '../../components/Card';
import { CategoryRow } from '../../components/categories/CategoryRow';
import { Chip, ChipGroup } from '../../components/Chip';
import { FloatingButton } from '../../components/FloatingButton';
import { NameSheet } from '../../components/form/NameSheet';
import { List } from '../../components/List';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { createCategoryNameSchema } from '../../domain/forms/categoryName';
import { CATEGORY_PRESETS, findMissingNames } from '../../domain/projectTypes';
import type { Category } from '../../domain/records';
import { useCategories, useCategoryActions } from '../../hooks/useCategories';
import { combineQueries } from '../../hooks/useDatabaseQuery';
import { useProjectStatistics } from '../../hooks/useProjects';
import { useRecord } from '../../hooks/useRecord';
import type { ScreenProps } from '../../navigation/routeTypes';

function SuggestedCategories({ projectId, categories }: { projectId: string; categories: Category[] }) {
  const project = useRecord('project', projectId).data;
  const { createCategories } = useCategoryActions();
  const preset = project && CATEGORY_PRESETS[project.type];
  const names = preset ? findMissingNames([...preset.defaults, ...preset.extras], categories) : [];
  if (names.length === 0) return null;
  return (
    <>
      <SectionHeader title="Common extras" />
      <ChipGroup>
        {names.map((name) => (
          <Chip
            key={name}
            role="button"
            icon="add"
            label={name}
            accessibilityLabel={`Add ${name}`}
            onPress={() => createCategories(projectId, [name])}
          />
        ))}
      </ChipGroup>
    </>
  );
}

export function CategoriesScreen({ route }: ScreenProps<'Categories'>) {
  const { projectId } = route.params;
  const categoriesQuery = useCategories(projectId);
  const statisticsQuery = useProjectStatistics(projectId);
  const { createCategories } = useCategoryActions();
  const [isAdding, setIsAdding] = useState(false);

  async function addCategory(name: string) {
    if ((await createCategories(projectId, [name])).ok) setIsAdding(false);
  }

  return (
    <Screen title="Categories">
      <QueryView query={combineQueries(categoriesQuery, statisticsQuery)}>
        {([categories, { byCategory }]) => (
          <>
            <List
              data={categories}
              keyExtractor={(category) => category.id}
              ListFooterComponent={<SuggestedCategories projectId={projectId} categories={categories} />}
              renderItem={({ item, index }) => {
                const position = getRowPosition(index, categories.length);
                return (
                  <CardSegment {...position}>
                    <CategoryRow
                      category={item}
                      position={position}
                      partCount={byCategory.find(({ categoryId }) => categoryId === item.id)?.partCount ?? 0}
                      otherCategories={categories.filter(({ id }) => id !== item.id)}
                    />
                  </CardSegment>
                );
              }}
            />
            <FloatingButton label="Add category" onPress={() => setIsAdding(true)} />
            {isAdding && (
              <NameSheet
                title="New category"
                label="Category name"
                nameSchema={createCategoryNameSchema(categories)}
                submitLabel="Add"
                onSubmit={addCategory}
                onClose={() => setIsAdding(false)}
              />
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
