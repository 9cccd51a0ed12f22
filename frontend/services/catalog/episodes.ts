import { getEpisodeUrl } from '@/config/links';
import type { EpisodeListItem, PodcastListItem } from '@/services/api/generated';
import { formatDay } from '@/utils/dates';
import { formatDuration, formatRating, joinDetails } from '@/utils/format';

export function getEpisodePodcast(episode: EpisodeListItem): Omit<PodcastListItem, 'author'> {
  return {
    id: episode.podcast_id,
    title: episode.podcast_title,
    image_url: episode.podcast_image_url,
  };
}

/** "Dec 30, 2026 · 1 h 42 min" */
export function formatEpisodeDetails(episode: EpisodeListItem, today: string): string {
  const date = episode.published_at ? formatDay(episode.published_at, today) : 'Date unknown';
  return joinDetails(date, formatDuration(episode.duration_sec));
}

export function buildShareMessage(episode: EpisodeListItem, rating: number | null): string {
  const subject = `“${episode.title}” from ${episode.podcast_title}`;
  const sentence =
    rating === null ? subject : `I rated ${subject} ${formatRating(rating)}/10 on Afterlisten.`;
  return `${sentence}\n${getEpisodeUrl(episode.podcast_id, episode.id)}`;
}
