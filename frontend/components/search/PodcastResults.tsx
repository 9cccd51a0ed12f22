import { CatalogNotice } from '@/components/catalog/CatalogNotice';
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

function hasFailed({ error, isCatalogUnavailable }: ListResult<unknown>): boolean {
  return error !== null || isCatalogUnavailable === true;
}

/** For a section whose failure is reported outside it. */
function omitFailure<TItem>(result: ListResult<TItem>): ListResult<TItem> {
  return { ...result, items: result.items ?? [], error: null, isCatalogUnavailable: false };
}

export function PodcastResults({ query }: { query: string }) {
  const podcasts = usePodcastSearch(query);
  const episodes = useEpisodeSearch(query);
  const sections = [podcasts, episodes];
  const haveBothFailed = sections.every(hasFailed);

  if (sections.every(hasFailedWithoutItems)) {
    return (
      <ScrollArea>
        <LoadFailure state={combineLoadStates(...sections)} isCatalog />
      </ScrollArea>
    );
  }
  return (
    <ScrollArea>
      {haveBothFailed && (
        <CatalogNotice state={combineLoadStates(...sections)} isCatalogUnavailable />
      )}
      <ContentSection
        title="Podcasts"
        result={haveBothFailed ? omitFailure(podcasts) : podcasts}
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
        result={haveBothFailed ? omitFailure(episodes) : episodes}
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
