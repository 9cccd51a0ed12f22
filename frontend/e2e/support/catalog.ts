import {
  type EpisodeListItem,
  listPodcastEpisodes,
  type LogWrite,
  saveLog,
  searchPodcasts,
} from '@/services/api/generated';
import { formatIsoDate } from '@/utils/dates';

import type { TestUser } from './users';

const DAILY_PODCAST_TITLE = 'The Daily Detour';

// The tests of one worker share a server, so each takes episodes that no earlier test has used.
const usedEpisodeIds = new Set<number>();

export async function findPodcast({ client }: TestUser, title = DAILY_PODCAST_TITLE) {
  const { data } = await searchPodcasts({ client, query: { q: title } });
  const podcast = data.items.find((item) => item.title === title);
  if (!podcast) throw new Error(`The fictional catalog has no podcast with title "${title}".`);
  return podcast;
}

/** Returns an episode that has no ratings and that no other test uses. */
export async function takeUnratedEpisode(
  user: TestUser,
  cursor?: string,
): Promise<EpisodeListItem> {
  const { data } = await listPodcastEpisodes({
    client: user.client,
    path: { podcast_id: (await findPodcast(user)).id },
    query: { sort: 'oldest', cursor },
  });
  const episode = data.items.find(
    (item) => item.rating_count === 0 && !usedEpisodeIds.has(item.id),
  );
  if (!episode) {
    if (data.next_cursor === null) throw new Error('Every unrated episode is in usedEpisodeIds.');
    return takeUnratedEpisode(user, data.next_cursor);
  }
  usedEpisodeIds.add(episode.id);
  return episode;
}

/** Saves a log through the API, as another device would. */
export async function logEpisode(
  { client }: TestUser,
  episode: EpisodeListItem,
  values: Partial<LogWrite> = {},
) {
  const body = { listened_on: formatIsoDate(new Date()), ...values };
  return (await saveLog({ client, path: { episode_id: episode.id }, body })).data;
}
