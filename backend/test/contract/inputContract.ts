import { buildRecord, buildRecords, createSpaceClient } from '../spaceClient';

export function describeInputContract(startServer) {
  describe('invalid input', () => {
    let client;
    beforeEach(async () => (client = createSpaceClient(await startServer())));

    const createFieldError = (status, field) => ({ status, body: { message: expect.stringMatching(`^${field}: `) } });

    test.each([
      ['type', { type: 'part\u0000' }],
      ['id', { id: '../part' }],
      ['schemaVersion', { schemaVersion: 1.5 }],
      ['updatedAt', { updatedAt: '2027-02-30T12:00:00.000Z' }],
      ['updatedAt', { updatedAt: '2027-01-07T12:00:00Z' }],
      ['changeId', { changeId: undefined }],
      ['isTombstone', { isTombstone: 'no' }],
      ['data', { data: [] }],
      ['data', { data: null }],
      ['data', { isTombstone: true }],
    ])('rejects the %s of a record with %j and stores the others', async (field, overrides) => {
      const record = buildRecord(overrides);
      const { body } = await client.pushRecords([record, buildRecord({ id: 'valid' })]);
      expect(body.rejected).toEqual([
        { type: record.type, id: record.id, reason: expect.stringMatching(`^${field}: `) },
      ]);
      expect(await client.pullRecords()).toMatchObject([{ id: 'valid' }]);
    });

    test('rejects a record that is not an object', async () => {
      expect((await client.pushRecords([null])).body.rejected).toMatchObject([{ type: '', id: '' }]);
    });

    test('rejects a record over 64 KiB of UTF-8', async () => {
      const { body } = await client.pushRecords([buildRecord({ data: { notes: 'é'.repeat(33_000) } })]);
      expect(body.rejected).toMatchObject([{ reason: 'data: The record exceeds 65536 bytes' }]);
    });

    test('rejects a record that is nested too deeply to serialize', async () => {
      const nestedArrays = '['.repeat(200_000) + ']'.repeat(200_000);
      const text = JSON.stringify({ records: [buildRecord()] }).replace('"Alternator"', nestedArrays);
      expect((await client.pushText(text)).body.rejected).toMatchObject([{ reason: expect.stringMatching('^data: ') }]);
    });

    test.each([
      ['', 'body'],
      ['{"records":', 'body'],
      ['null', 'body'],
      ['{}', 'records'],
      ['{"records":{}}', 'records'],
    ])('answers the push body %j with a 400 that names %s', async (text, field) => {
      expect(await client.pushText(text)).toMatchObject(createFieldError(400, field));
    });

    test('answers an unknown content type with 415', async () => {
      const response = await client.sendRequest('POST', '/sync/push', '<records/>', { 'content-type': 'text/xml' });
      expect(response).toMatchObject(createFieldError(415, 'content-type'));
    });

    test('answers 501 records with 413', async () => {
      expect(await client.pushRecords(buildRecords(501))).toMatchObject(createFieldError(413, 'records'));
    });

    test('answers a push over 2 MiB with 413', async () => {
      const body = new Blob(['{"records":[]}'.padEnd(2 * 1024 * 1024 + 1)]).stream();
      expect(await client.pushText(body)).toMatchObject(createFieldError(413, 'body'));
    });

    test.each(['yesterday', '', '2027-13-01T00:00:00Z', 'a&since=b'])('answers since=%s with 400', async (since) => {
      expect(await client.sendRequest('GET', `/sync/pull?since=${since}`)).toMatchObject(
        createFieldError(400, 'since'),
      );
    });

    test.each([
      ['a path', '..%2Fphoto'],
      ['a NUL', 'photo%00'],
      ['200 characters', 'x'.repeat(200)],
    ])('answers a photoId with %s with 400', async (_description, photoId) => {
      const responses = [await client.getMedia(photoId), await client.putMedia(photoId, 'jpeg')];
      expect(responses).toMatchObject([createFieldError(400, 'photoId'), createFieldError(400, 'photoId')]);
    });

    test.each(['image/png', 'text/plain', 'application/json'])('answers a photo of type %s with 415', async (type) => {
      const response = await client.sendRequest('PUT', '/media/photo-1', '{}', { 'content-type': type });
      expect(response).toMatchObject(createFieldError(415, 'content-type'));
    });

    test('answers an empty photo with 400', async () => {
      expect(await client.putMedia('photo-1', '')).toMatchObject(createFieldError(400, 'body'));
    });
  });
}
