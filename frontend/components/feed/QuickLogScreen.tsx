import { EpisodeRow, EpisodeRowsPlaceholder } from '@/components/catalog/EpisodeRow';
import { ContentSection } from '@/components/search/ContentSection';
import { ExpandableRows } from '@/components/search/ExpandableRows';
import { FIND_EPISODE_ACTION } from '@/components/search/searchActions';
import { Screen } from '@/components/shell/Screen';
import { IconButton } from '@/components/ui/IconButton';
import { PagedList } from '@/components/ui/PagedList';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { StateMessage } from '@/components/ui/StateMessage';
import { useAccount } from '@/hooks/account/useAccount';
import { useNewEpisodes } from '@/hooks/queries/discovery';
import { RECENT_FILTER, useHistory } from '@/hooks/queries/history';
import { useListenLater } from '@/hooks/queries/listenLater';
import { useToday } from '@/stores/clockStore';
import { HeadphonesIcon, SearchIcon } from '@/theme/icons';

// Limits the scrolling to Listen later, which follows the new episodes.
const COLLAPSED_EPISODE_COUNT = 5;

/** The episodes that the user has most likely just heard. A row opens the Log Editor. */
export function QuickLogScreen() {
  const newEpisodes = useNewEpisodes();
  const listenLater = useListenLater();
  const haveBothFailed = [newEpisodes, listenLater].every(({ items, error }) => !items && error);
  return (
    <Screen
      title="Log an episode"
      actions={
        <IconButton
          icon={SearchIcon}
          label="Search podcasts"
          onPress={FIND_EPISODE_ACTION.onPress}
        />
      }
    >
      <PagedList
        result={{
          ...listenLater,
          refreshList: () => Promise.all([listenLater.refreshList(), newEpisodes.refetch()]),
        }}
        placeholder={<EpisodeRowsPlaceholder count={2} />}
        header={
          !haveBothFailed && (
            <>
              <TodayLogs />
              <ContentSection
                title="New from your shows"
                result={newEpisodes}
                placeholder={<EpisodeRowsPlaceholder count={4} />}
                isCatalog
              >
                {(episodes) => (
                  <ExpandableRows
                    collapsedCount={
                      listenLater.items?.length ? COLLAPSED_EPISODE_COUNT : episodes.length
                    }
                  >
                    {episodes.map((episode) => (
                      <EpisodeRow key={episode.id} episode={episode} opensEditor />
                    ))}
                  </ExpandableRows>
                )}
              </ContentSection>
            </>
          )
        }
        renderItem={({ item, index }) => (
          <>
            {index === 0 && <SectionLabel title="Listen later" />}
            <EpisodeRow episode={item} opensEditor />
          </>
        )}
        empty={
          newEpisodes.items?.length === 0 ? (
            <StateMessage
              icon={HeadphonesIcon}
              title="What did you just hear?"
              description="New episodes of shows you’ve logged appear here, with those you saved for later."
              action={FIND_EPISODE_ACTION}
            />
          ) : null
        }
      />
    </Screen>
  );
}

/** A saved episode leaves the other lists, so this section confirms the save and can reopen it. */
function TodayLogs() {
  const today = useToday();
  const history = useHistory(useAccount().userId, RECENT_FILTER);
  const items = history.items?.filter((entry) => entry.listened_on === today) ?? [];
  return (
    <ContentSection title="Logged today" result={{ ...history, items }} placeholder={null}>
      {(entries) => (
        <ExpandableRows collapsedCount={1}>
          {entries.map(({ episode }) => (
            <EpisodeRow key={episode.id} episode={episode} opensEditor />
          ))}
        </ExpandableRows>
      )}
    </ContentSection>
  );
}
