import { randomBytes } from 'node:crypto';

import { buildRecord, createSpaceClient, EARLIER } from '../spaceClient';

const MEBIBYTE = 1024 * 1024;

export function describeMediaContract(startServer) {
  describe('media', () => {
    const photo = buildRecord({ type: 'photo', id: 'photo-1' });
    let client;
    beforeEach(async () => (client = createSpaceClient(await startServer())));

    test('returns the bytes of a 25 MiB photo', async () => {
      const content = randomBytes(25 * MEBIBYTE);
      await client.putMedia('photo-1', content);
      expect(content.equals((await client.getMedia('photo-1')).body)).toBe(true);
    });

    test('answers HEAD with the type and size', async () => {
      await client.putMedia('photo-1', 'jpeg');
      const { headers } = await client.sendRequest('HEAD', '/media/photo-1');
      expect([headers.get('content-type'), headers.get('content-length')]).toEqual(['image/jpeg', '4']);
    });

    test.each(['GET', 'HEAD'])('answers %s of an unknown photo with 404', async (method) => {
      expect((await client.sendRequest(method, '/media/photo-1')).status).toBe(404);
    });

    test.each([
      ['a content-length', (content) => content],
      ['chunked encoding', (content) => new Blob([content]).stream()],
    ])('refuses a photo over 25 MiB that is sent with %s', async (_description, createBody) => {
      const response = await client.putMedia('photo-1', createBody(Buffer.alloc(25 * MEBIBYTE + 1)));
      expect([response.status, (await client.getMedia('photo-1')).status]).toEqual([413, 404]);
    });

    test('deletes the file of a permanently deleted photo', async () => {
      await client.putMedia('photo-1', 'jpeg');
      await client.pushRecords([{ ...photo, isTombstone: true, data: null }]);
      expect((await client.getMedia('photo-1')).status).toBe(404);
    });

    test('keeps the file when its tombstone loses', async () => {
      await client.pushRecords([photo]);
      await client.putMedia('photo-1', 'jpeg');
      await client.pushRecords([{ ...photo, isTombstone: true, data: null, updatedAt: EARLIER }, buildRecord()]);
      expect((await client.getMedia('photo-1')).status).toBe(200);
    });
  });
}
