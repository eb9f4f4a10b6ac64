import { getGroupedRowPosition } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { HistoryRow } from '../../components/history/HistoryRow';
import { List } from '../../components/List';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { useFormatters } from '../../hooks/useFormatters';
import { useProjectHistory } from '../../hooks/useHistory';
import type { ScreenProps } from '../../navigation/routeTypes';

export function BuildHistoryScreen({ route, navigation }: ScreenProps<'BuildHistory'>) {
  const { projectId } = route.params;
  const { formatMonth } = useFormatters();
  const historyQuery = useProjectHistory(projectId);
  return (
    <Screen title="Build history">
      <QueryView query={historyQuery}>
        {(entries) => (
          <List
            data={entries}
            keyExtractor={(entry) => entry.id}
            onEndReached={historyQuery.loadMore}
            ListEmptyComponent={
              <EmptyState
                icon="time-outline"
                title="No history yet"
                message="Every part you add or change is recorded here."
                action={{
                  label: 'Add part',
                  icon: 'add',
                  onPress: () => navigation.navigate('PartForm', { projectId }),
                }}
              />
            }
            renderItem={({ item, index }) => {
              const position = getGroupedRowPosition(entries, index, (entry) => entry.date.slice(0, 'YYYY-MM'.length));
              return (
                <>
                  {position.isFirst && <SectionHeader title={formatMonth(item.date)} />}
                  <HistoryRow
                    entry={item}
                    position={position}
                    showsPartName
                    onPress={() => navigation.navigate('PartDetail', { partId: item.partId })}
                  />
                </>
              );
            }}
          />
        )}
      </QueryView>
    </Screen>
  );
}
