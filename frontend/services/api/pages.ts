import type { InfiniteData } from '@tanstack/react-query';

export type Page<TItem> = { items: TItem[]; next_cursor: string | null };
export type PagedData<TItem> = InfiniteData<Page<TItem>>;

/** How many pages of a list are persisted, refetched in the background and kept off screen. */
export const RETAINED_PAGE_COUNT = 3;

function isPagedData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pageParams' in data;
}

export function exceedsRetainedPages(data: unknown): boolean {
  return isPagedData(data) && data.pages.length > RETAINED_PAGE_COUNT;
}

/** Keeps the retained pages of paged data, and returns any other data as it is. */
export function truncatePages(data: unknown): unknown {
  if (!isPagedData(data) || !exceedsRetainedPages(data)) return data;
  return {
    pages: data.pages.slice(0, RETAINED_PAGE_COUNT),
    pageParams: data.pageParams.slice(0, RETAINED_PAGE_COUNT),
  };
}

export function updatePageItems<TItem>(
  data: PagedData<TItem>,
  updateItems: (items: TItem[]) => TItem[],
): PagedData<TItem> {
  return {
    ...data,
    pages: data.pages.map((page) => ({ ...page, items: updateItems(page.items) })),
  };
}

/** An item whose sort key changed between two requests can be on two pages. It is listed once. */
export function flattenPages<TItem extends { id: string | number }>(pages: Page<TItem>[]): TItem[] {
  const itemsById = new Map<TItem['id'], TItem>();
  for (const page of pages) {
    for (const item of page.items) itemsById.set(item.id, item);
  }
  return [...itemsById.values()];
}
