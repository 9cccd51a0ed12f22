import { SuggestedPeople } from '@/components/people/SuggestedPeople';
import { Screen } from '@/components/shell/Screen';
import { Column } from '@/components/ui/Layout';
import { ScrollArea } from '@/components/ui/List';
import { Notice } from '@/components/ui/Notice';
import { SearchField } from '@/components/ui/SearchField';
import { type Choice, SegmentedControl } from '@/components/ui/SegmentedControl';
import { StateMessage } from '@/components/ui/StateMessage';
import { useSearchText } from '@/hooks/useSearchText';
import { useIsOffline } from '@/stores/connectivityStore';
import { type SearchScope, setSearchScope, useSearchScopeStore } from '@/stores/searchScopeStore';
import { CloudOffIcon, UsersIcon } from '@/theme/icons';
import { countCodePoints } from '@/utils/text';

import { PeopleResults } from './PeopleResults';
import { PodcastDiscovery } from './PodcastDiscovery';
import { PodcastResults } from './PodcastResults';

const MIN_QUERY_LENGTH = 2;
const OFFLINE_MESSAGE = 'Search needs a connection';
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
          <StateMessage
            icon={CloudOffIcon}
            tone="neutral"
            title={OFFLINE_MESSAGE}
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
    <Screen title="Search" isTabRoot>
      <Column gap="sm" gutter>
        <SearchField placeholder="Podcasts or people" value={text} onChangeText={setText} />
        <SegmentedControl
          label="Search for"
          options={SCOPE_OPTIONS}
          value={scope}
          onChange={setSearchScope}
        />
        {isOffline && !hasQuery && (
          <Notice icon={CloudOffIcon} tone="neutral" message={OFFLINE_MESSAGE} />
        )}
      </Column>
      {renderContent()}
    </Screen>
  );
}

function PeopleDiscovery() {
  return (
    <ScrollArea>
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
