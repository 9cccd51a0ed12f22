import { BlockedUserRow } from '@/components/community/BlockedUserRow';
import { PeoplePlaceholder } from '@/components/people/UserRow';
import { Screen } from '@/components/shell/Screen';
import { PagedList } from '@/components/ui/PagedList';
import { StateMessage } from '@/components/ui/StateMessage';
import { useBlockedUsers } from '@/hooks/queries/blocks';
import { BanIcon } from '@/theme/icons';

export default function BlockedUsersRoute() {
  return (
    <Screen title="Blocked people">
      <PagedList
        result={useBlockedUsers()}
        renderItem={({ item }) => <BlockedUserRow user={item} />}
        placeholder={<PeoplePlaceholder count={3} />}
        empty={
          <StateMessage
            icon={BanIcon}
            tone="neutral"
            title="Nobody is blocked"
            description="You can block someone from the menu on their profile or review."
          />
        }
      />
    </Screen>
  );
}
