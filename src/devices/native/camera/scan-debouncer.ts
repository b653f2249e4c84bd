/** Decoders miss frames, so a shorter absence is still the same scan. */
export const SCAN_DEBOUNCE_MS = 1000;

/**
 * Returns a function that takes the codes in each camera frame and returns the
 * one to report, if any. While a reported code is in the frame, neighbouring
 * codes, such as a QR code on the same pack, are not reported.
 */
export function createScanDebouncer() {
  const lastSeenTimes = new Map<string, number>();

  return function getNewCode(
    codes: string[],
    timeMs: number,
  ): string | undefined {
    for (const [code, lastSeenTime] of lastSeenTimes) {
      if (timeMs - lastSeenTime >= SCAN_DEBOUNCE_MS) {
        lastSeenTimes.delete(code);
      }
    }
    const reportedCodes = codes.filter(code => lastSeenTimes.has(code));
    const newCode = reportedCodes.length === 0 ? codes[0] : undefined;
    for (const code of newCode ? [newCode] : reportedCodes) {
      lastSeenTimes.set(code, timeMs);
    }
    return newCode;
  };
}
