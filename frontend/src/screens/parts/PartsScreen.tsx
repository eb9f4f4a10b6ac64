import { useNavigation } from '@react-navigation/native';
import { useCallback, useMemo } from 'react';

import { CardSegment, getRowPosition, type RowPosition } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { FloatingButton } from '../../components/FloatingButton';
import { List } from '../../components/List';
import { BulkEditBar } from '../../components/parts/BulkEditBar';
import { CategoryHeader } from '../../components/parts/CategoryHeader';
import { PartListControls } from '../../components/parts/PartListControls';
import { PartRow } from '../../components/parts/PartRow';
import { FreeTierBanner } from '../../components/pro/FreeTierBanner';
import { ProjectTotals } from '../../components/projects/ProjectTotals';
import { QueryView } from '../../components/QueryView';
import { listMatchingPartIds, type PartSection } from '../../db/partList';
import type { PartSummary } from '../../db/partSummaries';
import { toggleItem } from '../../domain/collections';
import { EMPTY_PART_FILTER } from '../../domain/partFilter';
import { combineQueries } from '../../hooks/useDatabaseQuery';
import { usePartListQuery } from '../../hooks/usePartListQuery';
import { usePartList } from '../../hooks/useParts';
import { useProjectStatistics } from '../../hooks/useProjects';
import { useSelection } from '../../hooks/useSelection';
import type { ProjectTabProps } from '../../navigation/routeTypes';

type ListItem =
  | { kind: 'header'; key: string; section: PartSection }
  | { kind: 'part'; key: string; part: PartSummary; position: RowPosition };

const getItemKey = (item: ListItem) => item.key;
const getItemKind = (item: ListItem) => item.kind;

function flattenSections(sections: PartSection[]): ListItem[] {
  return sections.flatMap((section): ListItem[] => [
    { kind: 'header', key: section.categoryId ?? 'no-category', section },
    ...section.parts.map((part, index): ListItem => ({
      kind: 'part',
      key: part.id,
      part,
      position: getRowPosition(index, section.partCount),
    })),
  ]);
}

export function PartsScreen({ projectId }: ProjectTabProps) {
  const navigation = useNavigation();
  const { query, changeQuery } = usePartListQuery(projectId);
  const statisticsQuery = useProjectStatistics(projectId);
  const listQuery = usePartList(query);
  const { selectedIds, startSelection, endSelection, toggleId: togglePart, selectAll } = useSelection();
  const openPart = useCallback((partId: string) => navigation.navigate('PartDetail', { partId }), [navigation]);
  const addPart = useCallback(
    (categoryId?: string | null) => navigation.navigate('PartForm', { projectId, categoryId: categoryId ?? undefined }),
    [navigation, projectId],
  );

  // With stable `items` and `renderItem`, a keystroke renders no row until its results arrive.
  const sections = listQuery.data?.sections;
  const items = useMemo(() => flattenSections(sections ?? []), [sections]);
  const renderItem = useCallback(
    ({ item }: { item: ListItem }) => {
      if (item.kind === 'header') {
        const { categoryId } = item.section;
        const toggleSection = () =>
          changeQuery({ collapsedCategoryIds: toggleItem(query.collapsedCategoryIds, categoryId) });
        return <CategoryHeader section={item.section} onToggle={toggleSection} onAddPart={() => addPart(categoryId)} />;
      }
      return (
        <CardSegment {...item.position}>
          <PartRow
            part={item.part}
            isSelected={selectedIds?.includes(item.part.id)}
            onPress={selectedIds ? togglePart : openPart}
            onLongPress={togglePart}
          />
        </CardSegment>
      );
    },
    [addPart, changeQuery, openPart, query.collapsedCategoryIds, selectedIds, togglePart],
  );

  return (
    <QueryView query={combineQueries(statisticsQuery, listQuery)}>
      {([{ totals }, list]) => (
        <>
          <List
            testID={`results-for-${list.searchQuery}`}
            data={items}
            keyExtractor={getItemKey}
            getItemType={getItemKind}
            renderItem={renderItem}
            onEndReached={listQuery.loadMore}
            ListHeaderComponent={
              <>
                <ProjectTotals projectId={projectId} totals={totals} />
                <FreeTierBanner />
                <PartListControls
                  query={query}
                  list={list}
                  onChangeQuery={changeQuery}
                  onStartSelection={startSelection}
                />
              </>
            }
            ListEmptyComponent={
              <EmptyState
                icon="search-outline"
                title="No parts match"
                action={{
                  label: 'Show all parts',
                  onPress: () => changeQuery({ searchQuery: '', filter: EMPTY_PART_FILTER }),
                }}
              />
            }
          />
          {selectedIds ? (
            <BulkEditBar
              projectId={projectId}
              partIds={selectedIds}
              onSelectAll={() => selectAll((reader) => listMatchingPartIds(reader, query))}
              onEndSelection={endSelection}
            />
          ) : (
            <FloatingButton label="Add part" onPress={() => addPart(query.filter.categoryIds[0])} />
          )}
        </>
      )}
    </QueryView>
  );
}
