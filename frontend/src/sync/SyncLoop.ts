import { getSyncFailure, isRetryable, type LoopState, type SyncFailure } from '../domain/syncStatus';

/** How soon a device that stays open sees another's changes. */
const POLL_INTERVAL_MS = 60_000;
const FIRST_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 5 * 60_000;

/** Exponential backoff. The jitter keeps devices from retrying in step after a server outage. */
function getRetryDelayMs(failureCount: number): number {
  const maxDelayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
  return maxDelayMs * (0.5 + Math.random() / 2);
}

/** Runs one cycle at a time: on request, at an interval, and with backoff after a failure. */
export class SyncLoop {
  private readonly controller = new AbortController();
  private readonly timers = new Set<ReturnType<typeof setTimeout>>();
  private activeCycle: Promise<void> | null = null;
  private isRerunRequested = false;
  private failure: SyncFailure | null = null;
  private failureCount = 0;

  constructor(
    private readonly runCycle: (signal: AbortSignal) => Promise<void>,
    private readonly onStateChange: (state: LoopState) => void,
  ) {}

  /** Starts a cycle within `delayMs`, or when the active one ends. One cycle serves all earlier requests. */
  requestCycle(delayMs = 0): void {
    if (this.controller.signal.aborted) return;
    if (delayMs > 0) this.timers.add(setTimeout(() => this.requestCycle(), delayMs));
    else if (this.activeCycle) this.isRerunRequested = true;
    else this.activeCycle = this.executeCycle();
  }

  /** Aborts the active cycle, and resolves when it has ended. A stopped loop ignores requests. */
  async stop(): Promise<void> {
    this.controller.abort();
    this.clearRequests();
    await this.activeCycle;
  }

  private clearRequests(): void {
    this.timers.forEach((timer) => clearTimeout(timer));
    this.timers.clear();
    this.isRerunRequested = false;
  }

  private async executeCycle(): Promise<void> {
    const { signal } = this.controller;
    this.clearRequests();
    this.onStateChange({ isRunning: true, failure: this.failure });
    try {
      await this.runCycle(signal);
      this.failure = null;
      this.failureCount = 0;
    } catch (error) {
      if (signal.aborted) return;
      this.failure = getSyncFailure(error);
      this.failureCount++;
      if (this.failure === 'unknown') console.error(error);
    }
    this.activeCycle = null;
    this.onStateChange({ isRunning: false, failure: this.failure });

    if (this.failure && !isRetryable(this.failure)) await this.stop();
    else if (this.isRerunRequested) this.requestCycle();
    else this.requestCycle(this.failure ? getRetryDelayMs(this.failureCount) : POLL_INTERVAL_MS);
  }
}
