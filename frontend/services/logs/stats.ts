import type { EpisodeListItem, UserStats } from '@/services/api/generated';
import { getEpisodePodcast } from '@/services/catalog/episodes';

import { getLogCountDelta, type LogChange, type LogValues } from './logWrites';
import { getBucketRating } from './ratings';

const SECONDS_PER_HOUR = 3600;

/** Only the top podcasts are known, so a podcast that may be among the others changes nothing. */
function countPodcastLog(stats: UserStats, episode: EpisodeListItem, delta: number): UserStats {
  const isListed = stats.top_podcasts.some((podcast) => podcast.id === episode.podcast_id);
  const unlistedCount = stats.podcast_count - stats.top_podcasts.length;
  if (!isListed && unlistedCount > 0) return stats;

  const newPodcast = { ...getEpisodePodcast(episode), author: '', log_count: 0, avg_rating: null };
  const podcasts = (isListed ? stats.top_podcasts : [...stats.top_podcasts, newPodcast])
    .map((podcast) =>
      podcast.id === episode.podcast_id
        ? { ...podcast, log_count: podcast.log_count + delta }
        : podcast,
    )
    .filter((podcast) => podcast.log_count > 0)
    .sort((first, second) => second.log_count - first.log_count);
  return { ...stats, top_podcasts: podcasts, podcast_count: podcasts.length + unlistedCount };
}

/** Updates the counts. Averages are left to the server, which alone rounds them. */
export function applyChangeToStats(stats: UserStats, change: LogChange): UserStats {
  const { episode, log } = change;
  const delta = getLogCountDelta(change);

  function getDeltaWhere(matches: (candidate: LogValues) => boolean): number {
    return (
      Number(log !== null && matches(log)) -
      Number(episode.viewer_log !== null && matches(episode.viewer_log))
    );
  }

  return {
    ...countPodcastLog(stats, episode, delta),
    log_count: stats.log_count + delta,
    total_hours: Math.max(
      0,
      stats.total_hours + (delta * (episode.duration_sec ?? 0)) / SECONDS_PER_HOUR,
    ),
    months: stats.months.map((month) => ({
      ...month,
      log_count:
        month.log_count + getDeltaWhere(({ listened_on }) => listened_on.startsWith(month.month)),
    })),
    buckets: stats.buckets.map(
      (count, index) => count + getDeltaWhere(({ rating }) => rating === getBucketRating(index)),
    ),
  };
}
