const START_TIME = Date.UTC(2027, 0, 4, 2);

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const flushMicrotasks = () => new Promise(resolve => setImmediate(resolve));

/**
 * Replaces the global clocks and `setTimeout` until `restore`. Unlike Jest's fake
 * timers it also works in a script, where long simulations run much faster.
 */
export function installVirtualTime() {
  const originals = {setTimeout, clearTimeout};
  const originalDateNow = Date.now;
  const originalPerformanceNow = performance.now;
  const timers = new Set<{dueAt: number; callback(): void}>();
  let elapsedMs = 0;

  Object.assign(globalThis, {
    setTimeout(callback, delayMs = 0) {
      const timer = {dueAt: elapsedMs + delayMs, callback};
      timers.add(timer);
      return timer;
    },
    clearTimeout: timer => timers.delete(timer),
  });
  Date.now = () => START_TIME + elapsedMs;
  performance.now = () => elapsedMs;

  /** Returns false if no timer is due by `maxElapsedMs`. */
  async function runNextTimer(maxElapsedMs = Infinity) {
    let next;
    for (const timer of timers) {
      next = !next || timer.dueAt < next.dueAt ? timer : next;
    }
    if (!next || next.dueAt > maxElapsedMs) {
      return false;
    }
    timers.delete(next);
    elapsedMs = next.dueAt;
    next.callback();
    await flushMicrotasks();
    return true;
  }

  return {
    countTimers: () => timers.size,
    async advanceBy(durationMs: number) {
      const endMs = elapsedMs + durationMs;
      await flushMicrotasks();
      while (await runNextTimer(endMs));
      elapsedMs = endMs;
    },
    /** Advances until `promise` settles, and settles like it. */
    async runUntilSettled<Result>(promise: Promise<Result>): Promise<Result> {
      let isSettled = false;
      Promise.allSettled([promise]).then(() => (isSettled = true));
      await flushMicrotasks();
      const deadlineMs = elapsedMs + HOUR_MS;
      while (!isSettled) {
        if (!(await runNextTimer(deadlineMs))) {
          throw new Error('promise did not settle within a virtual hour');
        }
      }
      return promise;
    },
    restore() {
      Object.assign(globalThis, originals);
      Date.now = originalDateNow;
      performance.now = originalPerformanceNow;
    },
  };
}
