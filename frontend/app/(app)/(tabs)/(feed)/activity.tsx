import { ActivityRow } from '@/components/community/ActivityRow';
import { PeoplePlaceholder } from '@/components/people/UserRow';
import { FIND_PEOPLE_ACTION } from '@/components/search/searchActions';
import { Screen } from '@/components/shell/Screen';
import { PagedList } from '@/components/ui/PagedList';
import { StateMessage } from '@/components/ui/StateMessage';
import { useActivity } from '@/hooks/queries/activity';
import { BellIcon } from '@/theme/icons';

export default function ActivityRoute() {
  return (
    <Screen title="Activity">
      <PagedList
        result={useActivity()}
        renderItem={({ item }) => <ActivityRow item={item} />}
        placeholder={<PeoplePlaceholder />}
        empty={
          <StateMessage
            icon={BellIcon}
            title="No activity yet"
            description="New followers and likes of your reviews show here."
            action={FIND_PEOPLE_ACTION}
          />
        }
      />
    </Screen>
  );
}
