import { createFolderNameSchema } from '../../domain/forms/photoForms';
import { useCustomFolders, usePhotoActions } from '../../hooks/usePhotos';
import { NameSheet } from '../form/NameSheet';

interface FolderNameSheetProps {
  projectId: string;
  /** The custom folder to rename. Without it, the sheet creates one. */
  folder?: { id: string; name: string };
  /** Called after `onClose`. */
  onSaved?: (folderId: string) => unknown;
  onClose: () => void;
}

export function FolderNameSheet({ projectId, folder, onSaved, onClose }: FolderNameSheetProps) {
  const customFolders = useCustomFolders(projectId).data ?? [];
  const { createFolder, renameFolder } = usePhotoActions();

  async function saveName(name: string) {
    const result = await (folder ? renameFolder(folder.id, name) : createFolder(projectId, name));
    if (!result.ok) return;
    onClose();
    onSaved?.(result.value.id);
  }

  return (
    <NameSheet
      title={folder ? 'Rename folder' : 'New folder'}
      label="Folder name"
      initialName={folder?.name}
      nameSchema={createFolderNameSchema(customFolders.filter(({ id }) => id !== folder?.id))}
      submitLabel={folder ? 'Save' : 'Create folder'}
      onSubmit={saveName}
      onClose={onClose}
    />
  );
}
