import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import type { z } from 'zod';

import { fromCalendarDate } from '../../domain/calendarDate';
import { photoDetailsSchema } from '../../domain/forms/photoForms';
import { formatFolderName } from '../../domain/photoFolders';
import { getPhotoDate, PROJECT_FOLDER_NAME } from '../../domain/photos';
import type { Photo } from '../../domain/records';
import { useFormatters } from '../../hooks/useFormatters';
import { useLayout } from '../../hooks/useLayout';
import { useOpenPhotoTarget } from '../../hooks/useOpenPhotoTarget';
import { useFolder, usePhotoActions } from '../../hooks/usePhotos';
import { createStyles } from '../../theme/createStyles';
import { DateField } from '../form/DateField';
import { FormSheet } from '../form/FormSheet';
import { NotesField } from '../form/NotesField';
import { Icon } from '../Icon';
import { RECORD_ICONS } from '../recordIcons';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

function PhotoDetailsSheet({ photo, onClose }: { photo: Photo; onClose: () => void }) {
  const { updatePhoto } = usePhotoActions();
  const defaultValues = { caption: photo.caption ?? '', date: getPhotoDate(photo) };
  const form = useForm({ resolver: zodResolver(photoDetailsSchema), defaultValues });

  async function saveDetails({ caption, date }: z.output<typeof photoDetailsSchema>) {
    const takenAt = date && date !== defaultValues.date ? fromCalendarDate(date).toISOString() : photo.takenAt;
    if ((await updatePhoto(photo.id, { caption, takenAt })).ok) onClose();
  }

  return (
    <FormSheet title="Caption and date" form={form} submitLabel="Save" onSubmit={saveDetails} onClose={onClose}>
      {() => (
        <>
          <NotesField control={form.control} name="caption" label="Caption" autoFocus />
          <DateField control={form.control} name="date" label="Date taken" disallowsFuture />
        </>
      )}
    </FormSheet>
  );
}

function OwnerLink({ photo: { projectId, folderId } }: { photo: Photo }) {
  const styles = useStyles();
  const openTarget = useOpenPhotoTarget(projectId);
  const folder = useFolder(projectId, folderId).data;
  if (folder === undefined) return null;
  const target = folder?.target ?? { type: 'project', id: projectId };
  const name = folder ? formatFolderName(folder) : PROJECT_FOLDER_NAME;
  return (
    <Touchable aria-label={`Open ${name}`} onPress={() => openTarget(target)} style={styles.line}>
      <Icon name={RECORD_ICONS[target.type]} color="primary" />
      <Text variant="label" color="primary" numberOfLines={1} style={styles.text}>
        {name}
      </Text>
      <Icon name="chevron-forward" color="onSurfaceVariant" />
    </Touchable>
  );
}

/** The viewer's caption, date and link to the photo's owner. */
export function PhotoDetails({ photo }: { photo: Photo }) {
  const styles = useStyles();
  const { formatDateTime } = useFormatters();
  const { contentPadding } = useLayout();
  const [editedPhoto, setEditedPhoto] = useState<Photo | null>(null);
  return (
    <View style={{ paddingHorizontal: contentPadding }}>
      <Touchable
        accessibilityHint="Edits the caption and date"
        onPress={() => setEditedPhoto(photo)}
        style={[styles.line, styles.captionLine]}
      >
        <View style={styles.text}>
          <Text variant="row" numberOfLines={2}>
            {photo.caption ?? 'Add a caption'}
          </Text>
          <Text variant="detail" color="onSurfaceVariant">
            {formatDateTime(new Date(photo.takenAt))}
          </Text>
        </View>
        <Icon name="create-outline" color="onSurfaceVariant" />
      </Touchable>
      <View style={styles.ownerSlot}>
        <OwnerLink photo={photo} />
      </View>
      {editedPhoto && <PhotoDetailsSheet photo={editedPhoto} onClose={() => setEditedPhoto(null)} />}
    </View>
  );
}

const useStyles = createStyles(({ sizes, spacing, typography }) => ({
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.small },
  // These minimum heights keep the photo above from shifting between pages.
  captionLine: { minHeight: 2 * typography.row.lineHeight + typography.detail.lineHeight, marginTop: spacing.tiny },
  ownerSlot: { minHeight: sizes.touchTarget },
  text: { flex: 1 },
}));
