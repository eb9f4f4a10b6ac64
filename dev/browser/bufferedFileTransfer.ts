import type { FileStore } from '@fendertag/frontend/src/services/fileStore';
import type { FileTransfer } from '@fendertag/frontend/src/services/fileTransfer';

/** Transfers whole files through `fetch`, for a file store whose URIs are its paths. */
export function createBufferedFileTransfer(fileStore: FileStore): FileTransfer {
  return {
    async uploadFile({ url, headers, fileUri, signal }) {
      const response = await fetch(url, { method: 'PUT', headers, signal, body: await fileStore.readBytes(fileUri) });
      return response.status;
    },

    async downloadFile({ url, headers, fileUri, signal }) {
      const response = await fetch(url, { headers, signal });
      if (!response.ok) throw new Error(`GET ${url} answered ${response.status}`);
      await fileStore.writeFile(fileUri, new Uint8Array(await response.arrayBuffer()));
    },
  };
}
