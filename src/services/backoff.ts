const BASE_DELAY_MS = 500;
const MAX_DELAY_MS = 30_000;

/** Exponential backoff with jitter. Unlike a retry library's, a wait can be interrupted when the network returns. */
export class Backoff {
  private failureCount = 0;
  private endWait: (() => void) | null = null;

  waitForRetry(): Promise<void> {
    const maxDelayMs = Math.min(BASE_DELAY_MS * 2 ** this.failureCount++, MAX_DELAY_MS);
    return new Promise((resolve) => {
      const timer = setTimeout(resolve, (maxDelayMs * (1 + Math.random())) / 2);
      this.endWait = () => {
        clearTimeout(timer);
        resolve();
      };
    });
  }

  /** Ends the current wait, and makes the next one the shortest. */
  reset(): void {
    this.failureCount = 0;
    this.endWait?.();
  }
}
