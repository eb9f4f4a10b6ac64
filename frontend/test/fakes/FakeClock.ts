import type { Clock } from '../../src/services/clock';

/** Starts at noon on 2027-01-07 in the local time zone, and moves only when told to. */
export class FakeClock implements Clock {
  private nowMs = new Date(2027, 0, 7, 12).getTime();

  getNow = () => new Date(this.nowMs);

  advanceBy(durationMs: number) {
    this.nowMs += durationMs;
  }
}
