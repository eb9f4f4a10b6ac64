import type { Sharer } from '../../src/services/sharer';

export class FakeSharer implements Sharer {
  sharedFiles: { path: string; fileName: string; mimeType: string }[] = [];

  shareFile = async (path: string, mimeType: string) => {
    this.sharedFiles.push({ path, fileName: path.slice(path.lastIndexOf('/') + 1), mimeType });
  };
}
