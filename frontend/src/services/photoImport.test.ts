import { FakeClock } from '../../test/fakes/FakeClock';
import { createFakeFileStore } from '../../test/fakes/fakeFileStore';
import { createFakeImage, createFakeImageDecoder } from '../../test/fakes/fakeImageDecoder';
import { FakePhotoSource } from '../../test/fakes/FakePhotoSource';
import { listStoredPhotoIds } from './photoFiles';
import { importPhotos } from './photoImport';

let fileStore, photoSource, savedPhotos;

beforeEach(() => {
  fileStore = createFakeFileStore();
  photoSource = new FakePhotoSource(fileStore);
  savedPhotos = [];
});

async function runImport({ savePhoto = (photo) => savedPhotos.push(photo), context } = {}) {
  let idCount = 0;
  const imageDecoder = createFakeImageDecoder(fileStore);
  const services = { fileStore, imageDecoder, clock: new FakeClock(), generateId: () => `id${++idCount}` };
  return importPhotos(services, await photoSource.pickFromLibrary(), savePhoto, context);
}

function queuePhotos(...fileNames) {
  fileNames.forEach((fileName) => photoSource.queuePhoto(fileName));
}

test.each([
  [8064, 6048, '4096x3072', '480x360'],
  [3000, 6000, '2048x4096', '240x480'],
  [320, 200, '320x200', '320x200'],
  [16384, 2, '4096x1', '480x1'],
])('a %d by %d image is stored at %s with a %s thumbnail', async (width, height, photoSize, thumbnailSize) => {
  photoSource.queuePhoto('a.heic', { content: createFakeImage('engine', width, height) });

  await runImport();

  expect(await fileStore.readText('photos/id1.jpg')).toBe(`image ${photoSize} engine`);
  expect(await fileStore.readText('thumbnails/id1.jpg')).toBe(`image ${thumbnailSize} engine`);
});

test('takenAt is the capture time of the file', async () => {
  photoSource.queuePhoto('a.jpg', {
    captureTags: { DateTimeOriginal: '2019:06:01 08:30:00', OffsetTimeOriginal: '+02:00' },
  });

  await runImport();

  expect(savedPhotos[0].takenAt).toBe('2019-06-01T06:30:00.000Z');
});

test('photos without a capture time keep the order in which they were picked', async () => {
  queuePhotos('a.png', 'b.png');

  await runImport();

  expect(Date.parse(savedPhotos[1].takenAt)).toBeGreaterThan(Date.parse(savedPhotos[0].takenAt));
});

test('both files exist before the record is saved', async () => {
  queuePhotos('a.jpg');
  let pathsAtSave;

  await runImport({ savePhoto: () => (pathsAtSave = [...fileStore.files.keys()]) });

  expect(pathsAtSave).toEqual(expect.arrayContaining(['photos/id1.jpg', 'thumbnails/id1.jpg']));
});

test('an unreadable file is named and does not stop the import', async () => {
  queuePhotos('a.jpg');
  photoSource.queuePhoto('damaged.jpg', { content: 'not an image' });
  queuePhotos('c.jpg');

  expect(await runImport()).toEqual({ addedCount: 2, unreadableFileNames: ['damaged.jpg'] });
});

test('a full disk keeps the photos saved before it and no partial photo', async () => {
  queuePhotos('a.jpg', 'b.jpg', 'c.jpg');
  fileStore.failingPattern = /photos\/id2/;

  await expect(runImport()).rejects.toThrow('ENOSPC');

  expect(savedPhotos.map((photo) => photo.id)).toEqual(['id1']);
  expect(await listStoredPhotoIds(fileStore)).toEqual(['id1']);
});

test('a failed save deletes the files of its photo', async () => {
  queuePhotos('a.jpg');

  await expect(runImport({ savePhoto: () => Promise.reject(new Error('SQLITE_FULL')) })).rejects.toThrow('SQLITE_FULL');

  expect(fileStore.files.size).toBe(0);
});

test('cancelling stops after the photo in progress', async () => {
  queuePhotos('a.jpg', 'b.jpg', 'c.jpg');
  const controller = new AbortController();
  const reportProgress = ({ label }) => label === 'Adding photo 2 of 3' && controller.abort();

  const result = await runImport({ context: { signal: controller.signal, reportProgress } });

  expect(result.addedCount).toBe(2);
});
