import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { listPhotoIds } from '../../db/photoLists';
import type { PhotoScope } from '../../domain/photos';
import { useFormatters } from '../../hooks/useFormatters';
import { usePhotoPage } from '../../hooks/usePhotos';
import { useSelection } from '../../hooks/useSelection';
import { useDeleteRecords } from '../../hooks/useTrash';
import { Button, type ButtonAction } from '../Button';
import { FloatingButton } from '../FloatingButton';
import { QueryView } from '../QueryView';
import { SelectionBar } from '../SelectionBar';
import { HorizontalStack } from '../Stack';
import { Text } from '../Text';
import { MovePhotosSheet } from './MovePhotosSheet';
import { PhotoGrid } from './PhotoGrid';

interface PhotoSelectionBarProps {
  projectId: string;
  photoIds: string[];
  onSelectAll: () => unknown;
  onEndSelection: () => void;
}

function PhotoSelectionBar({ projectId, photoIds, onSelectAll, onEndSelection }: PhotoSelectionBarProps) {
  const navigation = useNavigation();
  const deleteRecords = useDeleteRecords();
  const [isMoving, setIsMoving] = useState(false);

  async function deletePhotos() {
    if (await deleteRecords('photo', photoIds)) onEndSelection();
  }

  return (
    <>
      <SelectionBar
        selectedCount={photoIds.length}
        onSelectAll={onSelectAll}
        onEndSelection={onEndSelection}
        actions={[
          { label: 'Move', icon: 'folder-open-outline', onPress: () => setIsMoving(true) },
          {
            label: 'Compare',
            icon: 'git-compare-outline',
            disabled: photoIds.length !== 2,
            onPress: () => navigation.navigate('Compare', { photoIds }),
          },
          { label: 'Delete', icon: 'trash-outline', onPress: deletePhotos },
        ]}
      />
      {isMoving && (
        <MovePhotosSheet
          projectId={projectId}
          photoIds={photoIds}
          onMoved={onEndSelection}
          onClose={() => setIsMoving(false)}
        />
      )}
    </>
  );
}

interface PhotoBrowserProps {
  scope: PhotoScope;
  header: ReactNode;
  emptyState: ReactElement;
  addAction: ButtonAction;
}

/** The photos of a folder or of the timeline, to open or to select. */
export function PhotoBrowser({ scope, header, emptyState, addAction }: PhotoBrowserProps) {
  const navigation = useNavigation();
  const { formatCount } = useFormatters();
  const pageQuery = usePhotoPage(scope);
  const { selectedIds, startSelection, endSelection, toggleId, selectAll } = useSelection();
  const openPhoto = (photoId: string) => navigation.navigate('PhotoViewer', { photoId, folderId: scope.folderId });

  return (
    <QueryView query={pageQuery}>
      {({ photos, totalCount }) => (
        <>
          <PhotoGrid
            photos={photos}
            selectedIds={selectedIds}
            onPress={selectedIds ? toggleId : openPhoto}
            onLongPress={toggleId}
            onEndReached={pageQuery.loadMore}
            ListEmptyComponent={emptyState}
            ListHeaderComponent={
              <>
                {header}
                {totalCount > 0 && (
                  <HorizontalStack style={styles.summary}>
                    <Text color="onSurfaceVariant">{formatCount(totalCount, 'photo')}</Text>
                    <Button
                      variant="link"
                      label={selectedIds ? 'Done' : 'Select'}
                      onPress={selectedIds ? endSelection : startSelection}
                    />
                  </HorizontalStack>
                )}
              </>
            }
          />
          {selectedIds ? (
            <PhotoSelectionBar
              projectId={scope.projectId}
              photoIds={selectedIds}
              onSelectAll={() => selectAll((reader) => listPhotoIds(reader, scope))}
              onEndSelection={endSelection}
            />
          ) : (
            <FloatingButton {...addAction} />
          )}
        </>
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({ summary: { justifyContent: 'space-between' } });
