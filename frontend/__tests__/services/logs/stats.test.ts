import type { UserStats } from '@/services/api/generated';
import { getBucketIndex } from '@/services/logs/ratings';
import { applyChangeToStats } from '@/services/logs/stats';

import { buildEpisode, buildLog } from '../../support/builders';

const EMPTY_STATS: UserStats = {
  log_count: 0,
  total_hours: 0,
  podcast_count: 0,
  avg_rating: null,
  buckets: Array(19).fill(0),
  months: ['2026-12', '2027-01'].map((month) => ({ month, log_count: 0, avg_rating: null })),
  top_podcasts: [],
};
const LOG = buildLog({ listened_on: '2027-01-01', rating: 6 });
const LOGGED_EPISODE = buildEpisode(1, { viewer_log: LOG });
const STATS = applyChangeToStats(EMPTY_STATS, { episode: buildEpisode(1), log: LOG });

it('adds a new log to the totals', () => {
  expect(STATS).toMatchObject({
    log_count: 1,
    total_hours: 1,
    podcast_count: 1,
    top_podcasts: [{ title: 'Night Kitchen', log_count: 1 }],
  });
});

it('removes a deleted log from every figure', () => {
  expect(applyChangeToStats(STATS, { episode: LOGGED_EPISODE, log: null })).toEqual(EMPTY_STATS);
});

it('moves an edited rating to its new bucket', () => {
  const log = { ...LOG, rating: 9 };
  const { buckets } = applyChangeToStats(STATS, { episode: LOGGED_EPISODE, log });
  expect([buckets[getBucketIndex(6)], buckets[getBucketIndex(9)]]).toEqual([0, 1]);
});

it('moves an edited date to its new month', () => {
  const log = { ...LOG, listened_on: '2026-12-31' };
  const { months } = applyChangeToStats(STATS, { episode: LOGGED_EPISODE, log });
  expect(months.map((month) => month.log_count)).toEqual([1, 0]);
});

it('counts an unrated log in the total but not in the distribution', () => {
  const stats = applyChangeToStats(STATS, { episode: buildEpisode(2), log: buildLog() });
  expect(stats).toMatchObject({ log_count: 2, buckets: STATS.buckets });
});

it('adds no hours for an unknown duration', () => {
  const episode = buildEpisode(2, { duration_sec: null });
  expect(applyChangeToStats(STATS, { episode, log: LOG }).total_hours).toBe(1);
});

it('does not count a podcast that may be among the unlisted ones', () => {
  const change = { episode: buildEpisode(2, { podcast_id: 2 }), log: LOG };
  expect(applyChangeToStats({ ...STATS, podcast_count: 8 }, change).podcast_count).toBe(8);
});
