import { QueryClient, QueryObserver } from '@tanstack/react-query';

import { RETAINED_PAGE_COUNT } from '@/services/api/pages';
import type { Retention } from '@/services/api/queryClient';
import { openCacheDatabase } from '@/services/offline/databases';
import { MAX_RECENT_JSON_LENGTH, QueryPersister } from '@/services/offline/QueryPersister';

import { buildPagedData } from '../../support/builders';

// Two of these fit in the cache, and three do not.
const LARGE_DATA = 'x'.repeat(MAX_RECENT_JSON_LENGTH * 0.4);

async function openCache(owner = 'user-1@1.0.0') {
  const database = await openCacheDatabase();
  const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  const persister = new QueryPersister(database, queryClient, owner);
  await persister.restoreQueries();
  return { database, queryClient, persister };
}

let cache: Awaited<ReturnType<typeof openCache>>;

beforeEach(async () => {
  cache = await openCache();
});

async function storeQuery(name: string, retention: Retention, data: unknown) {
  await cache.queryClient.fetchQuery({
    queryKey: [name],
    queryFn: () => data,
    meta: { retention },
  });
  await cache.persister.writeChanges();
}

async function restoreQuery(name: string) {
  return (await openCache()).queryClient.getQueryState([name]);
}

async function listRestoredNames(owner?: string) {
  const queries = (await openCache(owner)).queryClient.getQueryCache().getAll();
  return queries.map((query) => query.queryKey[0]).sort();
}

it('restores a query as stale data', async () => {
  await storeQuery('feed', 'pinned', ['entry']);
  expect(await restoreQuery('feed')).toMatchObject({ data: ['entry'], dataUpdatedAt: 0 });
});

it('does not store a query without retention', async () => {
  await storeQuery('search', 'none', ['result']);
  expect(await listRestoredNames()).toEqual([]);
});

it('stores an update to a restored query that no screen has used', async () => {
  await storeQuery('episode', 'recent', 'unlogged');
  cache = await openCache();
  cache.queryClient.setQueryData(['episode'], 'logged');
  await cache.persister.writeChanges();
  expect((await restoreQuery('episode'))?.data).toBe('logged');
});

describe('ownership', () => {
  it.each([
    ['another account', 'user-2@1.0.0'],
    ['another app version', 'user-1@1.1.0'],
  ])('deletes the cache when %s opens it', async (_, owner) => {
    await storeQuery('feed', 'pinned', ['entry']);
    expect(await listRestoredNames(owner)).toEqual([]);
    expect(await listRestoredNames()).toEqual([]);
  });

  it('does not store a response that arrives after sign-out', async () => {
    await storeQuery('feed', 'pinned', ['entry']);
    cache.persister.close();
    await cache.persister.deleteAllQueries();
    await storeQuery('profile', 'pinned', 'late response');
    expect(await listRestoredNames()).toEqual([]);
  });
});

describe('bounds', () => {
  it('evicts the oldest recent query past the size limit', async () => {
    for (const name of ['first', 'second', 'third']) await storeQuery(name, 'recent', LARGE_DATA);
    expect(await listRestoredNames()).toEqual(['second', 'third']);
  });

  it('never evicts a pinned query', async () => {
    await storeQuery('profile', 'pinned', LARGE_DATA);
    for (const name of ['first', 'second', 'third']) await storeQuery(name, 'recent', LARGE_DATA);
    expect(await listRestoredNames()).toContain('profile');
  });

  it('evicts a reopened query last', async () => {
    for (const name of ['first', 'second']) await storeQuery(name, 'recent', LARGE_DATA);
    const observer = new QueryObserver(cache.queryClient, {
      queryKey: ['first'],
      meta: { retention: 'recent' },
      enabled: false,
    });
    observer.subscribe(jest.fn());
    await storeQuery('third', 'recent', LARGE_DATA);
    expect(await listRestoredNames()).toEqual(['first', 'third']);
  });

  it('stores only the first pages of a long list', async () => {
    await storeQuery('history', 'pinned', buildPagedData(10));
    expect((await restoreQuery('history'))?.data).toEqual(buildPagedData(RETAINED_PAGE_COUNT));
  });

  it('writes nothing when a later page loads', async () => {
    await storeQuery('history', 'pinned', buildPagedData(RETAINED_PAGE_COUNT));
    const runStatement = jest.spyOn(cache.database, 'runStatement');
    await storeQuery('history', 'pinned', buildPagedData(RETAINED_PAGE_COUNT + 1));
    expect(runStatement).not.toHaveBeenCalled();
  });
});

it('deletes the row of a query whose data was dropped', async () => {
  await storeQuery('profile', 'recent', ['entry']);
  cache.queryClient
    .getQueryCache()
    .find({ queryKey: ['profile'] })
    ?.setState({ data: undefined });
  await cache.persister.writeChanges();
  expect(await listRestoredNames()).toEqual([]);
});
