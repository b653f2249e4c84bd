import {v7 as createUuid} from 'uuid';

declare const performance: {now(): number};

export type CancelTimer = () => void;

/** The sources of time and randomness, which a simulation replaces. */
export interface System {
  /** The phone's clock, which the user can set. */
  getDeviceTime(): number;
  /** Never jumps, but may stand still while the phone sleeps. */
  getMonotonicTime(): number;
  setTimer(callback: () => void, delayMs: number): CancelTimer;
  /** From 0, inclusive, to 1. */
  getRandomFraction(): number;
  /** Ids ascend, since they break ties between records of one time. */
  createId(): string;
}

export const PHONE_SYSTEM: System = {
  getDeviceTime: () => Date.now(),
  getMonotonicTime: () => performance.now(),
  setTimer(callback, delayMs) {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
  getRandomFraction: () => Math.random(),
  createId: () => createUuid(),
};
