import { File } from 'expo-file-system';

import type { FileTransfer } from '../fileTransfer';

export const deviceFileTransfer: FileTransfer = {
  async uploadFile({ url, fileUri, ...options }) {
    // An iOS background session waits for connectivity without reporting progress or failure.
    const { status } = await new File(fileUri).upload(url, {
      ...options,
      httpMethod: 'PUT',
      sessionType: 'foreground',
    });
    return status;
  },

  async downloadFile({ url, fileUri, ...options }) {
    await File.downloadFileAsync(url, new File(fileUri), { ...options, idempotent: true });
  },
};
