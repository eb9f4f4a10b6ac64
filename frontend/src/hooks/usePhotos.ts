import { findFolder, listFolders, type FolderQuery } from '../db/photoFolders';
import { getOwnerPhotoPage, getPageAroundPhoto, getPhotoPage } from '../db/photoLists';
import { movePhotos, undoPhotoMove } from '../db/photos';
import { createRecord, updateRecord } from '../db/saveRecords';
import type { PhotoScope, PhotoTarget } from '../domain/photos';
import type { Photo } from '../domain/records';
import { useDatabaseAction } from './useDatabaseAction';
import { useDatabaseQuery, usePagedQuery } from './useDatabaseQuery';
import { useFormatters } from './useFormatters';
import { useUndoMessage } from './useTrash';

export function usePhotoPage(scope: PhotoScope) {
  return usePagedQuery(
    ['photoPage', scope],
    (reader, limit) => getPhotoPage(reader, scope, limit),
    (page) => page.photos.length,
  );
}

export function useOwnerPhotos(owner: PhotoTarget) {
  return usePagedQuery(
    ['ownerPhotos', owner],
    (reader, limit) => getOwnerPhotoPage(reader, owner, limit),
    (page) => page.photos.length,
  );
}

/** Reads a scope's photo count and its first photo. */
export function usePhotoPreview(scope: PhotoScope) {
  return useDatabaseQuery(['photoPreview', scope], (reader) => getPhotoPage(reader, scope, 1));
}

export function usePageAroundPhoto(photoId: string, folderId: string | null) {
  return usePagedQuery(
    ['pageAroundPhoto', photoId, folderId],
    (reader, limit) => getPageAroundPhoto(reader, photoId, folderId, limit),
    (page) => page.photos.length - page.initialIndex,
  );
}

export function useFolderPage(query: FolderQuery) {
  return usePagedQuery(
    ['folderPage', query],
    (reader, limit) => listFolders(reader, query, limit),
    (folders) => folders.length,
  );
}

/** Reads every folder that matches `query`, for pickers. */
export function useFolders(query: FolderQuery) {
  return useDatabaseQuery(['folders', query], (reader) => listFolders(reader, query));
}

export function useCustomFolders(projectId: string) {
  return useFolders({ projectId, groupId: 'custom' });
}

export function useFolder(projectId: string, folderId: string) {
  return useDatabaseQuery(['folder', projectId, folderId], (reader) => findFolder(reader, projectId, folderId));
}

export function usePhotoActions() {
  return {
    updatePhoto: useDatabaseAction(
      (transaction, photoId: string, changes: Partial<Pick<Photo, 'caption' | 'takenAt'>>) =>
        updateRecord(transaction, 'photo', photoId, changes),
    ),
    setCoverPhoto: useDatabaseAction((transaction, photo: Photo) =>
      updateRecord(transaction, 'project', photo.projectId, { coverPhotoId: photo.id }),
    ),
    createFolder: useDatabaseAction((transaction, projectId: string, name: string) =>
      createRecord(transaction, 'photoFolder', { projectId, name, kind: 'custom', refId: null }),
    ),
    renameFolder: useDatabaseAction((transaction, folderId: string, name: string) =>
      updateRecord(transaction, 'photoFolder', folderId, { name }),
    ),
  };
}

/** Returns a function that moves photos and offers Undo. It resolves to whether they were moved. */
export function useMovePhotos(): (photoIds: string[], target: PhotoTarget) => Promise<boolean> {
  const { formatCount } = useFormatters();
  const runMove = useDatabaseAction(movePhotos);
  const showUndoMessage = useUndoMessage();
  return async (photoIds, target) => {
    const result = await runMove(photoIds, target);
    if (!result.ok) return false;
    showUndoMessage(`${formatCount(photoIds.length, 'photo')} moved`, (transaction) =>
      undoPhotoMove(transaction, result.value),
    );
    return true;
  };
}
