import axios from 'axios';

import { createSyncApi } from './syncApi';

const TOKEN = 'a'.repeat(64);

let adapter, fileTransfer, api;

beforeEach(() => {
  adapter = axios.defaults.adapter = jest.fn();
  fileTransfer = { uploadFile: jest.fn(), downloadFile: jest.fn() };
  api = createSyncApi({ baseUrl: 'fake://server/prefix/', token: TOKEN, fileTransfer });
});

test.each([
  [401, 'disconnected'],
  [403, 'disconnected'],
  [429, 'serverError'],
  [503, 'serverError'],
  [507, 'quotaExceeded'],
])('reports status %d as %s', async (status, failure) => {
  adapter.mockResolvedValue({ status, data: '' });
  await expect(api.pushRecords([])).rejects.toMatchObject({ failure });
});

test("reports a captive portal's page as unreachable", async () => {
  adapter.mockResolvedValue({ status: 200, data: '<html>Sign in to the Wi-Fi</html>' });
  await expect(api.pushRecords([])).rejects.toMatchObject({ failure: 'unreachable' });
});

test('takes a 403 from deleteSpace as already deleted', async () => {
  adapter.mockResolvedValue({ status: 403, data: '' });
  await expect(api.deleteSpace()).resolves.toBeUndefined();
});

test('uploads under a baseUrl with a path and a trailing slash', async () => {
  fileTransfer.uploadFile.mockResolvedValue(204);
  await api.uploadPhoto('photo-1', 'file:///photo-1.jpg');
  expect(fileTransfer.uploadFile.mock.calls[0][0]).toMatchObject({
    url: 'fake://server/prefix/media/photo-1',
    headers: { Authorization: `Bearer ${TOKEN}`, 'Content-Type': 'image/jpeg' },
  });
});

describe('the timeout', () => {
  const waitForAbort = ({ signal }) => new Promise((_, reject) => signal.addEventListener('abort', reject));

  async function measureTimeUntilFailure(request) {
    const failureTime = request.catch(() => Date.now());
    await jest.runAllTimersAsync();
    return failureTime;
  }

  beforeEach(() => jest.useFakeTimers({ now: 0 }));
  afterEach(() => jest.useRealTimers());

  test('ends an unanswered request after 10 s', async () => {
    adapter.mockImplementation(waitForAbort);
    expect(await measureTimeUntilFailure(api.pullRecords(undefined))).toBe(10_000);
  });

  test('ends a transfer 10 s after its last progress', async () => {
    fileTransfer.uploadFile.mockImplementation((request) => {
      for (const delayMs of [9000, 18_000]) setTimeout(request.onProgress, delayMs);
      return waitForAbort(request);
    });
    expect(await measureTimeUntilFailure(api.uploadPhoto('photo-1', 'file:///photo-1.jpg'))).toBe(28_000);
  });
});
