import { randomBytes } from 'node:crypto';

import type { PullResponse, SyncRecord } from '@fendertag/protocol';

export const EARLIER = '2027-01-07T11:00:00.000Z';
export const LATER = '2027-01-07T13:00:00.000Z';

export function buildRecord(overrides: Partial<SyncRecord> = {}): SyncRecord {
  return {
    type: 'part',
    id: 'part-1',
    schemaVersion: 1,
    updatedAt: '2027-01-07T12:00:00.000Z',
    changeId: 'change-1',
    isTombstone: false,
    data: { name: 'Alternator' },
    ...overrides,
  };
}

export function buildRecords(count: number, idPrefix = 'part', overrides: Partial<SyncRecord> = {}): SyncRecord[] {
  return Array.from({ length: count }, (_, index) => buildRecord({ id: `${idPrefix}-${index}`, ...overrides }));
}

/** An HTTP client for one space, a new one unless `token` is given. */
export function createSpaceClient(serverUrl: string, token = randomBytes(32).toString('hex')) {
  async function sendRequest(method: string, path: string, body?: BodyInit, headers: Record<string, string> = {}) {
    const options = { method, body, duplex: 'half', headers: { authorization: `Bearer ${token}`, ...headers } };
    const response = await fetch(serverUrl + path, options);
    const content = Buffer.from(await response.arrayBuffer());
    const isJson = content.length > 0 && response.headers.get('content-type')?.includes('json');
    return { status: response.status, headers: response.headers, body: isJson ? JSON.parse(String(content)) : content };
  }

  const pushText = (text: string) => sendRequest('POST', '/sync/push', text, { 'content-type': 'application/json' });

  async function pullPage(since?: string): Promise<PullResponse> {
    const { status, body } = await sendRequest('GET', since ? `/sync/pull?since=${since}` : '/sync/pull');
    if (status !== 200) throw new Error(`GET /sync/pull answered ${status}`);
    return body;
  }

  async function pullRecords(since?: string): Promise<SyncRecord[]> {
    const page = await pullPage(since);
    return page.hasMore ? page.records.concat(await pullRecords(page.nextSince)) : page.records;
  }

  return {
    token,
    sendRequest,
    pushText,
    pushRecords: (records: unknown[]) => pushText(JSON.stringify({ records })),
    pullPage,
    pullRecords,
    putMedia: (id: string, body: BodyInit) =>
      sendRequest('PUT', `/media/${id}`, body, { 'content-type': 'image/jpeg' }),
    getMedia: (id: string) => sendRequest('GET', `/media/${id}`),
    deleteSpace: () => sendRequest('DELETE', '/sync/space'),
  };
}
