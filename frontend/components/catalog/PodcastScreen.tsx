import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { Screen } from '@/components/shell/Screen';
import { ARTWORK_SIZES } from '@/components/ui/Artwork';
import { ChipGroup } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { Column } from '@/components/ui/Layout';
import { ScrollArea } from '@/components/ui/List';
import { LoadFailure } from '@/components/ui/LoadFailure';
import { NothingFound } from '@/components/ui/NothingFound';
import { PagedList } from '@/components/ui/PagedList';
import { HeaderPlaceholder, RowsPlaceholder } from '@/components/ui/Placeholder';
import { ProgressNote } from '@/components/ui/ProgressNote';
import { SearchField } from '@/components/ui/SearchField';
import type { Choice } from '@/components/ui/SegmentedControl';
import { StateMessage } from '@/components/ui/StateMessage';
import { Text } from '@/components/ui/Text';
import { getPodcastUrl } from '@/config/links';
import {
  type EpisodeSort,
  usePodcast,
  usePodcastEpisodes,
  usePodcastSummary,
} from '@/hooks/queries/podcasts';
import { combineLoadStates } from '@/hooks/queries/queryHelpers';
import { useScrolledPast } from '@/hooks/useScrolledPast';
import { useSearchText } from '@/hooks/useSearchText';
import { useDependencies } from '@/services/platform/dependencies';
import { PodcastIcon, ShareIcon } from '@/theme/icons';
import { spacing } from '@/theme/metrics';

import { ArtworkBackdrop } from './ArtworkBackdrop';
import { CatalogNotice } from './CatalogNotice';
import { PodcastEpisodeRow } from './PodcastEpisodeRow';
import { PodcastHeader } from './PodcastHeader';

const SORT_OPTIONS: Choice<EpisodeSort>[] = [
  { value: 'newest', title: 'Newest' },
  { value: 'oldest', title: 'Oldest' },
  { value: 'top_rated', title: 'Top rated' },
];

export function PodcastScreen({ podcastId }: { podcastId: number }) {
  const { shareText } = useDependencies();
  const [sort, setSort] = useState<EpisodeSort>('newest');
  const search = useSearchText();
  const { isScrolledPast, onScroll } = useScrolledPast(ARTWORK_SIZES.card.size / 2);
  const podcastQuery = usePodcast(podcastId);
  const episodes = usePodcastEpisodes(podcastId, sort, search.query);
  const firstPage = episodes.pages?.[0];
  const summary = usePodcastSummary(podcastId, firstPage?.is_refreshing === false);
  const podcast = podcastQuery.data;

  if (!podcast) {
    return (
      <Screen>
        <ScrollArea>
          {podcastQuery.error ? (
            <LoadFailure state={combineLoadStates(podcastQuery, episodes)} isCatalog />
          ) : (
            <>
              <HeaderPlaceholder image={ARTWORK_SIZES.card} />
              <RowsPlaceholder />
            </>
          )}
        </ScrollArea>
      </Screen>
    );
  }

  // The header is hidden during a search, because the keyboard would cover the matches below it.
  const isSearching = search.text !== '';
  const isPodcastEmpty =
    episodes.items?.length === 0 && !isSearching && summary.data?.episode_count === 0;
  const isHeaderVisible = !isScrolledPast && !isSearching;
  return (
    <Screen
      title={isHeaderVisible ? undefined : podcast.title}
      backdrop={<ArtworkBackdrop subject={podcast} isVisible={isHeaderVisible} />}
      actions={
        <IconButton
          icon={ShareIcon}
          label="Share"
          onPress={() => shareText(`${podcast.title}\n${getPodcastUrl(podcastId)}`)}
        />
      }
    >
      <PagedList
        result={{
          ...episodes,
          refreshList: () => Promise.all([episodes.refreshList(), summary.refetch()]),
        }}
        isCatalog
        onScroll={onScroll}
        renderScrollComponent={KeyboardAwareScrollView}
        renderItem={({ item }) => <PodcastEpisodeRow episode={item} />}
        placeholder={<RowsPlaceholder />}
        header={
          <>
            {!isSearching && (
              <PodcastHeader
                podcast={podcast}
                summary={summary.data}
                isLoading={podcastQuery.isFetching}
              />
            )}
            {!isPodcastEmpty && (
              <>
                <Column gutter style={styles.search}>
                  <SearchField
                    placeholder="Find an episode"
                    value={search.text}
                    onChangeText={search.setText}
                  />
                </Column>
                <ChipGroup
                  label="Sort episodes"
                  options={SORT_OPTIONS}
                  value={sort}
                  onChange={setSort}
                />
              </>
            )}
            {firstPage?.is_refreshing && !episodes.error && (
              <ProgressNote message="Checking for more episodes…" />
            )}
            {firstPage && (
              <CatalogNotice
                state={combineLoadStates(podcastQuery, episodes, summary)}
                isCatalogUnavailable={podcast.catalog_unavailable || firstPage.catalog_unavailable}
              />
            )}
          </>
        }
        empty={
          search.query ? (
            <NothingFound description="No episode has that in its title." />
          ) : (
            <StateMessage
              icon={PodcastIcon}
              title="No episodes yet"
              description="The catalog lists none for this podcast."
            />
          )
        }
        footer={
          firstPage?.is_truncated ? (
            <Text variant="caption" color="textTertiary" centered style={styles.footer}>
              Older episodes are not in the catalog.
            </Text>
          ) : null
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingTop: spacing.lg, paddingBottom: spacing.xs },
  footer: { padding: spacing.xl },
});
