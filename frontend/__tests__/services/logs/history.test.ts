import type { LogRecord } from '@/services/api/generated';
import { applyChangeToHistory, type HistoryFilter } from '@/services/logs/history';

import { buildEpisode, buildLog } from '../../support/builders';

const BY_DATE: HistoryFilter = { sort: 'date' };
const ITEMS = [
  { ...buildLog({ listened_on: '2027-01-08', rating: 9 }), episode: buildEpisode(1) },
  { ...buildLog({ listened_on: '2027-01-02', rating: 4 }), episode: buildEpisode(2) },
];

/** Returns the episode ids of ITEMS after the change. Null `values` delete the log. */
function applyChange(
  episodeId: number,
  values: Partial<LogRecord> | null,
  filter = BY_DATE,
  nextCursor: string | null = null,
) {
  const change = { episode: buildEpisode(episodeId), log: values && buildLog(values) };
  const pages = applyChangeToHistory([{ items: ITEMS, next_cursor: nextCursor }], change, filter);
  return pages.flatMap((page) => page.items.map((item) => item.episode.id));
}

it('inserts a new log by its listened date', () => {
  expect(applyChange(3, { listened_on: '2027-01-05' })).toEqual([1, 3, 2]);
});

it('puts the newer of two logs of one day first', () => {
  const values = { listened_on: '2027-01-08', created_at: '2027-01-08T23:00:00Z' };
  expect(applyChange(3, values)).toEqual([3, 1, 2]);
});

it('moves an edited log without duplicating it', () => {
  expect(applyChange(2, { listened_on: '2027-01-09' })).toEqual([2, 1]);
});

it('removes a deleted log', () => {
  expect(applyChange(1, null)).toEqual([2]);
});

it('leaves out a log that belongs on a page that has not loaded', () => {
  expect(applyChange(3, { listened_on: '2026-06-01' }, BY_DATE, 'page-2')).toEqual([1, 2]);
});

it.each([
  [10, [3, 1, 2]],
  [null, [1, 2, 3]],
])('sorts a log with rating %p by rating', (rating, expectedIds) => {
  expect(applyChange(3, { rating }, { sort: 'rating' })).toEqual(expectedIds);
});

it.each<Partial<HistoryFilter>>([{ year: 2026 }, { favorite: true }, { q: 'pepper' }])(
  'leaves out a log that does not match %j',
  (filter) => {
    expect(applyChange(3, { review: 'Salt' }, { ...BY_DATE, ...filter })).not.toContain(3);
  },
);

it('searches the review without regard to case and accents', () => {
  expect(applyChange(3, { review: 'With José' }, { ...BY_DATE, q: 'jose' })).toContain(3);
});
