// A log can commit later than one with a newer timestamp, so these functions compare ids with
// the server's first page instead of asking for entries newer than the top row.
import type { LogEntry } from '@/services/api/generated';
import type { Page } from '@/services/api/pages';

function isPostedAfter(entry: LogEntry, other: LogEntry): boolean {
  return (entry.posted_at ?? '') > (other.posted_at ?? '');
}

/** Whether a list that ends at `entries`' last row would have to include `entry`. */
function isWithinRange(entry: LogEntry, entries: LogEntry[], hasNextPage: boolean): boolean {
  const lastEntry = entries[entries.length - 1];
  return !hasNextPage || !lastEntry || isPostedAfter(entry, lastEntry);
}

function hasEntriesBeyondPage(entries: LogEntry[], page: Page<LogEntry>): boolean {
  const lastEntry = page.items[page.items.length - 1];
  return lastEntry !== undefined && entries.some((entry) => isPostedAfter(lastEntry, entry));
}

export function findNewEntries(
  shownEntries: LogEntry[],
  hasNextPage: boolean,
  latestPage: Page<LogEntry>,
): LogEntry[] {
  const shownIds = new Set(shownEntries.map((entry) => entry.id));
  return latestPage.items.filter(
    (entry) => !shownIds.has(entry.id) && isWithinRange(entry, shownEntries, hasNextPage),
  );
}

/** Appends later pages to `firstPage` until it reaches the last of `shownEntries`. */
export async function extendPage(
  firstPage: Page<LogEntry>,
  shownEntries: LogEntry[],
  maxRequestCount: number,
  fetchPage: (cursor: string) => Promise<Page<LogEntry>>,
): Promise<Page<LogEntry>> {
  let page = firstPage;
  for (let requestCount = 0; requestCount < maxRequestCount; requestCount += 1) {
    if (page.next_cursor === null || !hasEntriesBeyondPage(shownEntries, page)) break;
    const nextPage = await fetchPage(page.next_cursor);
    page = { ...nextPage, items: [...page.items, ...nextPage.items] };
  }
  return page;
}

/** Updates the shown entries that `latestPage` holds, and removes those that it proves deleted. */
export function reconcileEntries(shownEntries: LogEntry[], latestPage: Page<LogEntry>): LogEntry[] {
  return shownEntries.flatMap((entry) => {
    const latestEntry = latestPage.items.find(({ id }) => id === entry.id);
    if (latestEntry) return latestEntry;
    return isWithinRange(entry, latestPage.items, latestPage.next_cursor !== null) ? [] : entry;
  });
}
