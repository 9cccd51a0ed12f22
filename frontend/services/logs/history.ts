import type { EpisodeListItem, LogEntry } from '@/services/api/generated';
import type { Page } from '@/services/api/pages';
import { normalizeSearchText } from '@/utils/text';

import type { LogChange, LogValues } from './logWrites';

/** A log from the server, or one that the viewer has just saved. */
export type HistoryEntry = LogEntry | (LogValues & { episode: EpisodeListItem });
export type HistorySort = 'date' | 'rating';
export type HistoryFilter = { sort: HistorySort; year?: number; favorite?: true; q?: string };

export function getListenedYear(log: LogValues): number {
  return Number(log.listened_on.slice(0, 4));
}

function matchesFilter(entry: HistoryEntry, { year, favorite, q = '' }: HistoryFilter): boolean {
  if (year !== undefined && getListenedYear(entry) !== year) return false;
  if (favorite && !entry.favorite) return false;
  const texts = [entry.episode.title, entry.episode.podcast_title, entry.review ?? ''];
  return texts.some((text) => normalizeSearchText(text).includes(normalizeSearchText(q)));
}

/** The order of GET /users/{id}/logs. */
function isSortedBefore(first: LogValues, second: LogValues, sort: HistorySort): boolean {
  if (sort === 'rating' && first.rating !== second.rating)
    return (first.rating ?? 0) > (second.rating ?? 0);
  if (first.listened_on !== second.listened_on) return first.listened_on > second.listened_on;
  if (first.created_at !== second.created_at) return first.created_at > second.created_at;
  return first.id > second.id;
}

export function filterHistory(entries: HistoryEntry[], filter: HistoryFilter): HistoryEntry[] {
  return entries
    .filter((entry) => matchesFilter(entry, filter))
    .sort((first, second) => (isSortedBefore(first, second, filter.sort) ? -1 : 1));
}

/** Moves the changed log to its sorted position, unless that lies beyond the loaded pages. */
export function applyChangeToHistory(
  pages: Page<HistoryEntry>[],
  { episode, log }: LogChange,
  filter: HistoryFilter,
): Page<HistoryEntry>[] {
  const isOtherEpisode = (item: HistoryEntry) => item.episode.id !== episode.id;
  // An unaffected page keeps its identity, so the query cache does not compare its rows.
  const updatedPages = pages.map((page) =>
    page.items.every(isOtherEpisode) ? page : { ...page, items: page.items.filter(isOtherEpisode) },
  );
  const entry = log && { ...log, episode };
  if (!entry || !matchesFilter(entry, filter)) return updatedPages;

  const precedesEntry = (item: HistoryEntry) => isSortedBefore(item, entry, filter.sort);
  const pageIndex = pages.findIndex(({ items, next_cursor }) => {
    const lastItem = items[items.length - 1];
    return next_cursor === null || (lastItem !== undefined && !precedesEntry(lastItem));
  });
  return updatedPages.map((page, index) => {
    if (index !== pageIndex) return page;
    const items = [...page.items];
    items.splice(items.filter(precedesEntry).length, 0, entry);
    return { ...page, items };
  });
}
