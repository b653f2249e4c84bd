import type {System} from './system';

/** Differences below this are latency or drift, not a wrong or changed clock. */
const JUMP_TOLERANCE_MS = 60_000;
const MIN_CORRECTED_SKEW_MS = 2000;
const MAX_PLAUSIBLE_OFFLINE_MS = 30 * 24 * 3_600_000;

export interface ClockState {
  /** Device time minus server time. */
  skewMs: number;
  /** Server time of the last check-in. */
  lastContactAt: number | null;
}

export interface ClockSample {
  deviceTime: number;
  monotonicTime: number;
}

/** Estimates the server's time from the phone's clock and the last check-in. */
export class ServerClock {
  private lastSample: ClockSample;
  private contactSample: ClockSample | null = null;
  private lastRecordTime = 0;

  constructor(
    private readonly system: System,
    private state: ClockState,
    private readonly onSkewChange: (state: ClockState) => void,
  ) {
    this.lastSample = this.takeSample();
    this.state = {...state, skewMs: this.estimateSkewAfterRestart()};
  }

  getState(): ClockState {
    return this.state;
  }

  takeSample(): ClockSample {
    return {
      deviceTime: this.system.getDeviceTime(),
      monotonicTime: this.system.getMonotonicTime(),
    };
  }

  /** Never precedes the last server contact. */
  now(): number {
    const sample = this.takeSample();
    const jumpMs = calculateJumpMs(this.lastSample, sample);
    this.lastSample = sample;
    // A forward jump is also what sleep looks like, so it counts as a change of
    // the clock only when it cancels the known skew.
    const isSetBack = jumpMs < -JUMP_TOLERANCE_MS;
    const isCorrected =
      jumpMs > JUMP_TOLERANCE_MS &&
      Math.abs(this.state.skewMs + jumpMs) < JUMP_TOLERANCE_MS;
    if (isSetBack || isCorrected) {
      this.state = {...this.state, skewMs: this.state.skewMs + jumpMs};
      this.onSkewChange(this.state);
    }
    return Math.max(
      sample.deviceTime - this.state.skewMs,
      this.state.lastContactAt ?? 1,
    );
  }

  createRecordTime(): number {
    this.lastRecordTime = Math.max(this.now(), this.lastRecordTime + 1);
    return this.lastRecordTime;
  }

  /** A time that the server has certainly reached, whatever the phone's clock says. */
  getMinServerTime(): number {
    const elapsedMs = this.contactSample
      ? this.system.getMonotonicTime() - this.contactSample.monotonicTime
      : 0;
    return (this.state.lastContactAt ?? 0) + Math.floor(elapsedMs);
  }

  /** `requestSample` was taken just before the request that returned `serverTime`. */
  recordContact(serverTime: number, requestSample: ClockSample): void {
    const sample = this.takeSample();
    // Only the device time shows a sleep between the request and its reply.
    const roundTripMs = Math.max(
      sample.monotonicTime - requestSample.monotonicTime,
      sample.deviceTime - requestSample.deviceTime,
    );
    // The server read its clock at an unknown point of the round trip.
    const maxSkewMs = sample.deviceTime - serverTime;
    const isPossible = (skewMs: number) =>
      skewMs < maxSkewMs + MIN_CORRECTED_SKEW_MS &&
      skewMs > maxSkewMs - roundTripMs - MIN_CORRECTED_SKEW_MS;
    this.state = {
      skewMs: [0, this.state.skewMs].find(isPossible) ?? maxSkewMs,
      lastContactAt: serverTime,
    };
    this.lastSample = sample;
    this.contactSample = sample;
    if (this.lastRecordTime > this.now() + JUMP_TOLERANCE_MS) {
      // The last record was timed by a wrong clock; later ones must not follow it.
      this.lastRecordTime = serverTime;
    }
  }

  /** The clock may have been set while the app was not running. */
  private estimateSkewAfterRestart(): number {
    const {skewMs, lastContactAt} = this.state;
    const {deviceTime} = this.lastSample;
    if (lastContactAt === null) {
      return skewMs;
    }
    const isSkewStale =
      deviceTime - skewMs < lastContactAt ||
      (skewMs < -MAX_PLAUSIBLE_OFFLINE_MS && deviceTime >= lastContactAt);
    return isSkewStale ? Math.min(0, deviceTime - lastContactAt) : skewMs;
  }
}

function calculateJumpMs(before: ClockSample, after: ClockSample): number {
  const monotonicElapsedMs = after.monotonicTime - before.monotonicTime;
  return Math.round(after.deviceTime - before.deviceTime - monotonicElapsedMs);
}
