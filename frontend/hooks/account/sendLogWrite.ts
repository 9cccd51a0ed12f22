import type { QueryClient } from '@tanstack/react-query';

import { DISCOVERY_KEY } from '@/hooks/queries/discovery';
import { getEpisodeKey, updateCachedEpisode } from '@/hooks/queries/episodes';
import { updateCachedHistory } from '@/hooks/queries/history';
import { LISTEN_LATER_KEY } from '@/hooks/queries/listenLater';
import { getPodcastKey } from '@/hooks/queries/podcasts';
import { getUserKey, updateCachedLogCount } from '@/hooks/queries/profiles';
import { updateCachedStats } from '@/hooks/queries/stats';
import { TASTE_MATCH_KEY } from '@/hooks/queries/tasteMatch';
import { deleteLog, type LogRecord, saveLog } from '@/services/api/generated';
import { isRefetchable, restartRunningFetches } from '@/services/api/queryClient';
import type { OutboxEntry } from '@/services/offline/OutboxTable';

async function requestLogWrite({ episode, write }: OutboxEntry): Promise<LogRecord | null> {
  const path = { episode_id: episode.id };
  if (write) return (await saveLog({ path, body: write })).data.episode.viewer_log;
  await deleteLog({ path });
  return null;
}

/** Sends `entry` and puts the result in the cache, so no screen changes when the entry is removed. */
export async function sendLogWrite(
  queryClient: QueryClient,
  userId: string,
  entry: OutboxEntry,
): Promise<LogRecord | null> {
  const { episode } = entry;
  const log = await requestLogWrite(entry);
  const change = { episode, log };

  restartRunningFetches(queryClient);
  updateCachedHistory(queryClient, userId, change);
  updateCachedLogCount(queryClient, userId, change);
  updateCachedStats(queryClient, userId, change);
  updateCachedEpisode(
    queryClient,
    episode.id,
    log ? { viewer_log: log, is_in_listen_later: false } : { viewer_log: null },
  );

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
