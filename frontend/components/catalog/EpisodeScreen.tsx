import { LogFooter } from '@/components/logs/LogFooter';
import { OwnLogCard } from '@/components/logs/OwnLogCard';
import { ReviewRow } from '@/components/logs/ReviewRow';
import { Screen } from '@/components/shell/Screen';
import { ARTWORK_SIZES } from '@/components/ui/Artwork';
import { Column } from '@/components/ui/Layout';
import { ScrollArea } from '@/components/ui/List';
import { LoadFailure, LoadFailureNotice, OfflineNotice } from '@/components/ui/LoadFailure';
import { PagedList } from '@/components/ui/PagedList';
import { RowsPlaceholder } from '@/components/ui/Placeholder';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Text } from '@/components/ui/Text';
import {
  type EpisodeData,
  useEpisode,
  useEpisodeReviews,
  useEpisodeSummary,
} from '@/hooks/queries/episodes';
import { combineLoadStates, type LoadState } from '@/hooks/queries/queryHelpers';
import { useScrolledPast } from '@/hooks/useScrolledPast';

import { ArtworkBackdrop } from './ArtworkBackdrop';
import { CatalogNotice } from './CatalogNotice';
import { CommunityRating, CommunityRatingPlaceholder } from './CommunityRating';
import { Description } from './Description';
import { EpisodeHeader, EpisodeHeaderPlaceholder } from './EpisodeHeader';
import { ListenLaterButton } from './ListenLaterButton';
import { PlayerLinks } from './PlayerLinks';
import { ShareButton } from './ShareButton';

export function EpisodeScreen({ episodeId }: { episodeId: number }) {
  const query = useEpisode(episodeId);
  if (query.data) return <LoadedEpisodeScreen episode={query.data} loadState={query} />;
  return (
    <Screen>
      <ScrollArea>
        {query.error ? <LoadFailure state={query} isCatalog /> : <EpisodeHeaderPlaceholder />}
      </ScrollArea>
    </Screen>
  );
}

function LoadedEpisodeScreen({
  episode,
  loadState,
}: {
  episode: EpisodeData;
  loadState: LoadState;
}) {
  const { isScrolledPast, onScroll } = useScrolledPast(ARTWORK_SIZES.hero.size);
  const summary = useEpisodeSummary(episode.id);
  const reviews = useEpisodeReviews(episode.id);
  const { refetch: refetchAll } = combineLoadStates(loadState, summary, reviews);

  function getSectionTitle(index: number): string | null {
    const isFollowed = reviews.items?.[index]?.is_followed;
    if (isFollowed === reviews.items?.[index - 1]?.is_followed) return null;
    if (isFollowed) return 'From people you follow';
    return index === 0 ? 'Reviews' : 'From everyone else';
  }

  return (
    <Screen
      title={isScrolledPast ? episode.title : undefined}
      backdrop={<ArtworkBackdrop subject={episode} isVisible={!isScrolledPast} />}
      actions={
        <>
          <ListenLaterButton episode={episode} />
          <ShareButton episode={episode} />
        </>
      }
    >
      <PagedList
        result={{
          ...reviews,
          refetch: refetchAll,
          refreshList: () =>
            Promise.all([reviews.refreshList(), summary.refetch(), loadState.refetch()]),
        }}
        onScroll={onScroll}
        placeholder={<RowsPlaceholder count={2} />}
        empty={
          <>
            <SectionLabel title="Reviews" />
            <Column gutter>
              <Text color="textTertiary">No reviews from others yet</Text>
            </Column>
          </>
        }
        offlineNotice={
          <OfflineNotice
            message={
              summary.data ? 'Reviews need a connection.' : 'Ratings and reviews need a connection.'
            }
          />
        }
        header={
          <>
            <EpisodeHeader episode={episode} />
            <CatalogNotice state={loadState} isCatalogUnavailable={episode.catalog_unavailable} />
            <Column gap="md" gutter>
              <Description text={episode.description} isLoading={loadState.isFetching} />
              {summary.data && <CommunityRating summary={summary.data} episode={episode} />}
              {summary.isPending && <CommunityRatingPlaceholder />}
              <OwnLogCard episode={episode} />
            </Column>
            {summary.isLoadingError && !reviews.error && <LoadFailureNotice state={summary} />}
            {episode.podcast_itunes_id != null && (
              <PlayerLinks itunesId={episode.podcast_itunes_id} />
            )}
          </>
        }
        renderItem={({ item, index }) => {
          const sectionTitle = getSectionTitle(index);
          return (
            <>
              {sectionTitle && <SectionLabel title={sectionTitle} />}
              <ReviewRow review={item} episode={episode} />
            </>
          );
        }}
      />
      <LogFooter episode={episode} />
    </Screen>
  );
}
