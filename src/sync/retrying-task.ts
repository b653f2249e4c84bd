import type {CancelTimer, System} from './system';

const MIN_BACKOFF_MS = 1000;
const MAX_BACKOFF_MS = 60_000;

/** Doubles from 1 s to 60 s. `randomFraction` spreads the retries of many phones. */
export function calculateBackoffMs(
  failureCount: number,
  randomFraction: number,
): number {
  const ceilingMs = Math.min(
    MAX_BACKOFF_MS,
    MIN_BACKOFF_MS * 2 ** failureCount,
  );
  return Math.round((ceilingMs * (1 + randomFraction)) / 2);
}

export interface TaskMonitor {
  onRunStart(): void;
  onRunEnd(): void;
  /** `failureCount` counts consecutive failures. Returns whether to retry. */
  handleError(error: unknown, failureCount: number): boolean;
}

/** Runs a task one run at a time, merging requests, with backoff after a failure. */
export class RetryingTask {
  private failureCount = 0;
  private isStopped = false;
  private timer: {dueAt: number; cancel: CancelTimer} | null = null;
  private lastRun: Promise<void> = Promise.resolve();
  private queuedRun: Promise<void> | null = null;

  constructor(
    private readonly system: System,
    private readonly monitor: TaskMonitor,
    private readonly run: () => Promise<void>,
  ) {}

  /** Requests a run within `delayMs`. A retry keeps its backoff. */
  schedule(delayMs = 0): void {
    const dueAt = this.system.getMonotonicTime() + delayMs;
    if (!this.timer || (this.failureCount === 0 && dueAt < this.timer.dueAt)) {
      this.setTimer(delayMs);
    }
  }

  /** Requests a run, for when the cause of the failures may be gone. */
  scheduleWithoutBackoff(delayMs = 0): void {
    this.failureCount = 0;
    this.setTimer(delayMs);
  }

  /** Settles with a run that starts after this call. */
  runNow(): Promise<void> {
    if (!this.queuedRun) {
      this.queuedRun = this.lastRun.then(() => this.runOnce());
      // `onError` has seen the error.
      this.lastRun = this.queuedRun.catch(() => undefined);
    }
    return this.queuedRun;
  }

  /** Resolves when the runs requested so far have ended, however they ended. */
  waitUntilIdle(): Promise<void> {
    return this.lastRun;
  }

  /** Starts no further run. A run in progress is not interrupted. */
  stop(): void {
    this.isStopped = true;
    this.clearTimer();
  }

  private async runOnce(): Promise<void> {
    this.queuedRun = null;
    this.clearTimer();
    if (this.isStopped) {
      return;
    }
    this.monitor.onRunStart();
    try {
      await this.run();
      this.failureCount = 0;
    } catch (error) {
      this.failureCount += 1;
      if (
        !this.isStopped &&
        this.monitor.handleError(error, this.failureCount)
      ) {
        const randomFraction = this.system.getRandomFraction();
        this.setTimer(calculateBackoffMs(this.failureCount, randomFraction));
      }
      throw error;
    } finally {
      this.monitor.onRunEnd();
    }
  }

  private setTimer(delayMs: number): void {
    this.clearTimer();
    if (!this.isStopped) {
      const {system} = this;
      this.timer = {
        dueAt: system.getMonotonicTime() + delayMs,
        cancel: system.setTimer(() => this.runNow(), delayMs),
      };
    }
  }

  private clearTimer(): void {
    this.timer?.cancel();
    this.timer = null;
  }
}
