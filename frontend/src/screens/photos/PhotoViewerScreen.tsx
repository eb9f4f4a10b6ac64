import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { EmptyState } from '../../components/EmptyState';
import { MenuButton } from '../../components/MenuButton';
import { GalleryScreen } from '../../components/photos/GalleryScreen';
import { MovePhotosSheet } from '../../components/photos/MovePhotosSheet';
import { PhotoDetails } from '../../components/photos/PhotoDetails';
import { PhotoPager } from '../../components/photos/PhotoPager';
import { QueryView } from '../../components/QueryView';
import { Toolbar } from '../../components/Toolbar';
import type { Photo } from '../../domain/records';
import { useFormatters } from '../../hooks/useFormatters';
import { usePageAroundPhoto, usePhotoActions } from '../../hooks/usePhotos';
import { useRecord } from '../../hooks/useRecord';
import { useSharePhoto } from '../../hooks/useSharePhoto';
import { useDeleteRecords } from '../../hooks/useTrash';
import type { ScreenProps } from '../../navigation/routeTypes';
import { showMessage } from '../../store/messageStore';

/** More photos load once the current one is this close to the last loaded. */
const PRELOAD_DISTANCE = 5;

function ViewerToolbar({ photo }: { photo: Photo }) {
  const navigation = useNavigation();
  const sharePhoto = useSharePhoto();
  const { setCoverPhoto } = usePhotoActions();
  const isCover = useRecord('project', photo.projectId).data?.coverPhotoId === photo.id;

  async function chooseCover() {
    if ((await setCoverPhoto(photo)).ok) showMessage('This photo is now the build’s cover');
  }

  return (
    <Toolbar
      items={[
        { label: 'Share', icon: 'share-outline', onPress: () => sharePhoto(photo) },
        { label: 'Set as cover', icon: isCover ? 'star' : 'star-outline', isActive: isCover, onPress: chooseCover },
        {
          label: 'Compare',
          icon: 'git-compare-outline',
          onPress: () => navigation.navigate('ComparePicker', { projectId: photo.projectId, photoId: photo.id }),
        },
      ]}
    />
  );
}

function PhotoMenu({ photo, onRemoved }: { photo: Photo; onRemoved: () => void }) {
  const deleteRecords = useDeleteRecords();
  const [isMoving, setIsMoving] = useState(false);

  async function deletePhoto() {
    if (await deleteRecords('photo', [photo.id])) onRemoved();
  }

  return (
    <>
      <MenuButton
        label="Photo menu"
        title="Photo"
        items={[
          { label: 'Move', icon: 'folder-open-outline', onPress: () => setIsMoving(true) },
          { label: 'Delete', icon: 'trash-outline', isDestructive: true, onPress: deletePhoto },
        ]}
      />
      {isMoving && (
        <MovePhotosSheet
          projectId={photo.projectId}
          photoIds={[photo.id]}
          onMoved={onRemoved}
          onClose={() => setIsMoving(false)}
        />
      )}
    </>
  );
}

export function PhotoViewerScreen({ route, navigation }: ScreenProps<'PhotoViewer'>) {
  const { photoId, folderId = null } = route.params;
  const { formatNumber } = useFormatters();
  const pageQuery = usePageAroundPhoto(photoId, folderId);
  const [cursor, setCursor] = useState<{ photoId?: string; index?: number }>({ photoId });
  const { photos = [], totalCount = 0, initialIndex = 0 } = pageQuery.data ?? {};

  // When the current photo leaves the list, the photo that takes over its index is shown.
  const foundIndex = photos.findIndex(({ id }) => id === cursor.photoId);
  const index = foundIndex >= 0 ? foundIndex : Math.min(cursor.index ?? initialIndex, photos.length - 1);
  const photo = photos[index];

  function showPhotoAtIndex(nextIndex: number) {
    setCursor({ photoId: photos[nextIndex]?.id, index: nextIndex });
    if (nextIndex >= photos.length - PRELOAD_DISTANCE) pageQuery.loadMore();
  }

  function closeIfLastPhoto() {
    if (totalCount === 1) navigation.goBack();
  }

  return (
    <GalleryScreen
      title={photo ? `${formatNumber(index + 1)} of ${formatNumber(totalCount)}` : 'Photo'}
      headerActions={photo && <PhotoMenu photo={photo} onRemoved={closeIfLastPhoto} />}
    >
      <QueryView query={pageQuery}>
        {() =>
          photo ? (
            <>
              <PhotoPager photos={photos} currentPhoto={photo} onIndexChange={showPhotoAtIndex} />
              <PhotoDetails photo={photo} />
              <ViewerToolbar photo={photo} />
            </>
          ) : (
            <EmptyState icon="image-outline" title="This photo was moved or deleted" />
          )
        }
      </QueryView>
    </GalleryScreen>
  );
}
