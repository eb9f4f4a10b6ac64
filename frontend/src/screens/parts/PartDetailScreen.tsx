import { useState } from 'react';

import { BottomBar } from '../../components/BottomBar';
import { getRowPosition } from '../../components/Card';
import { HistoryRow } from '../../components/history/HistoryRow';
import { List } from '../../components/List';
import { NotesSection } from '../../components/NotesSection';
import { PartMenu } from '../../components/parts/PartMenu';
import { PartOverview } from '../../components/parts/PartOverview';
import { PartUsageSection } from '../../components/parts/PartUsageSection';
import { DeletedState, QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { combineQueries } from '../../hooks/useDatabaseQuery';
import { usePartHistory } from '../../hooks/useHistory';
import { usePartDetail } from '../../hooks/useParts';
import type { ScreenProps } from '../../navigation/routeTypes';

/** Past this scroll offset the header shows the part's name. */
const TITLE_SCROLL_OFFSET = 64;

export function PartDetailScreen({ route, navigation }: ScreenProps<'PartDetail'>) {
  const { partId } = route.params;
  const detailQuery = usePartDetail(partId);
  const historyQuery = usePartHistory(partId);
  const [isScrolled, setIsScrolled] = useState(false);
  const part = detailQuery.data?.part;
  const logChangeAction = { label: 'Log a change', onPress: () => navigation.navigate('ModificationForm', { partId }) };

  return (
    <Screen title={isScrolled && part ? part.name : 'Part'} headerActions={part && <PartMenu part={part} />}>
      <QueryView query={combineQueries(detailQuery, historyQuery)}>
        {([detail, history]) =>
          detail ? (
            <>
              <List
                data={history}
                keyExtractor={(entry) => entry.id}
                onEndReached={historyQuery.loadMore}
                onScroll={(event) => setIsScrolled(event.nativeEvent.contentOffset.y > TITLE_SCROLL_OFFSET)}
                ListHeaderComponent={
                  <>
                    <PartOverview detail={detail} />
                    <NotesSection notes={detail.part.notes} />
                    <SectionHeader title="Modification history" />
                  </>
                }
                ListFooterComponent={<PartUsageSection part={detail.part} />}
                renderItem={({ item, index }) => (
                  <HistoryRow
                    entry={item}
                    position={getRowPosition(index, history.length)}
                    onPress={
                      item.kind === 'manual'
                        ? () => navigation.navigate('ModificationForm', { partId, modificationId: item.id })
                        : undefined
                    }
                  />
                )}
              />
              <BottomBar
                secondaryAction={logChangeAction}
                primaryAction={{
                  label: 'Edit',
                  icon: 'create-outline',
                  onPress: () => navigation.navigate('PartForm', { projectId: detail.part.projectId, partId }),
                }}
              />
            </>
          ) : (
            <DeletedState recordLabel="part" />
          )
        }
      </QueryView>
    </Screen>
  );
}
