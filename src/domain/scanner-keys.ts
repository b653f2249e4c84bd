// A hardware scanner is a keyboard that types a code in a burst, then Enter.

/** Unsubmitted keys older than this are not part of the next code. */
const STALE_KEY_MS = 2000;
/** People do not sustain intervals this short. */
const MAX_BURST_INTERVAL_MS = 80;
const MIN_BURST_KEY_COUNT = 5;

/**
 * Splits the text of an input into codes. The input is never cleared, because
 * React Native ignores `clear()` while further keys are in flight.
 */
export function createCodeReader() {
  let consumedText = '';
  let lastChange = {text: '', at: 0};
  return {
    trackChange(text: string, at: number): void {
      if (at - lastChange.at > STALE_KEY_MS) {
        consumedText = lastChange.text;
      }
      if (consumedText.startsWith(text)) {
        consumedText = text;
      }
      lastChange = {text, at};
    },
    /** Returns what was typed since the previous Enter; '' for a repeated Enter. */
    readCode(text: string): string {
      const startIndex = text.startsWith(consumedText)
        ? consumedText.length
        : 0;
      consumedText = text;
      return text.slice(startIndex).trim();
    },
  };
}

/** Tells a scan from typing in a field that is not meant for codes. */
export function createScanDetector() {
  let burst = {initialText: '', keyCount: 0, lastKeyAt: -Infinity};
  const continuesBurst = (at: number) =>
    at - burst.lastKeyAt <= MAX_BURST_INTERVAL_MS;
  return {
    trackKey(previousText: string, at: number): void {
      burst = continuesBurst(at)
        ? {...burst, keyCount: burst.keyCount + 1, lastKeyAt: at}
        : {initialText: previousText, keyCount: 1, lastKeyAt: at};
    },
    /** Returns the text before the scan that Enter at `at` ends; undefined if a person typed. */
    getTextBeforeScan(at: number): string | undefined {
      return continuesBurst(at) && burst.keyCount >= MIN_BURST_KEY_COUNT
        ? burst.initialText
        : undefined;
    },
  };
}

/** Returns the EAN-8, UPC-A, EAN-13 or GTIN-14 that `text` ends with. */
export function findTrailingBarcode(text: string): string | undefined {
  return /(?:^|\D)(\d{8}|\d{12,14})$/.exec(text)?.[1];
}
