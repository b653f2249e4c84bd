/**
 * The size of a request. It shrinks after a failure and grows back after each
 * success, so that a slow link still completes requests within their deadline.
 */
export class AdaptiveLimit {
  value: number;

  constructor(
    private readonly min: number,
    private readonly max: number,
  ) {
    this.value = max;
  }

  recordFailure(): void {
    this.value = Math.max(this.min, Math.floor(this.value / 4));
  }

  recordSuccess(): void {
    this.value = Math.min(this.max, this.value * 2);
  }
}
