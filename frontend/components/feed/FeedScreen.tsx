import type { FlashListRef } from '@shopify/flash-list';
import { router } from 'expo-router';
import { useRef } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { SuggestedPeople } from '@/components/people/SuggestedPeople';
import { FIND_PEOPLE_ACTION } from '@/components/search/searchActions';
import { Screen } from '@/components/shell/Screen';
import { IconButton } from '@/components/ui/IconButton';
import { PagedList } from '@/components/ui/PagedList';
import { StateMessage } from '@/components/ui/StateMessage';
import { useHasUnreadActivity } from '@/hooks/queries/activity';
import { useFeed } from '@/hooks/queries/feed';
import type { LogEntry } from '@/services/api/generated';
import { BellIcon, CirclePlusIcon, UsersIcon } from '@/theme/icons';

import { FeedCard, FeedPlaceholder } from './FeedCard';
import { NewPostsButton } from './NewPostsButton';

export function FeedScreen() {
  const listRef = useRef<FlashListRef<LogEntry>>(null);
  const prefersReducedMotion = useReducedMotion();
  const { list, newEntryCount, hasMoreNewEntries, showNewEntries } = useFeed();
  const hasUnreadActivity = useHasUnreadActivity();

  function scrollToNewEntries() {
    showNewEntries();
    listRef.current?.scrollToTop({ animated: !prefersReducedMotion });
  }

  return (
    <Screen
      title="Feed"
      isTabRoot
      actions={
        <>
          <IconButton
            icon={BellIcon}
            label={hasUnreadActivity ? 'Activity, unread' : 'Activity'}
            hasBadge={hasUnreadActivity}
            onPress={() => router.navigate('/activity')}
          />
          <IconButton
            icon={CirclePlusIcon}
            label="Log an episode"
            onPress={() => router.navigate('/quick-log')}
          />
        </>
      }
    >
      <PagedList
        listRef={listRef}
        result={list}
        renderItem={({ item }) => <FeedCard entry={item} />}
        placeholder={<FeedPlaceholder />}
        empty={
          <>
            <StateMessage
              icon={UsersIcon}
              title="Follow people to see their logs"
              description="Their ratings and reviews arrive here live."
              action={FIND_PEOPLE_ACTION}
            />
            <SuggestedPeople isOnFeed />
          </>
        }
      />
      {newEntryCount > 0 && (
        <NewPostsButton
          count={newEntryCount}
          hasMore={hasMoreNewEntries}
          onPress={scrollToNewEntries}
        />
      )}
    </Screen>
  );
}
