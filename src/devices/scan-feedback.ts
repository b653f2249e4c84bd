export type ScanOutcome = 'accepted' | 'rejected';

/** Tells the cashier the outcome of a scan without a look at the screen. */
export interface ScanFeedback {
  signalScan(outcome: ScanOutcome): void;
}
