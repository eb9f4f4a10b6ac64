import type { PhotoDestination } from '../../db/pendingPhotoPick';
import { usePhotoImport } from '../../hooks/usePhotoImport';
import { IconButton } from '../IconButton';
import { PhotoImportSheets } from './PhotoImportSheets';

/** The camera button in the bottom bar of a detail screen. */
export function AddPhotosButton(destination: PhotoDestination) {
  const photoImport = usePhotoImport(destination);
  return (
    <>
      <IconButton {...photoImport.addAction} icon="camera-outline" isOutlined />
      <PhotoImportSheets photoImport={photoImport} />
    </>
  );
}
