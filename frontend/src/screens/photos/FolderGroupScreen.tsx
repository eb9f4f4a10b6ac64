import { EmptyState } from '../../components/EmptyState';
import { FolderGrid } from '../../components/photos/FolderGrid';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { useFolderPage } from '../../hooks/usePhotos';
import type { ScreenProps } from '../../navigation/routeTypes';

export function FolderGroupScreen({ route }: ScreenProps<'FolderGroup'>) {
  const foldersQuery = useFolderPage(route.params);
  return (
    <Screen title="Folders">
      <QueryView query={foldersQuery}>
        {(folders) => (
          <FolderGrid
            projectId={route.params.projectId}
            folders={folders}
            onEndReached={foldersQuery.loadMore}
            ListEmptyComponent={<EmptyState icon="folder-outline" title="No folders left here" />}
          />
        )}
      </QueryView>
    </Screen>
  );
}
