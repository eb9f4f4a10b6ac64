import { createFakeFileImage } from '../fakes/fakeFileImage';
import { getFakeFileStore } from '../fakes/fakeFileStore';
import { createFakeImageDecoder } from '../fakes/fakeImageDecoder';
import { FakePhotoSource } from '../fakes/FakePhotoSource';
import { FakeSharer } from '../fakes/FakeSharer';
import type { TestDatabase } from '../testDatabase';

export function createFakePhotoServices(database: TestDatabase) {
  const fileStore = getFakeFileStore(database);
  return {
    fileStore,
    sharer: new FakeSharer(),
    imageDecoder: createFakeImageDecoder(fileStore),
    photoSource: new FakePhotoSource(fileStore),
    FileImage: createFakeFileImage(fileStore),
  };
}
