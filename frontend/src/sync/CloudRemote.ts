import type { Database } from '../db/database';
import { clearCloudState, cloudState, lastMirroredAt, type CloudState } from '../db/syncState';
import { UserFacingError } from '../domain/errors';
import { PHOTO_DIRECTORY } from '../domain/filePaths';
import { SyncError } from '../domain/syncStatus';
import type { CloudMirror } from '../services/cloudMirror';
import type { Services } from '../services/services';
import { mirrorPhotos } from './cloudPhotos';
import { getSnapshotName, mergeSnapshot, SNAPSHOT_DIRECTORY, writeSnapshot } from './cloudSnapshots';
import type { CycleContext } from './cycleContext';

/** The library does not identify the account, but only the previous account has this device's snapshot. */
function hasAccountChanged({ deviceId, hasWrittenSnapshot }: CloudState, snapshotNames: string[]): boolean {
  return hasWrittenSnapshot && !snapshotNames.includes(getSnapshotName(deviceId));
}

/** Syncs through the iCloud container. Each device writes only its own snapshot, so files never conflict. */
export class CloudRemote {
  /** True at start, because the app may have been killed between a change and the snapshot. */
  private isSnapshotStale = true;

  constructor(
    private readonly cloud: CloudMirror,
    private readonly database: Database,
    private readonly services: Pick<Services, 'secretStore' | 'generateId'>,
  ) {}

  markSnapshotStale(): void {
    this.isSnapshotStale = true;
  }

  async runCycle(context: CycleContext): Promise<void> {
    if (!(await this.cloud.isAvailable())) throw new SyncError('cloudUnavailable', 'No iCloud account is available');
    const snapshotNames = await this.listSnapshotNames();
    const state = await this.loadState();
    const ownName = getSnapshotName(state.deviceId);
    if (hasAccountChanged(state, snapshotNames)) {
      throw new SyncError('cloudAccountChanged', `The iCloud container lacks this device's snapshot ${ownName}`);
    }

    let pendingCount = 0;
    for (const name of snapshotNames.filter((candidate) => candidate !== ownName)) {
      const path = `${SNAPSHOT_DIRECTORY}/${name}`;
      const tag = await this.cloud.requestFile(path);
      if (tag === null) pendingCount++;
      else if (tag !== state.mergedTags[name]) {
        await mergeSnapshot(this.cloud, context, path);
        state.mergedTags[name] = tag;
        await this.saveState(state);
      }
    }

    if (this.isSnapshotStale || !state.hasWrittenSnapshot) {
      await this.refreshSnapshot(context, `${SNAPSHOT_DIRECTORY}/${ownName}`);
      await this.saveState({ ...state, hasWrittenSnapshot: true });
    }
    pendingCount += await mirrorPhotos(this.cloud, context);
    if (pendingCount > 0) throw new SyncError('filesPending', `iCloud has not downloaded ${pendingCount} files yet`);
    await this.database.write((transaction) => lastMirroredAt.write(transaction, transaction.now.toISOString()));
  }

  /** Deletes every device's snapshot and the photos, unless the container belongs to another account. */
  async deleteCopy(): Promise<void> {
    const state = await this.database.read(cloudState.read);
    if (!state) return;
    if (!(await this.cloud.isAvailable())) {
      throw new UserFacingError('No iCloud account is available', 'Sign in to iCloud to delete the copy there too.');
    }
    const snapshotNames = await this.listSnapshotNames();
    const ownName = getSnapshotName(state.deviceId);
    if (!hasAccountChanged(state, snapshotNames)) {
      for (const name of await this.cloud.listNames(PHOTO_DIRECTORY)) {
        await this.cloud.deleteFile(`${PHOTO_DIRECTORY}/${name}`);
      }
      // This device's snapshot goes last, so that a failed deletion can be repeated.
      for (const name of [...snapshotNames.filter((candidate) => candidate !== ownName), ownName]) {
        await this.cloud.deleteFile(`${SNAPSHOT_DIRECTORY}/${name}`);
      }
    }
    await this.database.write(clearCloudState);
  }

  private async listSnapshotNames(): Promise<string[]> {
    return (await this.cloud.listNames(SNAPSHOT_DIRECTORY)).filter((name) => name.endsWith('.json'));
  }

  /**
   * The device id counts only while the database and the secret store agree on it. A phone that was restored from
   * another has only the database's, and a reinstalled app only the store's; neither may overwrite that snapshot.
   */
  private async loadState(): Promise<CloudState> {
    const { secretStore, generateId } = this.services;
    const storedState = await this.database.read(cloudState.read);
    if (storedState && storedState.deviceId === (await secretStore.readSecret('cloudDeviceId'))) return storedState;

    const state = { deviceId: generateId(), hasWrittenSnapshot: false, mergedTags: {} };
    await secretStore.writeSecret('cloudDeviceId', state.deviceId);
    await this.saveState(state);
    return state;
  }

  private saveState(state: CloudState): Promise<void> {
    return this.database.write((transaction) => cloudState.write(transaction, state));
  }

  private async refreshSnapshot(context: CycleContext, path: string): Promise<void> {
    // Cleared first, so that a change during the write marks it again.
    this.isSnapshotStale = false;
    try {
      await writeSnapshot(this.cloud, context, path);
    } catch (error) {
      this.isSnapshotStale = true;
      throw error;
    }
  }
}
