import type { CaptureTags } from '../../src/domain/photos';
import type { PhotoSource, PickedPhoto } from '../../src/services/photoSource';
import type { FakeFileStore } from './fakeFileStore';
import { createFakeImage } from './fakeImageDecoder';

export class FakePhotoSource implements PhotoSource {
  isCameraDenied = false;
  /** Makes the queued photos the result of a pick during which the app was killed. */
  hasPendingPick = false;
  private queuedPhotos: PickedPhoto[] = [];
  private readonly fileStore: FakeFileStore;

  constructor(fileStore: FakeFileStore) {
    this.fileStore = fileStore;
  }

  /** Adds a photo to the result of the next pick. */
  queuePhoto(fileName: string, options: { content?: string; captureTags?: CaptureTags } = {}) {
    const { content = createFakeImage(fileName), captureTags = {} } = options;
    const uri = `picker/${fileName}`;
    this.fileStore.files.set(uri, Buffer.from(content));
    this.queuedPhotos.push({ uri, fileName, captureTags, deleteCopy: () => this.fileStore.files.delete(uri) });
  }

  pickFromLibrary = async () => this.queuedPhotos.splice(0);
  takePhoto = async () => (this.isCameraDenied ? ('denied' as const) : this.pickFromLibrary());
  takePendingPhotos = async () => (this.hasPendingPick ? this.pickFromLibrary() : []);
}
