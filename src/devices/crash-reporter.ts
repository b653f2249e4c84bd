export type ErrorSource = 'printer' | 'sync' | 'storage' | 'screen';

/** Never throws. Reports hold no error message, which may name a customer. */
export interface CrashReporter {
  reportError(error: unknown, source: ErrorSource): void;
  /** Tags later reports with the store id; null removes the tag. */
  setStoreId(storeId: string | null): void;
}
