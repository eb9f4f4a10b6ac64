import { pullResponseSchema } from '@fendertag/protocol';

import { buildRecord, buildRecords, createSpaceClient, EARLIER, LATER } from '../spaceClient';

export function describeRecordContract(startServer) {
  describe('push and pull', () => {
    let client;
    beforeEach(async () => (client = createSpaceClient(await startServer())));

    test('returns a pushed record unchanged', async () => {
      await client.pushRecords([buildRecord()]);
      expect(pullResponseSchema.parse(await client.pullPage())).toMatchObject({
        records: [buildRecord()],
        hasMore: false,
      });
    });

    test('answers a push and a pull with the same epoch', async () => {
      const { body } = await client.pushRecords([]);
      expect(body).toEqual({ epoch: (await client.pullPage()).epoch, rejected: [] });
    });

    test.each([
      [EARLIER, LATER],
      [LATER, EARLIER],
    ])('keeps the later updatedAt when %s is pushed before %s', async (...timestamps) => {
      for (const updatedAt of timestamps) await client.pushRecords([buildRecord({ updatedAt })]);
      expect(await client.pullRecords()).toMatchObject([{ updatedAt: LATER }]);
    });

    test.each([
      ['a', 'B'],
      ['B', 'a'],
    ])('breaks a tie by byte order when changeId %s is pushed before %s', async (...changeIds) => {
      for (const changeId of changeIds) await client.pushRecords([buildRecord({ changeId })]);
      expect(await client.pullRecords()).toMatchObject([{ changeId: 'a' }]);
    });

    test('does not clamp a future updatedAt', async () => {
      await client.pushRecords([buildRecord({ updatedAt: '2099-01-01T00:00:00.000Z' })]);
      expect(await client.pullRecords()).toMatchObject([{ updatedAt: '2099-01-01T00:00:00.000Z' }]);
    });

    test('keeps a tombstone over an older record', async () => {
      await client.pushRecords([buildRecord({ isTombstone: true, data: null, updatedAt: LATER })]);
      await client.pushRecords([buildRecord()]);
      expect(await client.pullRecords()).toMatchObject([{ isTombstone: true, data: null }]);
    });

    test('returns a late push of an old edit after the cursor', async () => {
      await client.pushRecords(buildRecords(500));
      const { nextSince } = await client.pullPage();
      await client.pushRecords([buildRecord({ id: 'old-edit', updatedAt: '2001-01-01T00:00:00.000Z' })]);
      expect(await client.pullRecords(nextSince)).toMatchObject([{ id: 'old-edit' }]);
    });

    test('does not move a record past the cursor when its push is repeated', async () => {
      await client.pushRecords([buildRecord()]);
      const { nextSince } = await client.pullPage();
      await client.pushRecords([buildRecord()]);
      expect(await client.pullPage(nextSince)).toMatchObject({ records: [], nextSince, hasMore: false });
    });

    test('keeps the latest version of an id that is repeated in a batch', async () => {
      await client.pushRecords([buildRecord(), buildRecord({ updatedAt: LATER }), buildRecord({ updatedAt: EARLIER })]);
      expect(await client.pullRecords()).toMatchObject([{ updatedAt: LATER }]);
    });

    test.each(['nul \u0000', 'lone surrogate \ud83d', `'"\\{},NULL`, '🔧 Größe'])('keeps the text %j', async (name) => {
      await client.pushRecords([buildRecord({ data: { name } })]);
      expect(await client.pullRecords()).toMatchObject([{ data: { name } }]);
    });

    test('accepts a type and a schemaVersion that it does not know', async () => {
      await client.pushRecords([buildRecord({ type: 'invoice', schemaVersion: 7 })]);
      expect(await client.pullRecords()).toMatchObject([{ type: 'invoice', schemaVersion: 7 }]);
    });

    test('limits a page to 500 records', async () => {
      await client.pushRecords(buildRecords(500));
      await client.pushRecords([buildRecord({ id: 'last' })]);
      const firstPage = await client.pullPage();
      expect([firstPage.records.length, firstPage.hasMore]).toEqual([500, true]);
      expect(await client.pullPage(firstPage.nextSince)).toMatchObject({ records: [{ id: 'last' }], hasMore: false });
    });

    test('limits a page to 2 MiB of records', async () => {
      const data = { notes: 'x'.repeat(60_000) };
      for (const idPrefix of ['a', 'b']) await client.pushRecords(buildRecords(20, idPrefix, { data }));
      const firstPage = await client.pullPage();
      expect([firstPage.records.length, (await client.pullRecords(firstPage.nextSince)).length]).toEqual([34, 6]);
    });
  });
}
