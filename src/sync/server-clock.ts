import type {TimeBounds} from '../domain/record-times';
import type {System} from './system';

/** Differences below this are latency or drift, not a wrong or changed clock. */
const JUMP_TOLERANCE_MS = 60_000;
const MIN_CORRECTED_SKEW_MS = 2000;
const MAX_PLAUSIBLE_OFFLINE_MS = 30 * 24 * 3_600_000;
/** A backward jump undoes a forward jump that it matches within this fraction. */
const UNDO_TOLERANCE = 0.1;
/** A shorter sleep needs no check-in before a push, as it needs none on a return to the foreground. */
export const MAX_SEND_LEAD_MS = 15 * 60_000;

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
  /** Set after a clock reset: the skew then gives only a lower bound of the time. */
  private isSkewAssumed: boolean;
  /** Since the last contact: the longest interval that only the device time shows. */
  private maxForwardJumpMs: number;
  private maxSendTime = 0;
  /** How far `now` was last found to be ahead, and the last contact before that. */
  private lastError = {errorMs: 0, after: 0};

  constructor(
    private readonly system: System,
    private state: ClockState,
    private readonly onSkewChange: (state: ClockState) => void,
  ) {
    this.lastSample = this.takeSample();
    this.state = {...state, skewMs: this.estimateSkewAfterRestart()};
    this.isSkewAssumed = this.state.skewMs !== state.skewMs;
    const startTime = this.lastSample.deviceTime - this.state.skewMs;
    this.maxForwardJumpMs = startTime - (state.lastContactAt ?? startTime);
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
    if (Math.abs(jumpMs) > JUMP_TOLERANCE_MS) {
      this.handleJump(jumpMs);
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

  /** Makes new records follow one that was corrected to `time`, which can be up to `MAX_SEND_LEAD_MS` ahead. */
  advanceRecordTime(time: number): void {
    if (time <= this.getMaxSendTime()) {
      this.lastRecordTime = Math.max(this.lastRecordTime, time);
    }
  }

  /** A time that the server has certainly reached, whatever the phone's clock says. */
  getMinServerTime(): number {
    const elapsedMs = this.contactSample
      ? this.system.getMonotonicTime() - this.contactSample.monotonicTime
      : 0;
    return (this.state.lastContactAt ?? 0) + Math.floor(elapsedMs);
  }

  /** The latest record time that may be sent without a check-in. It never decreases. */
  getMaxSendTime(): number {
    this.maxSendTime = Math.max(
      this.maxSendTime,
      this.getMinServerTime() + MAX_SEND_LEAD_MS,
    );
    return this.maxSendTime;
  }

  getCorrectionBounds(): TimeBounds {
    return {before: this.now(), ...this.lastError};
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
    const newSkewMs = [0, this.state.skewMs].find(isPossible) ?? maxSkewMs;
    this.trackError(newSkewMs - this.state.skewMs);
    this.state = {skewMs: newSkewMs, lastContactAt: serverTime};
    this.lastSample = sample;
    this.contactSample = sample;
    this.isSkewAssumed = false;
    this.maxForwardJumpMs = 0;
    if (this.lastRecordTime > this.getMaxSendTime()) {
      // The last record's time will be corrected, so later ones must not follow it.
      this.lastRecordTime = serverTime;
    }
  }

  /** `jumpMs` is a change of the clock, or if positive possibly sleep. */
  private handleJump(jumpMs: number): void {
    const {skewMs} = this.state;
    const shiftedSkewMs = skewMs + jumpMs;
    const cancelsSkew = Math.abs(shiftedSkewMs) < JUMP_TOLERANCE_MS;
    const undoesForwardJump =
      Math.abs(this.maxForwardJumpMs + jumpMs) <
      this.maxForwardJumpMs * UNDO_TOLERANCE;
    const correctsSlowClock =
      skewMs < 0 &&
      (jumpMs > MAX_PLAUSIBLE_OFFLINE_MS ||
        (this.isSkewAssumed && shiftedSkewMs > 0));

    if (cancelsSkew) {
      this.setSkew(shiftedSkewMs);
    } else if (undoesForwardJump) {
      this.trackError(-jumpMs);
      this.maxForwardJumpMs = 0;
      this.lastRecordTime = 0;
    } else if (correctsSlowClock) {
      this.isSkewAssumed = true;
      this.setSkew(Math.min(0, shiftedSkewMs));
    } else if (jumpMs < 0) {
      this.setSkew(shiftedSkewMs);
    } else {
      this.maxForwardJumpMs = Math.max(this.maxForwardJumpMs, jumpMs);
    }
  }

  private trackError(errorMs: number): void {
    if (errorMs > JUMP_TOLERANCE_MS) {
      this.lastError = {errorMs, after: this.state.lastContactAt ?? 0};
    }
  }

  private setSkew(skewMs: number): void {
    this.state = {...this.state, skewMs};
    this.onSkewChange(this.state);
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
