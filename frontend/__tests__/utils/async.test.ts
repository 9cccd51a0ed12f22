import { computeRetryDelayMs, rejectAfterTimeout, TaskQueue } from '@/utils/async';

jest.useFakeTimers();

afterEach(() => jest.restoreAllMocks());

describe('computeRetryDelayMs', () => {
  it('doubles with each failure', () => {
    jest.spyOn(Math, 'random').mockReturnValue(1);

    const delays = [0, 1, 2].map((failureCount) =>
      computeRetryDelayMs({ firstDelayMs: 1000, maxDelayMs: 30_000 }, failureCount),
    );

    expect(delays).toEqual([1000, 2000, 4000]);
  });

  it('never exceeds maxMs', () => {
    expect(
      computeRetryDelayMs({ firstDelayMs: 1000, maxDelayMs: 30_000 }, 5000),
    ).toBeLessThanOrEqual(30_000);
  });

  it('subtracts at most half of the delay as jitter', () => {
    jest.spyOn(Math, 'random').mockReturnValue(0);

    expect(computeRetryDelayMs({ firstDelayMs: 1000, maxDelayMs: 30_000 }, 0)).toBe(500);
  });
});

describe('rejectAfterTimeout', () => {
  it('resolves with a value that arrives before the timeout', async () => {
    await expect(rejectAfterTimeout(Promise.resolve('value'), 1000)).resolves.toBe('value');
  });

  it('rejects when the promise is still pending at the timeout', async () => {
    const result = rejectAfterTimeout(new Promise(() => {}), 1000);

    jest.advanceTimersByTime(1000);

    await expect(result).rejects.toThrow('Timed out after 1000 ms.');
  });
});

describe('TaskQueue', () => {
  it('does not start a task while the previous one runs', async () => {
    const queue = new TaskQueue();
    const secondTask = jest.fn();
    void queue.addTask(() => new Promise(() => {}));
    void queue.addTask(secondTask);

    await jest.runAllTimersAsync();

    expect(secondTask).not.toHaveBeenCalled();
  });

  it('runs the next task after one fails', async () => {
    const queue = new TaskQueue();
    void queue.addTask(() => Promise.reject(new Error('The first task failed.')));

    await expect(queue.addTask(async () => 'second')).resolves.toBe('second');
  });
});
