import { File } from 'expo-file-system';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  UIImagePickerPreferredAssetRepresentationMode,
  type ImagePickerOptions,
  type ImagePickerResult,
} from 'expo-image-picker';

import type { PhotoSource, PickedPhoto } from '../photoSource';

// With these options the picker copies each file without decoding it, so one damaged file cannot fail the selection.
const PICKER_OPTIONS: ImagePickerOptions = {
  mediaTypes: ['images'],
  exif: true,
  quality: 1,
  preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Current,
};

function convertResult({ assets }: ImagePickerResult): PickedPhoto[] {
  return (assets ?? []).map(({ uri, fileName, exif }, index) => ({
    uri,
    fileName: fileName ?? `Photo ${index + 1}`,
    captureTags: exif ?? {},
    deleteCopy() {
      // For a file of unknown type, Android returns the content URI of the builder's original.
      if (!uri.startsWith('file:')) return;
      const file = new File(uri);
      if (file.exists) file.delete();
    },
  }));
}

export const devicePhotoSource: PhotoSource = {
  async takePhoto() {
    const { granted } = await requestCameraPermissionsAsync();
    if (!granted) return 'denied';
    try {
      return convertResult(await launchCameraAsync(PICKER_OPTIONS));
    } catch (error) {
      // Before Android 10, launchCameraAsync also requests the storage permission.
      if (error instanceof Error && 'code' in error && error.code === 'ERR_USER_REJECTED_PERMISSIONS') return 'denied';
      throw error;
    }
  },

  async pickFromLibrary() {
    return convertResult(
      await launchImageLibraryAsync({ ...PICKER_OPTIONS, allowsMultipleSelection: true, orderedSelection: true }),
    );
  },

  async takePendingPhotos() {
    const result = await getPendingResultAsync();
    if (result && 'code' in result) throw new Error(`The pending pick failed with ${result.code}: ${result.message}`);
    return result ? convertResult(result) : [];
  },
};
