import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { FlatList, View } from 'react-native';

import type { PartDraftTarget } from '../../db/partDrafts';
import { getFolderId, type PhotoTarget, type StagedPhoto } from '../../domain/photos';
import { useLayout } from '../../hooks/useLayout';
import { usePhotoImport } from '../../hooks/usePhotoImport';
import { usePhotoPage } from '../../hooks/usePhotos';
import { createStyles } from '../../theme/createStyles';
import type { ButtonAction } from '../Button';
import { ConfirmSheet } from '../ConfirmSheet';
import type { ControlledFieldProps } from '../form/TextField';
import { Icon } from '../Icon';
import { HorizontalStack } from '../Stack';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { ThumbnailImage } from './PhotoImage';
import { PhotoImportSheets } from './PhotoImportSheets';

interface PhotoFieldProps<Values extends FieldValues, Output> extends Omit<
  ControlledFieldProps<Values, Output, StagedPhoto[]>,
  'label'
> {
  projectId: string;
  /** The record being edited, whose saved photos are shown too. Null for a new record. */
  owner: PhotoTarget | null;
  draftTarget?: PartDraftTarget;
}

const MAX_SAVED_TILE_COUNT = 6;

function ActionTile({ label, icon, onPress }: Required<ButtonAction>) {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={styles.tile}>
      <Icon name={icon} color="primary" />
      <Text variant="badge" color="primary">
        {label}
      </Text>
    </Touchable>
  );
}

function SavedPhotoTiles({ projectId, folderId }: { projectId: string; folderId: string }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const photos = usePhotoPage({ projectId, folderId }).data?.photos ?? [];
  return (
    <HorizontalStack>
      {photos.slice(0, MAX_SAVED_TILE_COUNT).map(({ id: photoId }, index) => (
        <Touchable
          key={photoId}
          aria-label={`Open photo ${index + 1}`}
          onPress={() => navigation.navigate('PhotoViewer', { photoId, folderId })}
          style={styles.tile}
        >
          <ThumbnailImage photoId={photoId} />
        </Touchable>
      ))}
      {photos.length > MAX_SAVED_TILE_COUNT && (
        <ActionTile
          label="See all"
          icon="grid"
          onPress={() => navigation.navigate('PhotoFolder', { projectId, folderId })}
        />
      )}
    </HorizontalStack>
  );
}

/** A form's photo strip. Its value lists the new photos, which the form's transaction passes to `attachPhotos`. */
export function PhotoField<Values extends FieldValues, Output>({
  control,
  name,
  projectId,
  owner,
  draftTarget,
}: PhotoFieldProps<Values, Output>) {
  const styles = useStyles();
  const { contentPadding } = useLayout();
  const { value, onChange } = useController({ control, name }).field;
  const stagedPhotos: StagedPhoto[] = value;
  const [removalId, setRemovalId] = useState<string | null>(null);
  const target = owner ?? { type: 'project', id: projectId };
  const photoImport = usePhotoImport({ projectId, target, draftTarget }, (importedPhotos) =>
    onChange([...stagedPhotos, ...importedPhotos]),
  );

  return (
    <>
      <FlatList
        horizontal
        data={stagedPhotos}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={{ marginHorizontal: -contentPadding }}
        contentContainerStyle={[styles.strip, { paddingHorizontal: contentPadding }]}
        ListHeaderComponent={
          <HorizontalStack>
            <ActionTile label="Camera" icon="camera" onPress={() => photoImport.addPhotos('camera')} />
            <ActionTile label="Library" icon="images" onPress={() => photoImport.addPhotos('library')} />
          </HorizontalStack>
        }
        ListFooterComponent={owner && <SavedPhotoTiles projectId={projectId} folderId={getFolderId(owner)} />}
        renderItem={({ item, index }) => (
          <Touchable
            aria-label={`Remove new photo ${index + 1}`}
            onPress={() => setRemovalId(item.id)}
            style={styles.tile}
          >
            <ThumbnailImage photoId={item.id} />
            <View style={styles.removeMark}>
              <Icon name="close" size="smallIcon" color="onMedia" />
            </View>
          </Touchable>
        )}
      />
      <PhotoImportSheets photoImport={photoImport} />
      {removalId && (
        <ConfirmSheet
          title="Remove this photo?"
          message="It isn’t saved yet, so it won’t go to the Trash."
          confirmLabel="Remove"
          isDestructive
          onConfirm={() => onChange(stagedPhotos.filter((photo) => photo.id !== removalId))}
          onClose={() => setRemovalId(null)}
        />
      )}
    </>
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  strip: { gap: spacing.small },
  tile: {
    minWidth: sizes.touchTarget + spacing.large,
    minHeight: sizes.touchTarget + spacing.large,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: spacing.medium,
    borderRadius: radii.control,
    backgroundColor: colors.primaryContainer,
    overflow: 'hidden',
  },
  removeMark: {
    position: 'absolute',
    top: spacing.tiny,
    right: spacing.tiny,
    padding: 2,
    borderRadius: radii.pill,
    backgroundColor: colors.mediaOverlay,
  },
}));
