import { useState } from 'react';

import { BottomBar } from '../../components/BottomBar';
import { getRowPosition } from '../../components/Card';
import { HistoryRow } from '../../components/history/HistoryRow';
import { List } from '../../components/List';
import { NotesSection } from '../../components/NotesSection';
import { PartMenu } from '../../components/parts/PartMenu';
import { PartOverview } from '../../components/parts/PartOverview';
import { PartUsageSection } from '../../components/parts/PartUsageSection';
import { AddPhotosButton } from '../../components/photos/AddPhotosButton';
import { HERO_ASPECT_RATIO, PhotoHero } from '../../components/photos/PhotoHero';
import { DeletedState, QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { combineQueries } from '../../hooks/useDatabaseQuery';
import { usePartHistory } from '../../hooks/useHistory';
import { useLayout } from '../../hooks/useLayout';
import { usePartDetail } from '../../hooks/useParts';
import { useOwnerPhotos } from '../../hooks/usePhotos';
import type { ScreenProps } from '../../navigation/routeTypes';

/** Once the list has scrolled this far past the hero photo, the header shows the part's name. */
const TITLE_SCROLL_OFFSET = 64;

export function PartDetailScreen({ route, navigation }: ScreenProps<'PartDetail'>) {
  const { partId } = route.params;
  const detailQuery = usePartDetail(partId);
  const historyQuery = usePartHistory(partId);
  const photoTarget = { type: 'part', id: partId } as const;
  const photosQuery = useOwnerPhotos(photoTarget);
  const { contentWidth } = useLayout();
  const heroHeight = photosQuery.data?.totalCount ? contentWidth / HERO_ASPECT_RATIO : 0;
  const [isScrolled, setIsScrolled] = useState(false);
  const part = detailQuery.data?.part;
  const logChangeAction = { label: 'Log a change', onPress: () => navigation.navigate('ModificationForm', { partId }) };

  return (
    <Screen title={isScrolled && part ? part.name : 'Part'} headerActions={part && <PartMenu part={part} />}>
      <QueryView query={combineQueries(combineQueries(detailQuery, historyQuery), photosQuery)}>
        {([[detail, history], photoPage]) =>
          detail ? (
            <>
              <List
                data={history}
                keyExtractor={(entry) => entry.id}
                onEndReached={historyQuery.loadMore}
                onScroll={(event) =>
                  setIsScrolled(event.nativeEvent.contentOffset.y > heroHeight + TITLE_SCROLL_OFFSET)
                }
                ListHeaderComponent={
                  <>
                    <PhotoHero page={photoPage} onEndReached={photosQuery.loadMore} />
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
                leading={<AddPhotosButton projectId={detail.part.projectId} target={photoTarget} />}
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
