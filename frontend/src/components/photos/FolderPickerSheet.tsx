import { formatFolderName } from '../../domain/photoFolders';
import { PROJECT_FOLDER_NAME, type PhotoTarget } from '../../domain/photos';
import { joinDetails } from '../../domain/text';
import { useFormatters } from '../../hooks/useFormatters';
import { useFolders } from '../../hooks/usePhotos';
import { PickerSheet } from '../PickerSheet';
import { RECORD_ICONS } from '../recordIcons';
import { PhotoThumbnail } from './PhotoThumbnail';

export interface FolderChoice {
  target: PhotoTarget;
  name: string;
}

interface FolderPickerSheetProps {
  title: string;
  projectId: string;
  onSelect: (folder: FolderChoice) => unknown;
  onClose: () => void;
}

export function FolderPickerSheet({ projectId, ...sheetProps }: FolderPickerSheetProps) {
  const { formatCount } = useFormatters();
  const folders = useFolders({ projectId }).data ?? [];
  return (
    <PickerSheet<FolderChoice>
      {...sheetProps}
      options={[
        {
          value: { target: { type: 'project', id: projectId }, name: PROJECT_FOLDER_NAME },
          label: PROJECT_FOLDER_NAME,
          description: 'General photos',
          leading: <PhotoThumbnail photoId={null} icon={RECORD_ICONS.project} />,
        },
        ...folders.map((folder) => ({
          value: folder,
          label: formatFolderName(folder),
          description: joinDetails(folder.groupName, formatCount(folder.photoCount, 'photo')),
          leading: <PhotoThumbnail photoId={folder.coverPhotoId} icon={RECORD_ICONS.photoFolder} />,
        })),
      ]}
    />
  );
}
