import { useState } from 'react';

import { FIND_PEOPLE_ACTION } from '@/components/search/searchActions';
import { Screen } from '@/components/shell/Screen';
import { Column } from '@/components/ui/Layout';
import { PagedList } from '@/components/ui/PagedList';
import { type Choice, SegmentedControl } from '@/components/ui/SegmentedControl';
import { StateMessage } from '@/components/ui/StateMessage';
import { useAccount } from '@/hooks/account/useAccount';
import { type FollowDirection, useFollowList } from '@/hooks/queries/follows';
import { useProfile } from '@/hooks/queries/profiles';
import { UsersIcon } from '@/theme/icons';

import { PeoplePlaceholder, FollowableUserRow } from './UserRow';

const DIRECTION_OPTIONS: Choice<FollowDirection>[] = [
  { value: 'followers', title: 'Followers' },
  { value: 'following', title: 'Following' },
];

const EMPTY_TEXTS = {
  followers: { title: 'No followers yet', description: 'New followers show here.' },
  following: { title: 'Not following anyone yet', description: 'Followed people show here.' },
};

export function FollowListScreen({
  userId,
  initialDirection,
}: {
  userId: string;
  initialDirection: FollowDirection;
}) {
  const isOwn = useAccount().userId === userId;
  const [direction, setDirection] = useState(initialDirection);
  const profile = useProfile(userId).data;
  const users = useFollowList(userId, direction);
  return (
    <Screen
      title={profile?.display_name ?? 'People'}
      pinned={
        <Column gutter>
          <SegmentedControl
            label="List"
            options={DIRECTION_OPTIONS}
            value={direction}
            onChange={setDirection}
          />
        </Column>
      }
    >
      <PagedList
        key={direction}
        result={users}
        renderItem={({ item }) => <FollowableUserRow user={item} />}
        placeholder={<PeoplePlaceholder />}
        empty={
          <StateMessage
            icon={UsersIcon}
            {...EMPTY_TEXTS[direction]}
            action={isOwn ? FIND_PEOPLE_ACTION : undefined}
          />
        }
      />
    </Screen>
  );
}
