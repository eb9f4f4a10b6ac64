import { Mutex } from 'async-mutex';

import { createSyncApi, type SyncApi } from '../api/syncApi';
import type { Database } from '../db/database';
import { getLastPhotoSequence } from '../db/photoQueue';
import { clearCloudState, clearServerState, isSyncEnabled, readSyncProgress } from '../db/syncState';
import { encodeToken, TOKEN_BYTE_COUNT } from '../domain/pairingCode';
import { SyncError, type LoopName, type SyncStatus } from '../domain/syncStatus';
import type { Services } from '../services/services';
import { CloudRemote } from './CloudRemote';
import type { CycleContext } from './cycleContext';
import { runPhotoCycle } from './photoCycle';
import { runRecordCycle } from './recordCycle';
import { SyncLoop } from './SyncLoop';

export type EngineServices = Pick<
  Services,
  'syncBaseUrl' | 'cloudMirror' | 'secretStore' | 'fileStore' | 'fileTransfer' | 'generateId' | 'generateRandomBytes'
>;

const PUSH_DELAY_MS = 2000;
/** Longer, because a snapshot holds every record. */
const SNAPSHOT_DELAY_MS = 20_000;

const IDLE_STATE = { isRunning: false, failure: null };
const IDLE_LOOP_STATES: SyncStatus['loops'] = { records: IDLE_STATE, photos: IDLE_STATE, cloud: IDLE_STATE };

/** Runs the sync loops while sync is both on and allowed, and carries out the commands of the sync screens. */
export class SyncEngine {
  private readonly commandMutex = new Mutex();
  private readonly loops = new Map<LoopName, SyncLoop>();
  private readonly cloudRemote: CloudRemote | null;
  private loopStates = IDLE_LOOP_STATES;
  private isAllowed = false;

  /** `onStatusChange` receives null while sync is off. */
  constructor(
    private readonly database: Database,
    private readonly services: EngineServices,
    private readonly onStatusChange: (status: SyncStatus | null) => void,
  ) {
    this.cloudRemote = services.cloudMirror && new CloudRemote(services.cloudMirror, database, services);
  }

  /** While sync is not allowed, as without Pro, it pauses and keeps its outbox. */
  setAllowed(isAllowed: boolean): Promise<void> {
    return this.runCommand(async () => {
      this.isAllowed = isAllowed;
    });
  }

  handleCommit(): void {
    this.cloudRemote?.markSnapshotStale();
    this.loops.get('records')?.requestCycle(PUSH_DELAY_MS);
    this.loops.get('cloud')?.requestCycle(SNAPSHOT_DELAY_MS);
    if (this.loops.size > 0) void this.publishStatus();
  }

  /** Starts a cycle in each loop, except one that a failure has stopped. */
  requestSync(): void {
    this.loops.forEach((loop) => loop.requestCycle());
  }

  /** Like `requestSync`, but it also restarts a stopped loop and resets the backoff. */
  restartSync(): Promise<void> {
    return this.runCommand(async () => {});
  }

  enableSync(): Promise<void> {
    return this.runCommand(async () => {
      const { syncBaseUrl, secretStore } = this.services;
      if (syncBaseUrl && !(await secretStore.readSecret('syncToken'))) await this.storeToken(this.generateToken());
      await this.saveEnabled(true);
    });
  }

  disableSync(): Promise<void> {
    return this.runCommand(() => this.saveEnabled(false));
  }

  /** Merges this device's records with those of the space of `token`. */
  joinSpace(token: string): Promise<void> {
    return this.runCommand(async () => {
      await this.storeToken(token);
      await this.saveEnabled(true);
    });
  }

  createSpace(): Promise<void> {
    return this.joinSpace(this.generateToken());
  }

  /** Compares every record with the server's copy again, those that were set aside included. */
  resyncRecords(): Promise<void> {
    return this.runCommand(() => this.database.write(clearServerState));
  }

