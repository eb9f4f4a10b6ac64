import type { CaptureTags } from '@fendertag/frontend/src/domain/photos';
import type { PhotoSource, PickedPhoto } from '@fendertag/frontend/src/services/photoSource';
import { parse } from 'exifr';

import { previewParams } from './previewUrl';

function chooseFiles(isMultiple: boolean): Promise<File[]> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept: 'image/*',
    multiple: isMultiple,
  });
  return new Promise((resolve) => {
    input.onchange = () => resolve(Array.from(input.files ?? []));
    input.oncancel = () => resolve([]);
    input.click();
  });
}

async function createPickedPhoto(file: File): Promise<PickedPhoto> {
  const uri = URL.createObjectURL(file);
  // exifr rejects a format that it does not know; such a file has no capture date.
  const captureTags: CaptureTags | undefined = await parse(file, { reviveValues: false }).catch(() => undefined);
  return { uri, fileName: file.name, captureTags: captureTags ?? {}, deleteCopy: () => URL.revokeObjectURL(uri) };
}

async function pickPhotos(isMultiple: boolean): Promise<PickedPhoto[]> {
  return Promise.all((await chooseFiles(isMultiple)).map(createPickedPhoto));
}

/** The file chooser stands in for the camera and the library. `camera=denied` simulates a refused permission. */
export const browserPhotoSource: PhotoSource = {
  takePhoto: async () => (previewParams.get('camera') === 'denied' ? 'denied' : pickPhotos(false)),
  pickFromLibrary: () => pickPhotos(true),
  takePendingPhotos: async () => [],
};
