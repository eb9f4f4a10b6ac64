import { buildRecord, createSpaceClient, LATER } from '../spaceClient';

export function describeLimitContract(startServer) {
  describe('rate limits', () => {
    const requestPull = (client) => client.sendRequest('GET', '/sync/pull');

    test('answers a request over requestsPerMinute with 429 and retry-after', async () => {
      const client = createSpaceClient(await startServer({ requestsPerMinute: 1 }));
      await requestPull(client);
      const { status, headers } = await requestPull(client);
      expect([status, headers.has('retry-after')]).toEqual([429, true]);
    });

    test('counts requests by the client address that a trusted proxy forwards', async () => {
      const client = createSpaceClient(await startServer({ requestsPerMinute: 1 }));
      await requestPull(client);
      const response = await client.sendRequest('GET', '/sync/pull', undefined, { 'x-forwarded-for': '192.0.2.1' });
      expect(response.status).toBe(200);
    });

    test('applies newSpacesPerHour to new spaces only', async () => {
      const serverUrl = await startServer({ newSpacesPerHour: 1 });
      const existingClient = createSpaceClient(serverUrl);
      await requestPull(existingClient);
      const responses = [await requestPull(createSpaceClient(serverUrl)), await requestPull(existingClient)];
      expect(responses).toMatchObject([{ status: 429 }, { status: 200 }]);
    });
  });

  describe('a quota of 1,000 bytes', () => {
    const largeRecord = buildRecord({ data: { notes: 'x'.repeat(600) } });
    const largePhoto = 'x'.repeat(700);
    let client;
    beforeEach(async () => (client = createSpaceClient(await startServer({ spaceQuotaBytes: 1000 }))));

    test('answers a push over it with 507 and stores none of the batch', async () => {
      const { status } = await client.pushRecords([largeRecord, { ...largeRecord, id: 'part-2' }]);
      await client.pushRecords([buildRecord({ id: 'small' })]);
      expect([status, await client.pullRecords()]).toMatchObject([507, [{ id: 'small' }]]);
    });

    test('counts records and photos together', async () => {
      await client.pushRecords([largeRecord]);
      const { status } = await client.putMedia('photo-1', largePhoto);
      expect([status, (await client.getMedia('photo-1')).status]).toEqual([507, 404]);
    });

    test('counts only the latest version of a record', async () => {
      await client.pushRecords([largeRecord]);
      expect((await client.pushRecords([{ ...largeRecord, updatedAt: LATER }])).status).toBe(200);
    });

    test('counts a repeated upload once', async () => {
      await client.putMedia('photo-1', largePhoto);
      expect((await client.putMedia('photo-1', largePhoto)).status).toBe(204);
    });

    test('frees the bytes of a permanently deleted photo', async () => {
      await client.putMedia('photo-1', largePhoto);
      await client.pushRecords([buildRecord({ type: 'photo', id: 'photo-1', isTombstone: true, data: null })]);
      expect((await client.putMedia('photo-2', largePhoto)).status).toBe(204);
    });
  });
}
