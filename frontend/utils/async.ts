/** Exponential backoff with jitter: between half and all of the capped delay. */
export function getBackoffDelay(failureCount: number, baseMs: number, maxMs: number): number {
  const delayMs = Math.min(baseMs * 2 ** failureCount, maxMs);
  return delayMs / 2 + (Math.random() * delayMs) / 2;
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
