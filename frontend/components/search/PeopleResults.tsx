import { PeoplePlaceholder, FollowableUserRow } from '@/components/people/UserRow';
import { NothingFound } from '@/components/ui/NothingFound';
import { PagedList } from '@/components/ui/PagedList';
import { useUserSearch } from '@/hooks/queries/search';

export function PeopleResults({ query }: { query: string }) {
  return (
    <PagedList
      result={useUserSearch(query)}
      renderItem={({ item }) => <FollowableUserRow user={item} />}
      placeholder={<PeoplePlaceholder />}
      empty={<NothingFound description="Nobody has that handle or name." />}
    />
  );
}
