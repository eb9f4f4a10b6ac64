import type { CaptureTags } from '../domain/photos';

/** A temporary copy of a photo, in any image format and with its original metadata. */
export interface PickedPhoto {
  uri: string;
  fileName: string;
  captureTags: CaptureTags;
  deleteCopy: () => void;
}

/** Each function resolves to an empty list when the builder cancels. */
export interface PhotoSource {
  /** Requests the camera permission when it is undetermined. */
  takePhoto: () => Promise<PickedPhoto[] | 'denied'>;
  /** The system picker needs no permission. */
  pickFromLibrary: () => Promise<PickedPhoto[]>;
  /** Returns, once, the result of a pick during which Android killed the app. */
  takePendingPhotos: () => Promise<PickedPhoto[]>;
}
