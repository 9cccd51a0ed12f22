type RetryPolicy = { firstDelayMs: number; maxDelayMs: number };

/** Doubles with each failure. The random factor keeps clients from retrying at the same time. */
export function computeRetryDelayMs(policy: RetryPolicy, failureCount: number): number {
  const jitterFactor = 0.5 + Math.random() / 2;
  return jitterFactor * Math.min(policy.firstDelayMs * 2 ** failureCount, policy.maxDelayMs);
}

export function rejectAfterTimeout<T>(promise: Promise<T>, timeoutMs: number): Promise<T> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`Timed out after ${timeoutMs} ms.`)),
      timeoutMs,
    );
    promise.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

/** Runs asynchronous tasks one at a time, in the order in which they were added. */
export class TaskQueue {
  private lastTask: Promise<unknown> = Promise.resolve();

  addTask<T>(task: () => Promise<T>): Promise<T> {
    const result = this.lastTask.then(task, task);
    this.lastTask = result;
    return result;
  }
}
