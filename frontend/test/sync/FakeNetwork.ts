import axios, { type InternalAxiosRequestConfig } from 'axios';

import type { FileStore } from '../../src/services/fileStore';
import type { FileTransfer, TransferRequest } from '../../src/services/fileTransfer';
import type { TestServer } from './TestServer';

/** `route` is a method and a path, such as "GET /sync/pull". Throwing drops the request or the response. */
type NetworkHook = (route: string) => unknown;

const networks: FakeNetwork[] = [];

axios.defaults.adapter = async (config: InternalAxiosRequestConfig) => {
  const network = networks.find(({ baseUrl }) => baseUrl === config.baseURL);
  if (!network) throw new Error(`No FakeNetwork has baseUrl ${config.baseURL}`);
  const { method = 'get', headers, data } = config;
  const response = await network.sendRequest(method.toUpperCase(), axios.getUri(config), headers.toJSON(), data);
  return { status: response.status, statusText: '', data: response.body.toString(), headers: {}, config };
};

/** One device's connection to `server`, for both axios and file transfers. */
export class FakeNetwork implements FileTransfer {
  readonly baseUrl = `fake://network-${networks.push(this)}`;
  readonly requestedRoutes: string[] = [];
  isOnline = true;
  onRequest: NetworkHook | null = null;
  onResponse: NetworkHook | null = null;

  constructor(
    private readonly server: TestServer,
    private readonly fileStore: FileStore,
  ) {}

  async sendRequest(method: string, url: string, headers: Record<string, string>, payload?: string | Buffer) {
    const pathWithQuery = url.slice(this.baseUrl.length);
    const route = `${method} ${pathWithQuery.split('?')[0]}`;
    this.requestedRoutes.push(route);
    if (!this.isOnline) throw new Error('Network Error');
    await this.onRequest?.(route);
    const response = await this.server.sendRequest(method, pathWithQuery, headers, payload);
    await this.onResponse?.(route);
    return response;
  }

  async uploadFile({ url, headers, fileUri }: TransferRequest) {
    const content = Buffer.from(await this.fileStore.readBytes(fileUri));
    return (await this.sendRequest('PUT', url, headers, content)).status;
  }

  async downloadFile({ url, headers, fileUri }: TransferRequest) {
    await this.fileStore.writeFile(fileUri, 'partial');
    const { status, body } = await this.sendRequest('GET', url, headers);
    if (status !== 200) throw new Error(`Unable to download a file: response has status ${status}`);
    await this.fileStore.writeFile(fileUri, body);
  }
}

/** Returns a hook that drops the routes that match `pattern`. */
export function dropRoutes(pattern: RegExp): NetworkHook {
  return (route) => {
    if (pattern.test(route)) throw new Error('Network Error');
  };
}
