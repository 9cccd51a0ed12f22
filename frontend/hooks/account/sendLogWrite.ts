import type { QueryClient } from '@tanstack/react-query';

import { DISCOVERY_KEY } from '@/hooks/queries/discovery';
import { getEpisodeKey, updateCachedEpisode } from '@/hooks/queries/episodes';
import { updateCachedHistory } from '@/hooks/queries/history';
import { LISTEN_LATER_KEY } from '@/hooks/queries/listenLater';
import { getPodcastKey, updateCachedPodcastSummary } from '@/hooks/queries/podcasts';
import { getUserKey, updateCachedLogCount } from '@/hooks/queries/profiles';
import { updateCachedStats } from '@/hooks/queries/stats';
import { TASTE_MATCH_KEY } from '@/hooks/queries/tasteMatch';
import { deleteLog, type EpisodeListItem, type LogRecord, saveLog } from '@/services/api/generated';
import { isRefetchable, restartRunningFetches } from '@/services/api/queryClient';
import type { OutboxEntry } from '@/services/offline/OutboxTable';

type EpisodeUpdate = Pick<EpisodeListItem, 'viewer_log'> & Partial<EpisodeListItem>;

async function requestLogWrite({ id, episode, write }: OutboxEntry): Promise<EpisodeUpdate> {
  // With the sequence number, the server refuses a request that arrives after a newer one.
  const options = { path: { episode_id: episode.id }, query: { sequence: id } };
  if (write === null) {
    await deleteLog(options);
    return { viewer_log: null };
  }
  const { viewer_log, is_in_listen_later } = (await saveLog({ ...options, body: write })).data
    .episode;
  return { viewer_log, is_in_listen_later };
}

/** Sends `entry` and puts the result in the cache, so no screen changes when the entry is removed. */
export async function sendLogWrite(
  queryClient: QueryClient,
  userId: string,
  entry: OutboxEntry,
): Promise<LogRecord | null> {
  const { episode } = entry;
  const episodeUpdate = await requestLogWrite(entry);
  const log = episodeUpdate.viewer_log;
  const change = { episode, log };

  restartRunningFetches(queryClient);
  updateCachedHistory(queryClient, userId, change);
  updateCachedLogCount(queryClient, userId, change);
  updateCachedStats(queryClient, userId, change);
  updateCachedPodcastSummary(queryClient, change);
  updateCachedEpisode(queryClient, episode.id, episodeUpdate);

  const affectedKeys = [
    getEpisodeKey(episode.id),
    getPodcastKey(episode.podcast_id),
    getUserKey(userId),
    DISCOVERY_KEY,
    LISTEN_LATER_KEY,
    TASTE_MATCH_KEY,
  ];
  for (const queryKey of affectedKeys) {
    void queryClient.invalidateQueries({ queryKey, predicate: isRefetchable });
  }
  return log;
}
