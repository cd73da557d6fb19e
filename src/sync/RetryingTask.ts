const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;

/** Returns an exponential delay with jitter for the retry after failureCount consecutive failures. */
export function getRetryDelay(failureCount: number): number {
  const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
  return delayMs * (0.5 + Math.random() / 2);
}

/** Runs one attempt at a time, and retries with backoff after a failure until signal aborts. */
export class RetryingTask {
  private activeRun: Promise<boolean> = Promise.resolve(true);
  private queuedRun: Promise<boolean> | null = null;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private failureCount = 0;

  constructor(
    private readonly attempt: () => Promise<void>,
    private readonly onFailure: (error: unknown) => void,
    private readonly signal: AbortSignal,
  ) {
    signal.addEventListener('abort', () => clearTimeout(this.retryTimer));
  }

  /** Resolves to whether an attempt that started after this call succeeded. It never rejects. */
  run(): Promise<boolean> {
    this.queuedRun ??= this.activeRun.then(() => {
      this.queuedRun = null;
      this.activeRun = Promise.resolve().then(() => this.runAttempt());
      return this.activeRun;
    });
    return this.queuedRun;
  }

  private async runAttempt(): Promise<boolean> {
    clearTimeout(this.retryTimer);
    try {
      throwIfAborted(this.signal);
      await this.attempt();
      this.failureCount = 0;
      return true;
    } catch (error) {
      if (!this.signal.aborted) {
        this.failureCount += 1;
        this.retryTimer = setTimeout(() => this.run(), getRetryDelay(this.failureCount));
        this.onFailure(error);
      }
      return false;
    }
  }
}

/** Settles like request, but rejects if signal aborted meanwhile, so that a late reply never refills a wiped phone. */
export async function rejectAfterAbort<Result>(
  request: Promise<Result>,
  signal: AbortSignal,
): Promise<Result> {
  try {
    return await request;
  } finally {
    throwIfAborted(signal);
  }
}

export function throwIfAborted(signal: AbortSignal): void {
  if (signal.aborted) {
    throw new Error('The account was closed');
  }
}
