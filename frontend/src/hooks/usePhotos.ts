import { getPhotoPage } from '../db/photoLists';
import type { PhotoScope } from '../domain/photos';
import { usePagedQuery } from './useDatabaseQuery';

export function usePhotoPage(scope: PhotoScope) {
  return usePagedQuery(
    ['photoPage', scope],
    (reader, limit) => getPhotoPage(reader, scope, limit),
    (page) => page.photos.length,
  );
}
