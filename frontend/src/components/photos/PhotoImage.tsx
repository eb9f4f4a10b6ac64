import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getPhotoPath, getThumbnailPath } from '../../domain/filePaths';
import { MISSING_PHOTO_MESSAGE } from '../../domain/photos';
import { useServices } from '../../hooks/useServices';
import type { FileImageProps } from '../../services/fileImage';
import { ensureThumbnail } from '../../services/photoFiles';
import { createStyles } from '../../theme/createStyles';
import { Icon } from '../Icon';
import { Text } from '../Text';

interface PhotoFileProps extends Omit<FileImageProps, 'onError'> {
  photoId: string;
  placeholder: ReactNode;
}

/** Shows `placeholder` while the file at `path` is missing, and loads again when a file of the photo is written. */
function PhotoFile({ photoId, path, placeholder, ...imageProps }: PhotoFileProps) {
  const services = useServices();
  const { fileStore, FileImage } = services;
  const [revision, setRevision] = useState(0);
  const [failedRevision, setFailedRevision] = useState<number | null>(null);

  useEffect(
    () =>
      fileStore.subscribe((writtenPath) => {
        if (writtenPath === path || writtenPath === getPhotoPath(photoId)) setRevision((previous) => previous + 1);
      }),
    [fileStore, path, photoId],
  );

  function handleError() {
    setFailedRevision(revision);
    ensureThumbnail(services, photoId).catch((error: unknown) =>
      console.warn(`Rebuilding the thumbnail of photoId ${photoId} failed`, error),
    );
  }

  if (failedRevision === revision) return placeholder;
  return <FileImage key={revision} path={path} onError={handleError} {...imageProps} />;
}

function MissingPhoto({ message }: { message?: string }) {
  const styles = useStyles();
  return (
    <View testID="missing-photo" style={styles.placeholder}>
      <Icon name="cloud-offline-outline" size={message ? 'heroIcon' : 'icon'} color="onSurfaceVariant" />
      {message && (
        <Text color="onSurfaceVariant" style={styles.message}>
          {message}
        </Text>
      )}
    </View>
  );
}

/** Fills its parent with the cropped thumbnail of a photo. */
export function ThumbnailImage({ photoId }: { photoId: string }) {
  return (
    <PhotoFile
      key={photoId}
      photoId={photoId}
      path={getThumbnailPath(photoId)}
      contentFit="cover"
      placeholder={<MissingPhoto />}
    />
  );
}

type PhotoImageProps = Pick<PhotoFileProps, 'photoId' | 'contentFit' | 'isFullResolution'>;

/** Fills its parent with a photo. The thumbnail underneath shows while the photo is decoded. */
export function PhotoImage({ photoId, contentFit, isFullResolution }: PhotoImageProps) {
  return (
    <View key={photoId} style={StyleSheet.absoluteFill}>
      <PhotoFile photoId={photoId} path={getThumbnailPath(photoId)} contentFit={contentFit} placeholder={null} />
      <PhotoFile
        photoId={photoId}
        path={getPhotoPath(photoId)}
        contentFit={contentFit}
        isFullResolution={isFullResolution}
        placeholder={<MissingPhoto message={MISSING_PHOTO_MESSAGE} />}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  placeholder: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surfaceVariant,
  },
  message: { padding: spacing.small, textAlign: 'center' },
}));
