import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { MenuButton } from '../../components/MenuButton';
import { FolderNameSheet } from '../../components/photos/FolderNameSheet';
import { PhotoBrowser } from '../../components/photos/PhotoBrowser';
import { PhotoImportSheets } from '../../components/photos/PhotoImportSheets';
import { QueryView } from '../../components/QueryView';
import { RECORD_ICONS } from '../../components/recordIcons';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import type { FolderSummary } from '../../domain/photoFolders';
import { getFolderId, getProjectFolderId, PROJECT_FOLDER_NAME } from '../../domain/photos';
import { RECORD_LABELS } from '../../domain/recordText';
import { joinDetails } from '../../domain/text';
import { useOpenPhotoTarget } from '../../hooks/useOpenPhotoTarget';
import { usePhotoImport } from '../../hooks/usePhotoImport';
import { useFolder } from '../../hooks/usePhotos';
import { useDeleteRecords } from '../../hooks/useTrash';
import type { ScreenProps } from '../../navigation/routeTypes';

function CustomFolderMenu({ projectId, folder }: { projectId: string; folder: FolderSummary }) {
  const navigation = useNavigation();
  const deleteRecords = useDeleteRecords();
  const [isRenaming, setIsRenaming] = useState(false);

  async function deleteFolder() {
    if (await deleteRecords('photoFolder', [folder.id])) navigation.goBack();
  }

  return (
    <>
      <MenuButton
        label="Folder menu"
        title={folder.name}
        items={[
          { label: 'Rename', icon: 'create-outline', onPress: () => setIsRenaming(true) },
          {
            label: 'Delete folder, keep its photos',
            icon: 'trash-outline',
            isDestructive: true,
            onPress: deleteFolder,
          },
        ]}
      />
      {isRenaming && <FolderNameSheet projectId={projectId} folder={folder} onClose={() => setIsRenaming(false)} />}
    </>
  );
}

/** `folder` is null for the project folder. */
function FolderContents({ projectId, folder }: { projectId: string; folder: FolderSummary | null }) {
  const target = folder?.target ?? { type: 'project', id: projectId };
  const photoImport = usePhotoImport({ projectId, target });
  const openTarget = useOpenPhotoTarget(projectId);
  const ownerLink = folder && target.type !== 'photoFolder' && (
    <Card>
      <Row
        icon={RECORD_ICONS[target.type]}
        title={folder.name}
        subtitle={joinDetails(RECORD_LABELS[target.type].singular, folder.qualifier)}
        onPress={() => openTarget(target)}
      />
    </Card>
  );
  return (
    <>
      <PhotoBrowser
        scope={{ projectId, folderId: getFolderId(target) }}
        header={ownerLink}
        addAction={photoImport.addAction}
        emptyState={
          <EmptyState
            icon="images-outline"
            title="No photos here yet"
            message="Add some, or move them in from another folder."
          />
        }
      />
      <PhotoImportSheets photoImport={photoImport} />
    </>
  );
}

export function PhotoFolderScreen({ route }: ScreenProps<'PhotoFolder'>) {
  const { projectId, folderId } = route.params;
  const folderQuery = useFolder(projectId, folderId);
  const folder = folderQuery.data ?? null;
  const isProjectFolder = folderId === getProjectFolderId(projectId);
  return (
    <Screen
      title={isProjectFolder ? PROJECT_FOLDER_NAME : (folder?.name ?? 'Folder')}
      headerActions={
        folder?.target.type === 'photoFolder' && <CustomFolderMenu projectId={projectId} folder={folder} />
      }
    >
      <QueryView query={folderQuery}>
        {() =>
          folder || isProjectFolder ? (
            <FolderContents projectId={projectId} folder={folder} />
          ) : (
            <EmptyState
              icon="trash-outline"
              title="This folder is gone"
              message={`Its photos are in “${PROJECT_FOLDER_NAME}”.`}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
