import { EpisodeRow, EpisodeRowsPlaceholder } from '@/components/catalog/EpisodeRow';
import { PodcastRow } from '@/components/catalog/PodcastRow';
import { ScrollArea } from '@/components/ui/List';
import { createRetryAction, LoadFailure } from '@/components/ui/LoadFailure';
import { PullToRefresh } from '@/components/ui/PullToRefresh';
import { StateMessage } from '@/components/ui/StateMessage';
import {
  useNewEpisodes,
  useTopRatedEpisodes,
  useTrendingPodcasts,
} from '@/hooks/queries/discovery';
import { useRecentlyLogged } from '@/hooks/queries/feed';
import { combineLoadStates } from '@/hooks/queries/queryHelpers';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useIsOffline } from '@/stores/connectivityStore';
import { CompassIcon } from '@/theme/icons';
import { formatQuantity, formatStarRating, joinDetails } from '@/utils/format';

import { ContentSection } from './ContentSection';
import { CoverCard, CoverCarousel, CoverCarouselPlaceholder } from './CoverCarousel';
import { ExpandableRows } from './ExpandableRows';
import { OfflineSearchMessage, OfflineSearchNotice } from './OfflineSearch';

const COLLAPSED_EPISODE_COUNT = 3;

/** What Search shows before the user types. */
export function PodcastDiscovery() {
  const { openEpisode, openPodcast } = useAppNavigation();
  const isOffline = useIsOffline();
  const recentlyLogged = useRecentlyLogged();
  const newEpisodes = useNewEpisodes();
  const topRated = useTopRatedEpisodes();
  const trending = useTrendingPodcasts();
  const sections = [recentlyLogged, newEpisodes, topRated, trending];
  // A single carousel would leave the screen nearly blank, so trending is then a list.
  const isTrendingOnly = [recentlyLogged, newEpisodes, topRated].every(
    ({ items }) => items?.length === 0,
  );

  const loadState = combineLoadStates(...sections);

  if (sections.every(({ items, error }) => !items && error)) {
    return (
      <ScrollArea>
        {isOffline ? (
          <OfflineSearchMessage
            description="Nothing is saved on this phone yet."
            action={createRetryAction(loadState)}
          />
        ) : (
          <LoadFailure state={loadState} />
        )}
      </ScrollArea>
    );
  }
  return (
    <ScrollArea refreshControl={<PullToRefresh onRefresh={loadState.refetch} />}>
      <OfflineSearchNotice />
      <ContentSection
        title="Recently logged by people you follow"
        result={recentlyLogged}
        placeholder={<CoverCarouselPlaceholder />}
      >
        {(entries) => (
          <CoverCarousel>
            {entries.map(({ id, episode, rating, user }) => (
              <CoverCard
                key={id}
                subject={episode}
                caption={joinDetails(formatStarRating(rating), user.handle)}
                onPress={() => openEpisode(episode)}
              />
            ))}
          </CoverCarousel>
        )}
      </ContentSection>
      <ContentSection
        title="New from your shows"
        result={newEpisodes}
        placeholder={<EpisodeRowsPlaceholder count={COLLAPSED_EPISODE_COUNT} />}
        isCatalog
      >
        {(episodes) => (
          <ExpandableRows collapsedCount={COLLAPSED_EPISODE_COUNT}>
            {episodes.map((episode) => (
              <EpisodeRow key={episode.id} episode={episode} />
            ))}
          </ExpandableRows>
        )}
      </ContentSection>
      <ContentSection
        title="Top rated this week"
        result={topRated}
        placeholder={<CoverCarouselPlaceholder />}
      >
        {(episodes) => (
          <CoverCarousel>
            {episodes.map((episode) => (
              <CoverCard
                key={episode.id}
                subject={episode}
                caption={joinDetails(
                  formatStarRating(episode.avg_rating),
                  formatQuantity(episode.rating_count, 'rating'),
                )}
                onPress={() => openEpisode(episode)}
              />
            ))}
          </CoverCarousel>
        )}
      </ContentSection>
      <ContentSection
        title="Trending podcasts"
        result={trending}
        placeholder={<CoverCarouselPlaceholder />}
        isCatalog
      >
        {(podcasts) =>
          isTrendingOnly ? (
            podcasts.map((podcast) => <PodcastRow key={podcast.id} podcast={podcast} />)
          ) : (
            <CoverCarousel>
              {podcasts.map((podcast) => (
                <CoverCard
                  key={podcast.id}
                  subject={podcast}
                  caption={podcast.author}
                  onPress={() => openPodcast(podcast)}
                />
              ))}
            </CoverCarousel>
          )
        }
      </ContentSection>
      {isTrendingOnly && trending.items?.length === 0 && (
        <StateMessage
          icon={CompassIcon}
          title="Find what you’ve heard"
          description="Search by podcast, episode title or guest."
        />
      )}
    </ScrollArea>
  );
}
