import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';

import type { EpisodeListItem, UserSummary } from '@/services/api/generated';
import { type SearchScope, setSearchScope } from '@/stores/searchScopeStore';

import { seedEpisode } from './queries/episodes';
import { type PodcastData, seedPodcast } from './queries/podcasts';
import { seedProfile } from './queries/profiles';

/** Opens the Search tab on its first screen, with an empty field. */
export function openSearch(scope: SearchScope): void {
  setSearchScope(scope);
  const href = { pathname: '/search', params: { openedAt: Date.now() } } as const;
  router.navigate(href);
  // Alone, navigate would push a second Search onto the screens that the tab has open.
  router.dismissTo(href);
}

/** A screen opened by a link has nothing under it. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** Opens detail screens with the tapped row already cached, so they show at once, also offline. */
export function useAppNavigation() {
  const queryClient = useQueryClient();
  return {
    openEpisode(episode: EpisodeListItem) {
      seedEpisode(queryClient, episode);
      router.navigate(`/episode/${episode.id}`);
    },
    openLogEditor(episode: EpisodeListItem) {
      seedEpisode(queryClient, episode);
      router.navigate(`/log/${episode.id}`);
    },
    openPodcast(podcast: PodcastData) {
      seedPodcast(queryClient, podcast);
      router.navigate(`/podcast/${podcast.id}`);
    },
    openProfile(user: UserSummary) {
      seedProfile(queryClient, user);
      router.navigate(`/user/${user.id}`);
    },
  };
}
