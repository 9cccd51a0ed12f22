import { SuggestedPeople } from '@/components/people/SuggestedPeople';
import { FIND_PEOPLE_ACTION } from '@/components/search/searchActions';
import { PagedList } from '@/components/ui/PagedList';
import { StateMessage } from '@/components/ui/StateMessage';
import type { PagedResult } from '@/hooks/queries/queryHelpers';
import { useScrolledPast } from '@/hooks/useScrolledPast';
import type { LogEntry } from '@/services/api/generated';
import { UsersIcon } from '@/theme/icons';

import { FeedCard, FeedPlaceholder } from './FeedCard';

export function FeedList({ result }: { result: PagedResult<LogEntry> }) {
  const { isScrolledPast, onScroll } = useScrolledPast(0);
  return (
    <PagedList
      result={result}
      onScroll={onScroll}
      // An edit or a deletion above the reader must not move the rows on screen.
      maintainVisibleContentPosition={{ disabled: !isScrolledPast }}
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
  );
}
