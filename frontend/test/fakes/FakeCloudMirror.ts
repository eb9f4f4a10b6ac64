import { createHash } from 'node:crypto';

import type { CloudMirror } from '../../src/services/cloudMirror';
import type { FileStore } from '../../src/services/fileStore';

/** One device's view of `container`, which the devices of an iCloud account share. Null is signed out. */
export class FakeCloudMirror implements CloudMirror {
  /** The paths that are listed, but not downloaded to this device. */
  pendingPattern: RegExp | null = null;
  readonly writtenPaths: string[] = [];

  constructor(
    public container: FileStore | null,
    private readonly fileStore: FileStore,
  ) {}

  isAvailable = async () => this.container !== null;
  listNames = async (directoryPath: string) => this.requireContainer().listNames(directoryPath);
  readText = async (path: string) => this.requireContainer().readText(path);
  deleteFile = async (path: string) => this.requireContainer().deleteFile(path);
  writeText = (path: string, text: string) => this.writeFile(path, text);
  copyToCloud = async (sourceUri: string, path: string) =>
    this.writeFile(path, await this.fileStore.readBytes(sourceUri));

  async requestFile(path: string) {
    const container = this.requireContainer();
    if (this.pendingPattern?.test(path) || (await container.getSize(path)) === null) return null;
    return createHash('sha256')
      .update(await container.readBytes(path))
      .digest('hex');
  }

  async copyFromCloud(path: string, targetUri: string) {
    if ((await this.fileStore.getSize(targetUri)) !== null) throw new Error(`File ${targetUri} already exists`);
    await this.fileStore.writeFile(targetUri, await this.requireContainer().readBytes(path));
  }

  private async writeFile(path: string, content: string | Uint8Array) {
    await this.requireContainer().writeFile(path, content);
    this.writtenPaths.push(path);
  }

  private requireContainer(): FileStore {
    if (!this.container) throw new Error('No iCloud account is signed in');
    return this.container;
  }
}
