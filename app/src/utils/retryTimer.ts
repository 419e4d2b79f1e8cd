const INITIAL_DELAY_MS = 1000;
const MAX_DELAY_MS = 30_000;

export interface RetryTimer {
  /** Schedules the callback after a jittered delay that doubles with each consecutive call. */
  schedule(): void;
  /** Cancels the scheduled callback and restores the initial delay. */
  reset(): void;
  isScheduled(): boolean;
}

export function createRetryTimer(callback: () => void): RetryTimer {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let retryCount = 0;

  return {
    schedule() {
      clearTimeout(timer);
      const maxDelayMs = Math.min(INITIAL_DELAY_MS * 2 ** retryCount, MAX_DELAY_MS);
      const delayMs = (maxDelayMs * (1 + Math.random())) / 2;
      retryCount += 1;
      timer = setTimeout(() => {
        timer = undefined;
        callback();
      }, delayMs);
    },
    reset() {
      clearTimeout(timer);
      timer = undefined;
      retryCount = 0;
    },
    isScheduled: () => timer !== undefined,
  };
}
