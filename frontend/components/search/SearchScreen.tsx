import { SuggestedPeople } from '@/components/people/SuggestedPeople';
import { Screen } from '@/components/shell/Screen';
import { Column } from '@/components/ui/Layout';
import { ScrollArea } from '@/components/ui/List';
import { SearchField } from '@/components/ui/SearchField';
import { type Choice, SegmentedControl } from '@/components/ui/SegmentedControl';
import { StateMessage } from '@/components/ui/StateMessage';
import { useSearchText } from '@/hooks/useSearchText';
import { useIsOffline } from '@/stores/connectivityStore';
import { type SearchScope, setSearchScope, useSearchScopeStore } from '@/stores/searchScopeStore';
import { UsersIcon } from '@/theme/icons';
import { countCodePoints } from '@/utils/text';

import { OfflineSearchMessage, OfflineSearchNotice } from './OfflineSearch';
import { PeopleResults } from './PeopleResults';
import { PodcastDiscovery } from './PodcastDiscovery';
import { PodcastResults } from './PodcastResults';

const MIN_QUERY_LENGTH = 2;
const SCOPE_OPTIONS: Choice<SearchScope>[] = [
  { value: 'podcasts', title: 'Podcasts' },
  { value: 'people', title: 'People' },
];

export function SearchScreen() {
  const { scope } = useSearchScopeStore();
  const { text, setText, query } = useSearchText();
  const isOffline = useIsOffline();
  const hasQuery = countCodePoints(query) >= MIN_QUERY_LENGTH;

  function renderContent() {
    if (!hasQuery) return scope === 'podcasts' ? <PodcastDiscovery /> : <PeopleDiscovery />;
    if (isOffline) {
      return (
        <ScrollArea>
          <OfflineSearchMessage
            description="You can still log episodes that are saved on this phone."
            action={{ title: 'Show saved episodes', onPress: showDiscovery }}
          />
        </ScrollArea>
      );
    }
    return scope === 'podcasts' ? (
      <PodcastResults key={query} query={query} />
    ) : (
      <PeopleResults key={query} query={query} />
    );
  }

  function showDiscovery() {
    setText('');
    setSearchScope('podcasts');
  }

  return (
    <Screen
      title="Search"
      isTabRoot
      pinned={
        <Column gap="sm" gutter>
          <SearchField placeholder="Podcasts or people" value={text} onChangeText={setText} />
          <SegmentedControl
            label="Search for"
            options={SCOPE_OPTIONS}
            value={scope}
            onChange={setSearchScope}
          />
        </Column>
      }
    >
      {renderContent()}
    </Screen>
  );
}

function PeopleDiscovery() {
  return (
    <ScrollArea>
      <OfflineSearchNotice />
      <SuggestedPeople
        empty={
          <StateMessage
            icon={UsersIcon}
            title="Find your friends"
            description="Search by handle or name."
          />
        }
      />
    </ScrollArea>
  );
}
