import { EpisodeRow, EpisodeRowsPlaceholder } from '@/components/catalog/EpisodeRow';
import { PodcastRow } from '@/components/catalog/PodcastRow';
import { ScrollArea } from '@/components/ui/List';
import { LoadFailure } from '@/components/ui/LoadFailure';
import { NothingFound } from '@/components/ui/NothingFound';
import { combineLoadStates, type ListResult } from '@/hooks/queries/queryHelpers';
import { useEpisodeSearch, usePodcastSearch } from '@/hooks/queries/search';

import { ContentSection } from './ContentSection';
import { ExpandableRows } from './ExpandableRows';

const COLLAPSED_PODCAST_COUNT = 5;

function hasFailedWithoutItems({
  items,
  error,
  isCatalogUnavailable,
}: ListResult<unknown>): boolean {
  return items ? items.length === 0 && isCatalogUnavailable === true : error !== null;
}

export function PodcastResults({ query }: { query: string }) {
  const podcasts = usePodcastSearch(query);
  const episodes = useEpisodeSearch(query);
  const sections = [podcasts, episodes];

  if (sections.every(hasFailedWithoutItems)) {
    return (
      <ScrollArea>
        <LoadFailure state={combineLoadStates(...sections)} isCatalog />
      </ScrollArea>
    );
  }
  return (
    <ScrollArea>
      <ContentSection
        title="Podcasts"
        result={podcasts}
        placeholder={<EpisodeRowsPlaceholder count={4} />}
        isCatalog
      >
        {(items) => (
          <ExpandableRows collapsedCount={COLLAPSED_PODCAST_COUNT}>
            {items.map((podcast) => (
              <PodcastRow key={podcast.id} podcast={podcast} />
            ))}
          </ExpandableRows>
        )}
      </ContentSection>
      <ContentSection
        title="Episodes"
        result={episodes}
        placeholder={<EpisodeRowsPlaceholder count={3} />}
        isCatalog
      >
        {(items) => items.map((episode) => <EpisodeRow key={episode.id} episode={episode} />)}
      </ContentSection>
      {sections.every(
        (section) => section.items?.length === 0 && !hasFailedWithoutItems(section),
      ) && <NothingFound description="Check the spelling, or try a host or guest’s name." />}
    </ScrollArea>
  );
}
