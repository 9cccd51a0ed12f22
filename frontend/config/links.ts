export const PODCAST_INDEX_URL = 'https://podcastindex.org';

export function getPodcastUrl(podcastId: number): string {
  return `${PODCAST_INDEX_URL}/podcast/${podcastId}`;
}

export function getEpisodeUrl(podcastId: number, episodeId: number): string {
  return `${getPodcastUrl(podcastId)}?episode=${episodeId}`;
}

/** Players identify a podcast by its iTunes id. None has a public link to a single episode. */
export function getPlayerLinks(itunesId: number): { name: string; url: string }[] {
  return [
    { name: 'Apple Podcasts', url: `https://podcasts.apple.com/podcast/id${itunesId}` },
    { name: 'Overcast', url: `https://overcast.fm/itunes${itunesId}` },
    { name: 'Pocket Casts', url: `https://pca.st/itunes/${itunesId}` },
  ];
}

export function getLegalPageUrl(
  apiUrl: string,
  page: 'terms' | 'privacy' | 'account-deletion',
): string {
  return `${apiUrl}/${page}`;
}
