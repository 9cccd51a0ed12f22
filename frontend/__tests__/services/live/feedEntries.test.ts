import type { LogEntry } from '@/services/api/generated';
import { extendPage, findNewEntries, reconcileEntries } from '@/services/live/feedEntries';

/** Creates one entry per minute number. A higher number is a newer entry. */
function createEntries(...minutes: number[]) {
  return minutes.map(
    (minute) =>
      ({
        id: `log-${minute}`,
        posted_at: new Date(Date.UTC(2027, 0, 1, 0, minute)).toISOString(),
      }) as LogEntry,
  );
}

function createPage(minutes: number[], nextCursor: string | null = null) {
  return { items: createEntries(...minutes), next_cursor: nextCursor };
}

describe('findNewEntries', () => {
  it('returns the entries that are not shown', () => {
    expect(findNewEntries(createEntries(2, 1), false, createPage([4, 3, 2, 1]))).toEqual(
      createEntries(4, 3),
    );
  });

  it('returns the whole page for an empty feed', () => {
    expect(findNewEntries([], false, createPage([2, 1]))).toEqual(createEntries(2, 1));
  });

  it('finds a late commit that is older than the top row', () => {
    expect(findNewEntries(createEntries(5, 3), true, createPage([5, 4, 3], 'next'))).toEqual(
      createEntries(4),
    );
  });

  it('ignores an older entry that a deletion moved up from the second page', () => {
    expect(findNewEntries(createEntries(5, 3), true, createPage([5, 3, 2], 'next'))).toEqual([]);
  });
});

describe('reconcileEntries', () => {
  it('replaces an edited entry', () => {
    const editedEntries = createEntries(1).map((entry) => ({ ...entry, review: 'Edited' }));

    expect(reconcileEntries(createEntries(1), { items: editedEntries, next_cursor: null })).toEqual(
      editedEntries,
    );
  });

  it('inserts no new entry', () => {
    expect(reconcileEntries(createEntries(1), createPage([2, 1]))).toEqual(createEntries(1));
  });

  it('removes an entry that is missing within the range of the page', () => {
    expect(reconcileEntries(createEntries(5, 4, 3), createPage([5, 3], 'next'))).toEqual(
      createEntries(5, 3),
    );
  });

  it('keeps an entry that a later page may hold', () => {
    expect(reconcileEntries(createEntries(5, 4, 3), createPage([5, 4], 'next'))).toEqual(
      createEntries(5, 4, 3),
    );
  });

  it('removes an older entry when there is no later page', () => {
    expect(reconcileEntries(createEntries(5, 4, 3), createPage([5, 4]))).toEqual(
      createEntries(5, 4),
    );
  });
});

describe('extendPage', () => {
  const firstPage = createPage([9, 8], 'second');
  const fetchPage = jest.fn(async (cursor: string) =>
    cursor === 'second' ? createPage([7, 5], 'third') : createPage([4, 3]),
  );

  it('makes no request when the first page covers the shown entries', async () => {
    await extendPage(firstPage, createEntries(9, 8), 5, fetchPage);

    expect(fetchPage).not.toHaveBeenCalled();
  });

  it('stops after passing the last shown entry, even if that was deleted', async () => {
    expect(await extendPage(firstPage, createEntries(9, 6), 5, fetchPage)).toEqual(
      createPage([9, 8, 7, 5], 'third'),
    );
  });

  it('stops at the end of the feed', async () => {
    expect(await extendPage(firstPage, createEntries(1), 5, fetchPage)).toEqual(
      createPage([9, 8, 7, 5, 4, 3]),
    );
  });

  it('makes at most maxRequestCount requests', async () => {
    await extendPage(firstPage, createEntries(1), 1, fetchPage);

    expect(fetchPage).toHaveBeenCalledTimes(1);
  });
});
