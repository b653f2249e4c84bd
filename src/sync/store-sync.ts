import type {CollectionName} from '../models/collection.model';
import type {Member} from '../models/member.model';
import {SETTLE_DELAY_MS} from '../models/pack.model';
import {createEmitter} from '../utils/emitter';
import {Puller, type PullerOptions} from './pull';
import {
  calculateBackoffMs,
  RetryingTask,
  type TaskMonitor,
} from './retrying-task';
import {StoreListeners} from './store-listeners';
import type {LoadState, SetAsideRecord} from './sync.types';
import type {System} from './system';

/** Lets collections that were written together settle together. */
const SETTLE_MARGIN_MS = 30_000;
const MAX_UNLISTENED_AGE_MS = 60_000;
const QUICK_LISTENER_RETRY_COUNT = 5;
const SLOW_LISTENER_RETRY_MS = 15 * 60_000;

interface StoreSyncOptions extends PullerOptions {
  system: System;
  monitor: TaskMonitor;
  /** Resolves when a check-in in progress has ended, so that the clock is fresh. */
  waitForCheckIn(): Promise<void>;
  onMembers(members: Member[]): void;
}

/** Decides when one person's copy of one store is pulled, settled and listened to. */
export class StoreSync {
  private readonly puller: Puller;
  private readonly listeners: StoreListeners;
  private readonly task: RetryingTask;
  /** Collections that may have documents after their head that no listener will deliver. */
  private readonly staleCollections = new Set<CollectionName>();
  private settleScope: 'due' | 'all' = 'due';
  private readonly progress = createEmitter();
  private lastPullRequestAt = -Infinity;
  private shouldListen = false;
  private listenerFailureCount = 0;

  constructor(private readonly options: StoreSyncOptions) {
    const {system, monitor, session, onMembers} = options;
    this.progress.subscribe(options.onProgress);
    this.puller = new Puller({...options, onProgress: this.progress.emit});
    this.task = new RetryingTask(system, monitor, () => this.runPull());
    this.listeners = new StoreListeners(session, {
      onEntries: () => this.task.schedule(),
      onOverflow: collection => this.staleCollections.add(collection),
      onMembers,
      onError: error => this.handleListenerError(error),
    });
    this.markAllStale();
  }

  getLoadState(): LoadState {
    return this.puller.getLoadState();
  }

  listSetAsideRecords(): SetAsideRecord[] {
    return this.options.state.listSetAsideRecords();
  }

  isListening(): boolean {
    return this.listeners.isRunning();
  }

  /** Listeners start at the end of the next pull. */
  setListening(shouldListen: boolean): void {
    this.shouldListen = shouldListen;
    if (!shouldListen) {
      this.listeners.stop();
    }
  }

  /** Stops the listeners until the next pull succeeds. */
  suspendListeners(): void {
    this.listeners.stop();
  }

  requestPull(delayMs = 0): void {
    this.listenerFailureCount = 0;
    this.markAllStale();
    this.task.scheduleWithoutBackoff(delayMs);
  }

  /** For a store that is read without being listened to. */
  requestPullIfStale(): void {
    const ageMs = this.options.clock.now() - this.lastPullRequestAt;
    if (!this.shouldListen && Math.abs(ageMs) > MAX_UNLISTENED_AGE_MS) {
      this.requestPull();
    }
  }

  /** Resolves as soon as the catalogue is on the phone; history goes on loading. */
  async loadCatalogue(): Promise<void> {
    const isLoaded = () => this.getLoadState().phase !== 'catalogue';
    if (!isLoaded()) {
      await new Promise<void>((resolve, reject) => {
        const unsubscribe = this.progress.subscribe(() => {
          if (isLoaded()) {
            resolve();
          }
        });
        this.pullNow().then(resolve, reject).finally(unsubscribe);
      });
    }
  }

  /** Also looks for late commits that are not yet due to be settled. */
  pullNow(): Promise<void> {
    this.markAllStale();
    this.settleScope = 'all';
    return this.task.runNow();
  }

  close(): Promise<void> {
    this.task.stop();
    this.setListening(false);
    return this.options.state.close();
  }

  private markAllStale(): void {
    this.lastPullRequestAt = this.options.clock.now();
    this.puller.collections.forEach(name => this.staleCollections.add(name));
  }

  private async runPull(): Promise<void> {
    try {
      await this.readCollections();
    } catch (error) {
      this.listeners.stop();
      this.markAllStale();
      this.puller.pageSize.recordFailure();
      throw error;
    }
    const {puller} = this;
    if (this.shouldListen) {
      this.listeners.start(
        puller.collections.map(name => puller.createQuery(name)),
      );
    }
    const settleDelayMs =
      puller.getNextSettleTime() - this.options.clock.getMinServerTime();
    if (settleDelayMs !== Infinity) {
      this.task.schedule(
        Math.min(Math.max(0, settleDelayMs), SETTLE_DELAY_MS) +
          SETTLE_MARGIN_MS,
      );
    }
  }

  private async readCollections(): Promise<void> {
    if (this.staleCollections.size > 0) {
      await this.options.waitForCheckIn();
    }
    const {puller, settleScope} = this;
    const stale = new Set(this.staleCollections);
    this.staleCollections.clear();
    this.settleScope = 'due';

    await puller.saveBatches(this.listeners.takePages());
    await puller.updateCollections(stale, settleScope);
    await puller.loadCollections();
  }

  private handleListenerError(error: unknown): void {
    const {monitor, system} = this.options;
    this.listenerFailureCount += 1;
    this.markAllStale();
    if (monitor.handleError(error, this.listenerFailureCount)) {
      // Each retry pulls every collection, so retries must not become a poll.
      this.task.schedule(
        this.listenerFailureCount <= QUICK_LISTENER_RETRY_COUNT
          ? calculateBackoffMs(
              this.listenerFailureCount,
              system.getRandomFraction(),
            )
          : SLOW_LISTENER_RETRY_MS,
      );
    }
  }
}
