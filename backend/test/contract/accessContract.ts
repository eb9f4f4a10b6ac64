import { buildRecord, createSpaceClient, LATER } from '../spaceClient';

const ROUTES = [
  ['POST', '/sync/push'],
  ['GET', '/sync/pull'],
  ['PUT', '/media/photo-1'],
  ['GET', '/media/photo-1'],
  ['HEAD', '/media/photo-1'],
  ['DELETE', '/sync/space'],
];

export function describeAccessContract(startServer) {
  describe('access', () => {
    let client;
    let otherClient;

    beforeEach(async () => {
      const serverUrl = await startServer();
      client = createSpaceClient(serverUrl);
      otherClient = createSpaceClient(serverUrl);
      await client.pushRecords([buildRecord()]);
      await client.putMedia('photo-1', 'jpeg');
    });

    test('answers /health without a token', async () => {
      const response = await client.sendRequest('GET', '/health', undefined, { authorization: '' });
      expect(response).toMatchObject({ status: 200, body: { status: 'ok' } });
    });

    test.each(ROUTES)('answers %s %s without a token with 401', async (method, path) => {
      expect((await client.sendRequest(method, path, undefined, { authorization: '' })).status).toBe(401);
    });

    test.each([
      ['63 characters', `Bearer ${'a'.repeat(63)}`],
      ['non-hexadecimal characters', `Bearer ${'g'.repeat(64)}`],
      ['another scheme', `Basic ${'a'.repeat(64)}`],
    ])('answers a token with %s with 401', async (_description, authorization) => {
      expect((await client.sendRequest('GET', '/sync/pull', undefined, { authorization })).status).toBe(401);
    });

    test.each(ROUTES)('answers %s %s with 403 after the space is deleted', async (method, path) => {
      await client.deleteSpace();
      expect((await client.sendRequest(method, path)).status).toBe(403);
    });

    test("returns none of another space's records", async () => {
      await otherClient.pushRecords([buildRecord({ id: 'own' })]);
      expect(await otherClient.pullRecords()).toMatchObject([{ id: 'own' }]);
    });

    test("returns none of another space's photos", async () => {
      expect((await otherClient.getMedia('photo-1')).status).toBe(404);
    });

    test('keeps a space intact when another writes the same ids and is deleted', async () => {
      await otherClient.pushRecords([buildRecord({ updatedAt: LATER })]);
      await otherClient.putMedia('photo-1', 'other');
      await otherClient.deleteSpace();
      expect(await client.pullRecords()).toEqual([buildRecord()]);
      expect(String((await client.getMedia('photo-1')).body)).toBe('jpeg');
    });

    test('forbids caching of responses', async () => {
      expect((await client.getMedia('photo-1')).headers.get('cache-control')).toBe('no-store');
    });
  });
}
