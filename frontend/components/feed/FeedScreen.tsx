import { router } from 'expo-router';
import { useState } from 'react';

import { Screen } from '@/components/shell/Screen';
import { IconButton } from '@/components/ui/IconButton';
import { useHasUnreadActivity } from '@/hooks/queries/activity';
import { useFeed } from '@/hooks/queries/feed';
import { BellIcon, CirclePlusIcon } from '@/theme/icons';

import { FeedList } from './FeedList';
import { NewPostsButton } from './NewPostsButton';

export function FeedScreen() {
  // A new list starts at the top, whatever position the previous one was maintaining.
  const [listVersion, setListVersion] = useState(0);
  const { list, newEntryCount, hasMoreNewEntries, showNewEntries } = useFeed();
  const hasUnreadActivity = useHasUnreadActivity();

  function scrollToNewEntries() {
    showNewEntries();
    setListVersion(listVersion + 1);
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
      <FeedList key={listVersion} result={list} />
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
