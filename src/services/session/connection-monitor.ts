import type {BackendSession} from '../../sync/backend';
import {createBackendError, hasErrorCode} from '../../sync/backend-error';
import {interceptRequests} from '../../sync/intercept-requests';
import type {TaskMonitor} from '../../sync/retrying-task';
import type {SessionResources} from './session-resources';

/** Tracks how one person's requests and sync tasks fare. */
export class ConnectionMonitor implements TaskMonitor {
  isReachable = true;
  isSignInNeeded = false;
  lastReplyAt: number | null = null;
  runningTaskCount = 0;
  private isStopped = false;

  constructor(
    private readonly resources: SessionResources,
    private readonly onPermissionDenied: () => void,
  ) {}

  monitorSession(session: BackendSession): BackendSession {
    return interceptRequests(session, async send => {
      this.assertRunning();
      try {
        const result = await send();
        this.recordOutcome(null);
        return result;
      } catch (error) {
        this.recordOutcome(error);
        throw error;
      } finally {
        this.assertRunning();
      }
    });
  }

  /** Makes every request reject, including those in flight, so that running tasks end. */
  stop(): void {
    this.isStopped = true;
  }

  onRunStart(): void {
    this.runningTaskCount += 1;
    this.resources.notifyChange();
  }

  onRunEnd(): void {
    this.runningTaskCount -= 1;
    this.resources.notifyChange();
  }

  handleError(error: unknown, failureCount: number): boolean {
    if (hasErrorCode(error, 'unauthenticated')) {
      return false;
    }
    if (hasErrorCode(error, 'permissionDenied')) {
      this.onPermissionDenied();
    }
    // A first denial is expected after a change of access, and the check-in ends it.
    const reportedFailureCount = hasErrorCode(error, 'permissionDenied')
      ? 3
      : 1;
    if (
      failureCount === reportedFailureCount &&
      !hasErrorCode(error, 'noConnection')
    ) {
      this.resources.reportSyncError(error);
    }
    return true;
  }

  assertRunning(): void {
    if (this.isStopped) {
      throw createBackendError('unauthenticated', 'The session was stopped');
    }
  }

  /** `error` is null for a request that succeeded. */
  recordOutcome(error: unknown): void {
    this.isReachable = !hasErrorCode(error, 'noConnection');
    if (this.isReachable) {
      this.isSignInNeeded = hasErrorCode(error, 'unauthenticated');
    }
    if (error === null) {
      this.lastReplyAt = this.resources.clock.now();
    }
    this.resources.notifyChange();
  }
}
