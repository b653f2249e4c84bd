const SLICE_DURATION_MS = 12;

/**
 * Returns a function for long loops to await: once the current time slice is
 * used up, it yields to the event loop so that taps and renders can run.
 */
export function createTimeSlicer(): () => Promise<void> | undefined {
  let sliceStart = Date.now();
  return () => {
    if (Date.now() - sliceStart < SLICE_DURATION_MS) {
      return undefined;
    }
    return new Promise(resolve => {
      setTimeout(() => {
        sliceStart = Date.now();
        resolve();
      }, 0);
    });
  };
}
