import type { ReactNode } from 'react';

import { ContentSection } from '@/components/search/ContentSection';
import { useSuggestedUsers } from '@/hooks/queries/discovery';
import type { SuggestedUser } from '@/services/api/generated';

import { FollowButton } from './FollowButton';
import { PeoplePlaceholder, UserRow } from './UserRow';

function describeReason({ reason, reason_subject }: SuggestedUser): string {
  switch (reason) {
    case 'follows_you':
      return 'Follows you';
    case 'followed_by':
      return `Followed by ${reason_subject}`;
    case 'shared_podcast':
      return `Also listens to ${reason_subject}`;
    case 'active':
      return 'Active on Afterlisten';
  }
}

export function SuggestedPeople({ empty, isOnFeed }: { empty?: ReactNode; isOnFeed?: boolean }) {
  const suggestions = useSuggestedUsers();
  if (suggestions.items?.length === 0) return empty;
  return (
    <ContentSection
      title="People to follow"
      result={suggestions}
      placeholder={<PeoplePlaceholder count={3} />}
    >
      {(users) =>
        users.map((user) => (
          <UserRow
            key={user.id}
            user={user}
            note={describeReason(user)}
            action={<FollowButton user={user} isOnFeed={isOnFeed} />}
          />
        ))
      }
    </ContentSection>
  );
}