  /** Accepts the current iCloud account after a change. */
  resumeCloud(): Promise<void> {
    return this.runCommand(() => this.database.write(clearCloudState));
  }

  /** Erases the server's and iCloud's copies, keeps this device's, and turns sync off. */
  deleteSyncedData(): Promise<void> {
    return this.runCommand(async () => {
      const { syncBaseUrl, secretStore } = this.services;
      if (syncBaseUrl && (await secretStore.readSecret('syncToken'))) {
        await (await this.createApi(syncBaseUrl)).deleteSpace();
      }
      await this.cloudRemote?.deleteCopy();
      await this.saveEnabled(false);
      await secretStore.deleteSecret('syncToken');
    });
  }

  /** Stops the loops for the duration of `command`, so that no cycle mixes two spaces. */
  private runCommand(command: () => Promise<void>): Promise<void> {
    return this.commandMutex.runExclusive(async () => {
      await Promise.all([...this.loops.values()].map((loop) => loop.stop()));
      this.loops.clear();
      this.loopStates = IDLE_LOOP_STATES;
      try {
        await command();
      } finally {
        if (this.isAllowed && (await this.database.read(isSyncEnabled.read))) this.startLoops();
        await this.publishStatus();
      }
    });
  }

  private startLoops(): void {
    const { cloudRemote } = this;
    const { syncBaseUrl } = this.services;
    if (syncBaseUrl) {
      this.addLoop('records', async (context) =>
        this.syncRecords(await this.createApi(syncBaseUrl, context.signal), context),
      );
      this.addLoop('photos', async (context) =>
        runPhotoCycle(await this.createApi(syncBaseUrl, context.signal), context),
      );
    }
    if (cloudRemote) this.addLoop('cloud', (context) => cloudRemote.runCycle(context));
    this.requestSync();
  }

  private addLoop(name: LoopName, runCycle: (context: CycleContext) => Promise<void>): void {
    const { database, services } = this;
    const onProgress = () => void this.publishStatus();
    const loop = new SyncLoop(
      (signal) => runCycle({ database, fileStore: services.fileStore, signal, onProgress }),
      (state) => {
        this.loopStates = { ...this.loopStates, [name]: state };
        onProgress();
      },
    );
    this.loops.set(name, loop);
  }

  private async syncRecords(api: SyncApi, context: CycleContext): Promise<void> {
    const previousSequence = await this.database.read(getLastPhotoSequence);
    await runRecordCycle(api, context);
    const hasEnqueuedPhotos = (await this.database.read(getLastPhotoSequence)) > previousSequence;
    const hasRecovered = this.loopStates.records.failure !== null;
    if (hasEnqueuedPhotos || hasRecovered) this.loops.get('photos')?.requestCycle();
  }

  private async createApi(baseUrl: string, signal?: AbortSignal): Promise<SyncApi> {
    const token = await this.services.secretStore.readSecret('syncToken');
    if (!token) throw new SyncError('disconnected', 'Sync is on, but the secret store has no syncToken');
    return createSyncApi({ baseUrl, token, fileTransfer: this.services.fileTransfer, signal });
  }

  private generateToken(): string {
    return encodeToken(this.services.generateRandomBytes(TOKEN_BYTE_COUNT));
  }

  private async storeToken(token: string): Promise<void> {
    await this.database.write(clearServerState);
    await this.services.secretStore.writeSecret('syncToken', token);
  }

  private saveEnabled(isEnabled: boolean): Promise<void> {
    return this.database.write((transaction) => isSyncEnabled.write(transaction, isEnabled));
  }

  private async publishStatus(): Promise<void> {
    const loops = this.loopStates;
    try {
      const progress = await this.database.read(readSyncProgress);
      this.onStatusChange(progress && { ...progress, loops });
    } catch (error) {
      console.error('Reading the sync status failed', error);
    }
  }
}
