import { type QueryClient, QueryObserver } from '@tanstack/react-query';

import { RETAINED_PAGE_COUNT } from '@/services/api/pages';
import {
  createQueryClient,
  refetchStaleQuery,
  restartRunningFetches,
  updateCachedObjects,
} from '@/services/api/queryClient';

import { buildHttpError, buildPagedData, NETWORK_ERROR } from '../../support/builders';

const queryKey = ['feed'];
const UNRATED_DATA = { items: [{ log: { rating: null } }] };
const RATED_DATA = { items: [{ log: { rating: 9 } }] };

let queryClient: QueryClient;

beforeEach(() => {
  jest.useFakeTimers();
  queryClient = createQueryClient();
});

afterEach(() => jest.useRealTimers());

/** Subscribes as a mounted screen does. Returns the function that unsubscribes. */
function observeQuery(queryFn: () => unknown) {
  return new QueryObserver(queryClient, { queryKey, queryFn }).subscribe(jest.fn());
}

function resolveAfterDelay(data: unknown) {
  return new Promise((resolve) => setTimeout(() => resolve(data), 1000));
}

function rateCachedLog() {
  updateCachedObjects(
    queryClient,
    (object) => 'rating' in object,
    () => ({ rating: 9 }),
  );
}

it('fails at once offline', async () => {
  observeQuery(() => Promise.reject(NETWORK_ERROR));
  await jest.advanceTimersByTimeAsync(0);
  expect(queryClient.getQueryState(queryKey)?.error).toBe(NETWORK_ERROR);
});

it('retries a 429 once its Retry-After has passed', async () => {
  const error = buildHttpError(429, 'rate_limited', { 'retry-after': '5' });
  const queryFn = jest.fn().mockRejectedValue(error);
  observeQuery(queryFn);
  await jest.advanceTimersByTimeAsync(4999);
  expect(queryFn).toHaveBeenCalledTimes(1);
  await jest.advanceTimersByTimeAsync(1);
  expect(queryFn).toHaveBeenCalledTimes(2);
});

it('drops the later pages of a list when its screen closes', () => {
  queryClient.setQueryData(queryKey, buildPagedData(10));
  const unsubscribe = observeQuery(jest.fn());
  unsubscribe();
  expect(queryClient.getQueryData(queryKey)).toEqual(buildPagedData(RETAINED_PAGE_COUNT));
});

it('ignores the response to a fetch that a write restarted', async () => {
  observeQuery(
    jest.fn().mockReturnValueOnce(resolveAfterDelay(UNRATED_DATA)).mockReturnValue(RATED_DATA),
  );
  restartRunningFetches(queryClient);
  await jest.advanceTimersByTimeAsync(1000);
  expect(queryClient.getQueryData(queryKey)).toEqual(RATED_DATA);
});

describe('updateCachedObjects', () => {
  beforeEach(async () => {
    queryClient.setQueryData(queryKey, UNRATED_DATA);
    await queryClient.invalidateQueries();
  });

  it('leaves a stale query stale', () => {
    rateCachedLog();
    const queryFn = jest.fn().mockReturnValue(RATED_DATA);
    observeQuery(queryFn);
    expect(queryFn).toHaveBeenCalled();
  });

  it('keeps its update when a running fetch is cancelled', async () => {
    observeQuery(() => resolveAfterDelay(RATED_DATA));
    rateCachedLog();
    await queryClient.cancelQueries();
    expect(queryClient.getQueryData(queryKey)).toEqual(RATED_DATA);
  });
});

it.each([
  ['drops', 'user_id', undefined],
  ['keeps', 'episode_id', RATED_DATA],
])('%s cached data after a 404 for %s', async (_, field, expectedData) => {
  const error = buildHttpError(404, 'not_found');
  Object.assign(error.response?.data ?? {}, { field });
  queryClient.setQueryData(queryKey, RATED_DATA, { updatedAt: 0 });
  observeQuery(() => Promise.reject(error));
  await jest.advanceTimersByTimeAsync(0);
  expect(queryClient.getQueryData(queryKey)).toEqual(expectedData);
});

describe('refetchStaleQuery', () => {
  it.each([
    ['refetches a stale list', 'recent', 31_000, 1, 1],
    ['skips a fresh list', 'recent', 29_000, 1, 0],
    ['skips a search', 'none', 31_000, 1, 0],
    ['skips a long list', 'recent', 31_000, RETAINED_PAGE_COUNT + 1, 0],
  ] as const)('%s', async (_, retention, ageMs, pageCount, expectedFetchCount) => {
    const queryFn = async () => buildPagedData(pageCount);
    await queryClient.prefetchQuery({ queryKey, queryFn, meta: { retention } });
    jest.advanceTimersByTime(ageMs);

    refetchStaleQuery(queryClient, queryKey);

    expect(queryClient.isFetching()).toBe(expectedFetchCount);
  });
});
