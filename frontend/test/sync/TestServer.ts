import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request as createRequest } from 'node:http';
import { buffer } from 'node:stream/consumers';

import { hashToken } from '@fendertag/backend/src/authentication';
import { createInMemoryApp } from '@fendertag/dev/server/createInMemoryApp';
import { InMemoryMediaStore } from '@fendertag/dev/server/InMemoryMediaStore';
import { InMemorySpaceStore } from '@fendertag/dev/server/InMemorySpaceStore';
import type { SyncRecord } from '@fendertag/protocol';

export const TOKEN = '0123456789abcdef'.repeat(4);
const HEADERS = { authorization: `Bearer ${TOKEN}` };

const openServers = new Set<TestServer>();
afterEach(() => Promise.all([...openServers].map((server) => server.close())));

/** The in-memory server on a loopback port until the test ends, with direct access to the space of `TOKEN`. */
export class TestServer {
  readonly limits = { requestsPerMinute: Number.MAX_SAFE_INTEGER, newSpacesPerHour: 1000, spaceQuotaBytes: Infinity };
  private readonly spaceStore = new InMemorySpaceStore();
  private readonly mediaStore = new InMemoryMediaStore();
  private readonly app = createInMemoryApp({
    spaceStore: this.spaceStore,
    mediaStore: this.mediaStore,
    limits: this.limits,
  });

  private readonly url = this.app.listen({ host: '127.0.0.1', port: 0 });

  constructor() {
    openServers.add(this);
  }

  async close() {
    openServers.delete(this);
    await this.url;
    await this.app.close();
  }

  async sendRequest(method: string, path: string, headers: Record<string, string>, payload?: string | Buffer) {
    const url = (await this.url) + path;
    if (!openServers.has(this)) throw new Error('The TestServer is closed');
    const [response] = await once(createRequest(url, { method, headers, agent: false }).end(payload), 'response');
    return { status: response.statusCode, body: await buffer(response) };
  }

  getSpace() {
    return this.spaceStore.createSpace(hashToken(TOKEN));
  }

  async pushRecords(records: SyncRecord[]) {
    await this.sendRequest(
      'POST',
      '/sync/push',
      { ...HEADERS, 'content-type': 'application/json' },
      JSON.stringify({ records }),
    );
  }

  /** Returns the first page of records, or those of `type` in it. */
  async listRecords(type?: string): Promise<SyncRecord[]> {
    const { body } = await this.sendRequest('GET', '/sync/pull', HEADERS);
    const { records } = JSON.parse(body.toString());
    return records.filter((record: SyncRecord) => !type || record.type === type);
  }

  async deleteSpace() {
    await this.sendRequest('DELETE', '/sync/space', HEADERS);
  }

  /** Replaces the space with `records` and no photos under a new epoch, as restoring a backup does. */
  async restoreSpace(records: SyncRecord[]) {
    const space = await this.getSpace();
    await this.mediaStore.deleteAllMedia(space);
    await this.spaceStore.lockSpace(space, async (transaction) => {
      await transaction.deleteContents();
      await transaction.upsertRecords(
        records.map((record) => ({ ...record, json: JSON.stringify(record) })),
        1,
      );
      await transaction.updateSpace({ epoch: randomUUID(), lastStoredAtMs: records.length });
    });
  }
}
