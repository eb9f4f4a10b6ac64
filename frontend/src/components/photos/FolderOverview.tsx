import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import { getProjectFolderId, PROJECT_FOLDER_NAME } from '../../domain/photos';
import { matchesSearchQuery } from '../../domain/searchText';
import { combineQueries } from '../../hooks/useDatabaseQuery';
import { useFormatters } from '../../hooks/useFormatters';
import { useFolderPage, usePhotoPreview } from '../../hooks/usePhotos';
import { useTileLayout } from '../../hooks/useTileLayout';
import { createStyles } from '../../theme/createStyles';
import { Card } from '../Card';
import { EmptyState } from '../EmptyState';
import { IconButton } from '../IconButton';
import { QueryView } from '../QueryView';
import { Row } from '../Row';
import { SearchField } from '../SearchField';
import { HorizontalStack, VerticalStack } from '../Stack';
import { FolderGrid } from './FolderGrid';
import { FolderNameSheet } from './FolderNameSheet';
import { PhotoThumbnail } from './PhotoThumbnail';

/** The project folder and the first row of each group of folders, or every folder that matches a search. */
export function FolderOverview({ projectId, header }: { projectId: string; header: ReactNode }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { formatCount } = useFormatters();
  const { columnCount } = useTileLayout();
  const [searchQuery, setSearchQuery] = useState('');
  const [isCreatingFolder, setIsCreatingFolder] = useState(false);
  const isSearching = searchQuery.trim() !== '';
  const projectFolderId = getProjectFolderId(projectId);
  const isProjectFolderShown = matchesSearchQuery(PROJECT_FOLDER_NAME, searchQuery);
  const previewQuery = usePhotoPreview({ projectId, folderId: projectFolderId });
  const foldersQuery = useFolderPage({ projectId, searchQuery, limitPerGroup: isSearching ? undefined : columnCount });
  const openFolder = (folderId: string) => navigation.navigate('PhotoFolder', { projectId, folderId });

  const emptyState = isSearching ? (
    <EmptyState
      icon="search-outline"
      title={isProjectFolderShown ? 'No other folders match' : 'No folders match'}
      action={{ label: 'Show all folders', onPress: () => setSearchQuery('') }}
    />
  ) : (
    <EmptyState
      icon="images-outline"
      title="Photos file themselves"
      message="Photograph a part, a donor or a clearance check, and its folder appears here."
    />
  );

  return (
    <>
      <QueryView query={combineQueries(previewQuery, foldersQuery)}>
        {([preview, folders]) => (
          <FolderGrid
            projectId={projectId}
            folders={folders}
            isAbridged={!isSearching}
            onEndReached={foldersQuery.loadMore}
            ListEmptyComponent={emptyState}
            ListHeaderComponent={
              <VerticalStack gap="small">
                {header}
                <HorizontalStack>
                  <SearchField
                    label="Search folders"
                    value={searchQuery}
                    onChangeText={setSearchQuery}
                    style={styles.search}
                  />
                  <IconButton
                    icon="add"
                    label="New folder"
                    color="primary"
                    isOutlined
                    onPress={() => setIsCreatingFolder(true)}
                  />
                </HorizontalStack>
                {isProjectFolderShown && (
                  <Card style={styles.projectCard}>
                    <Row
                      leading={<PhotoThumbnail photoId={preview.photos[0]?.id ?? null} style={styles.projectCover} />}
                      title={PROJECT_FOLDER_NAME}
                      subtitle={formatCount(preview.totalCount, 'general photo')}
                      onPress={() => openFolder(projectFolderId)}
                    />
                  </Card>
                )}
              </VerticalStack>
            }
          />
        )}
      </QueryView>
      {isCreatingFolder && (
        <FolderNameSheet projectId={projectId} onSaved={openFolder} onClose={() => setIsCreatingFolder(false)} />
      )}
    </>
  );
}

const useStyles = createStyles(({ sizes, spacing }) => ({
  search: { flex: 1 },
  projectCard: { marginTop: spacing.tiny },
  projectCover: { width: 1.5 * sizes.thumbnail, height: sizes.thumbnail + spacing.small },
}));
