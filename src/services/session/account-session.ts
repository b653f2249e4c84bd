import type {Membership} from '../../models/member.model';
import type {BackendSession, Unsubscribe} from '../../sync/backend';
import {addToHandoverLog} from '../../sync/handover-log';
import type {Outbox, OutboxUnit} from '../../sync/outbox';
import {createBatchWeightLimit} from '../../sync/outgoing-units';
import {pushUnits} from '../../sync/push';
import type {PushContext} from '../../sync/push.types';
import {RetryingTask} from '../../sync/retrying-task';
import {requestCheckIn} from './check-in';
import {ConnectionMonitor} from './connection-monitor';
import type {SessionResources} from './session-resources';
import {findAccount, type StoredAccount} from './session-state';

/** Long enough for the receipt to appear before its sale is sent. */
const PUSH_DELAY_MS = 200;
const MIN_REFUSED_RETRY_MS = 60_000;
const MAX_REFUSED_RETRY_MS = 3_600_000;

/** One signed-in person: checks in and sends their outbox, whoever is at the till. */
export class AccountSession {
  readonly userId: string;
  readonly monitor: ConnectionMonitor;
  readonly session: BackendSession;
  readonly checkInTask: RetryingTask;
  readonly pushTask: RetryingTask;
  private readonly batchWeight = createBatchWeightLimit();
  private readonly uploadFailureCounts = new Map<number, number>();
  private readonly unsubscribeFromOutbox: Unsubscribe;
  /** Monotonic time at which refused units are sent again. */
  private refusedRetryAt = 0;
  private refusedRetryDelayMs = MIN_REFUSED_RETRY_MS;
  private hasReportedUnsent = false;

  constructor(
    private readonly resources: SessionResources,
    {userId, email}: StoredAccount,
    readonly outbox: Outbox,
    private readonly applyMemberships: (
      memberships: Membership[],
    ) => Promise<void>,
  ) {
    const {system} = resources;
    this.userId = userId;
    this.monitor = new ConnectionMonitor(resources, () =>
      this.checkInTask.schedule(),
    );
    this.session = this.monitor.monitorSession(
      resources.getBackendSession(email),
    );
    this.checkInTask = new RetryingTask(system, this.monitor, () =>
      this.runCheckIn(),
    );
    this.pushTask = new RetryingTask(system, this.monitor, () =>
      this.runPush(),
    );
    this.unsubscribeFromOutbox = outbox.changes.subscribe(() => {
      if (outbox.hasWaitingUnits()) {
        this.pushTask.schedule(PUSH_DELAY_MS);
      }
      resources.notifySyncChange();
    });
  }

  getMemberships(): readonly Membership[] {
    const state = this.resources.stateStore.getState();
    return findAccount(state, this.userId)?.memberships ?? [];
  }

  /** Includes the refused units. */
  requestPush(delayMs = 0): void {
    this.refusedRetryAt = 0;
    this.pushTask.scheduleWithoutBackoff(delayMs);
  }

  /** Includes the refused units. */
  pushAllNow(): Promise<void> {
    this.refusedRetryAt = 0;
    return this.pushTask.runNow();
  }

  stop(): void {
    this.unsubscribeFromOutbox();
    this.monitor.stop();
    this.checkInTask.stop();
    this.pushTask.stop();
  }

  private async runCheckIn(): Promise<void> {
    const hasUnsent = this.outbox.countUnsent() > 0;
    const memberships = await requestCheckIn(this.resources, this.session);
    await this.applyMemberships(memberships);
    this.hasReportedUnsent = hasUnsent;
    this.reportEmptyOutbox();
  }

  /** Keeps the owner's list of phones from showing units that have since arrived. */
  private reportEmptyOutbox(): void {
    if (this.hasReportedUnsent && this.outbox.countUnsent() === 0) {
      this.checkInTask.schedule();
    }
  }

  private async runPush(): Promise<void> {
    const {system} = this.resources;
    const context = this.createPushContext();
    const isRetryDue = system.getMonotonicTime() >= this.refusedRetryAt;
    const shouldRetryRefused = isRetryDue && this.outbox.countRefused() > 0;
    if (isRetryDue) {
      this.refusedRetryDelayMs = shouldRetryRefused
        ? Math.min(MAX_REFUSED_RETRY_MS, this.refusedRetryDelayMs * 2)
        : MIN_REFUSED_RETRY_MS;
      this.refusedRetryAt =
        system.getMonotonicTime() + this.refusedRetryDelayMs;
    }
    try {
      await pushUnits(context, 'waiting');
      if (shouldRetryRefused) {
        await pushUnits(context, 'refused');
      }
    } catch (error) {
      this.batchWeight.recordFailure();
      // An interrupted handover leaves its units refused.
      this.refusedRetryAt = 0;
      throw error;
    }
    if (this.outbox.countRefused() > 0) {
      this.pushTask.schedule(
        Math.max(0, this.refusedRetryAt - system.getMonotonicTime()),
      );
    }
    this.reportEmptyOutbox();
  }

  private readFinalUnits(
    minIndex: number,
    limit: number,
  ): Promise<OutboxUnit[]> {
    const readUnits = () => this.outbox.readUnits('waiting', minIndex, limit);
    return (
      this.resources.timeCorrector?.readFinalUnits({
        userId: this.userId,
        readUnits,
        refreshClock: () => this.refreshClock(),
      }) ?? readUnits()
    );
  }

  /** Checks in, unless a check-in that is already in progress succeeds. */
  private async refreshClock(): Promise<void> {
    const {clock} = this.resources;
    const {lastContactAt} = clock.getState();
    await this.checkInTask.waitUntilIdle();
    if (clock.getState().lastContactAt === lastContactAt) {
      await this.checkInTask.runNow();
    }
    // A stopped task resolves without running.
    this.monitor.assertRunning();
  }

  private createPushContext(): PushContext {
    const {devices, localData, photos, system, reportSyncError} =
      this.resources;
    let checkIn: Promise<void> | undefined;
    return {
      userId: this.userId,
      session: this.session,
      outbox: this.outbox,
      localData,
      photos,
      batchWeight: this.batchWeight,
      uploadFailureCounts: this.uploadFailureCounts,
      getMonotonicTime: system.getMonotonicTime,
      readFinalUnits: (minIndex, limit) => this.readFinalUnits(minIndex, limit),
      fullHandoverStoreIds: new Set(),
      logHandovers: entries =>
        addToHandoverLog(devices.storage, this.userId, entries),
      reportError: reportSyncError,
      fetchMemberships: async () => {
        await (checkIn ??= this.checkInTask.runNow());
        return this.getMemberships();
      },
    };
  }
}
