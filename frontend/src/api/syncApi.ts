import { pullResponseSchema, pushResponseSchema, type PullResponse, type PushResponse } from '@fendertag/protocol';
import axios, { type AxiosRequestConfig, type AxiosResponse } from 'axios';
import type { z } from 'zod';

import { SyncError, type SyncFailure } from '../domain/syncStatus';
import type { FileTransfer } from '../services/fileTransfer';
import { runWithIdleTimeout, type RequestControl } from './idleTimeout';

/** The sync server's routes. Every function rejects with a `SyncError`. */
export interface SyncApi {
  /** Takes each record as JSON, which the caller needs anyway to size the batch. */
  pushRecords: (recordJsons: string[]) => Promise<PushResponse>;
  pullRecords: (since: string | undefined) => Promise<PullResponse>;
  hasPhoto: (photoId: string) => Promise<boolean>;
  uploadPhoto: (photoId: string, fileUri: string) => Promise<void>;
  downloadPhoto: (photoId: string, fileUri: string) => Promise<void>;
  deleteSpace: () => Promise<void>;
}

interface SyncApiOptions {
  baseUrl: string;
  token: string;
  fileTransfer: FileTransfer;
  signal?: AbortSignal;
}

const FAILURES_BY_STATUS: Partial<Record<number, SyncFailure>> = {
  401: 'disconnected',
  403: 'disconnected',
  413: 'tooLarge',
  507: 'quotaExceeded',
};

function assertSuccess(status: number): void {
  if (status >= 200 && status < 300) return;
  throw new SyncError(FAILURES_BY_STATUS[status] ?? 'serverError', `The sync server answered with status ${status}`);
}

function parseResponse<Body>(schema: z.ZodType<Body>, { status, data }: AxiosResponse<unknown>): Body {
  assertSuccess(status);
  const result = schema.safeParse(data);
  if (result.success) return result.data;
  // A captive portal answers every request with its own page.
  throw new SyncError('unreachable', 'The response body is not a sync message', { cause: result.error });
}

export function createSyncApi({ baseUrl, token, fileTransfer, signal }: SyncApiOptions): SyncApi {
  const headers = { Authorization: `Bearer ${token}` };
  const client = axios.create({ baseURL: baseUrl, headers, validateStatus: null });
  const getPhotoUrl = (photoId: string) => client.getUri({ url: `/media/${photoId}` });

  async function runRequest<Result>(send: (control: RequestControl) => Promise<Result>): Promise<Result> {
    try {
      return await runWithIdleTimeout(signal, send);
    } catch (error) {
      throw new SyncError('unreachable', 'The request to the sync server did not complete', { cause: error });
    }
  }

  function sendRequest(config: AxiosRequestConfig): Promise<AxiosResponse<unknown>> {
    return runRequest(({ signal: requestSignal, onProgress }) =>
      client.request({
        ...config,
        signal: requestSignal,
        onUploadProgress: onProgress,
        onDownloadProgress: onProgress,
      }),
    );
  }

  return {
    async pushRecords(recordJsons) {
      const response = await sendRequest({
        method: 'POST',
        url: '/sync/push',
        headers: { 'Content-Type': 'application/json' },
        data: `{"records":[${recordJsons.join(',')}]}`,
        // The default transform parses a string body only to validate it.
        transformRequest: [],
      });
      return parseResponse(pushResponseSchema, response);
    },

    async pullRecords(since) {
      return parseResponse(pullResponseSchema, await sendRequest({ url: '/sync/pull', params: { since } }));
    },

    async hasPhoto(photoId) {
      const { status } = await sendRequest({ method: 'HEAD', url: getPhotoUrl(photoId) });
      if (status === 404) return false;
      assertSuccess(status);
      return true;
    },

    async uploadPhoto(photoId, fileUri) {
      const request = { url: getPhotoUrl(photoId), headers: { ...headers, 'Content-Type': 'image/jpeg' }, fileUri };
      assertSuccess(await runRequest((control) => fileTransfer.uploadFile({ ...request, ...control })));
    },

    downloadPhoto: (photoId, fileUri) =>
      runRequest((control) => fileTransfer.downloadFile({ url: getPhotoUrl(photoId), headers, fileUri, ...control })),

    async deleteSpace() {
      const { status } = await sendRequest({ method: 'DELETE', url: '/sync/space' });
      // 403 means that the space is already deleted.
      if (status !== 403) assertSuccess(status);
    },
  };
}
