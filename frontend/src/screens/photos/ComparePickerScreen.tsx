import { useState } from 'react';

import { BottomBar } from '../../components/BottomBar';
import { Chip, ChipGroup } from '../../components/Chip';
import { EmptyState } from '../../components/EmptyState';
import { FolderPickerSheet, type FolderChoice } from '../../components/photos/FolderPickerSheet';
import { PhotoGrid } from '../../components/photos/PhotoGrid';
import { PhotoThumbnail } from '../../components/photos/PhotoThumbnail';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { Touchable } from '../../components/Touchable';
import { toggleItem } from '../../domain/collections';
import { getFolderId } from '../../domain/photos';
import { usePhotoPage } from '../../hooks/usePhotos';
import type { ScreenProps } from '../../navigation/routeTypes';
import { createStyles } from '../../theme/createStyles';

export function ComparePickerScreen({ route, navigation }: ScreenProps<'ComparePicker'>) {
  const { projectId, photoId } = route.params;
  const styles = useStyles();
  const [photoIds, setPhotoIds] = useState(photoId ? [photoId] : []);
  const [folder, setFolder] = useState<FolderChoice | null>(null);
  const [isChoosingFolder, setIsChoosingFolder] = useState(false);
  const pageQuery = usePhotoPage({ projectId, folderId: folder && getFolderId(folder.target) });

  /** A third photo replaces the second, so that one photo can be compared with several in turn. */
  function togglePhoto(id: string) {
    setPhotoIds(toggleItem(photoIds.includes(id) ? photoIds : photoIds.slice(0, 1), id));
  }

  const chosenPhotos = [photoIds[0], photoIds[1]].map((id, index) =>
    id ? (
      <Touchable key={index} aria-label={`Clear photo ${index + 1}`} onPress={() => togglePhoto(id)}>
        <PhotoThumbnail photoId={id} style={styles.slot} />
      </Touchable>
    ) : (
      <PhotoThumbnail key={index} photoId={null} style={styles.slot} />
    ),
  );

  return (
    <Screen title="Choose two photos">
      <QueryView query={pageQuery}>
        {({ photos }) => (
          <PhotoGrid
            photos={photos}
            selectedIds={photoIds}
            onPress={togglePhoto}
            onEndReached={pageQuery.loadMore}
            ListEmptyComponent={
              <EmptyState
                icon="git-compare-outline"
                title="No photos to compare"
                message="Add a before and an after, then see them together here."
              />
            }
            ListHeaderComponent={
              <ChipGroup>
                <Chip label="All photos" isSelected={!folder} onPress={() => setFolder(null)} />
                <Chip
                  label={folder?.name ?? 'One folder'}
                  icon="folder-outline"
                  isSelected={folder !== null}
                  onPress={() => setIsChoosingFolder(true)}
                />
              </ChipGroup>
            }
          />
        )}
      </QueryView>
      <BottomBar
        leading={chosenPhotos}
        primaryAction={{
          label: 'Compare',
          disabled: photoIds.length < 2,
          onPress: () => navigation.navigate('Compare', { photoIds }),
        }}
      />
      {isChoosingFolder && (
        <FolderPickerSheet
          title="Show photos from"
          projectId={projectId}
          onSelect={setFolder}
          onClose={() => setIsChoosingFolder(false)}
        />
      )}
    </Screen>
  );
}

const useStyles = createStyles(({ sizes }) => ({ slot: { width: sizes.touchTarget, height: sizes.touchTarget } }));
