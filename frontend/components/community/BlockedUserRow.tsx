import { UserRow } from '@/components/people/UserRow';
import { Button } from '@/components/ui/Button';
import { useBlock } from '@/hooks/queries/blocks';
import type { UserSummary } from '@/services/api/generated';

export function BlockedUserRow({ user }: { user: UserSummary }) {
  const { removeBlock, isPending } = useBlock(user);
  return (
    <UserRow
      user={user}
      action={
        <Button
          title="Unblock"
          label={`Unblock ${user.handle}`}
          size="small"
          variant="secondary"
          busy={isPending}
          onPress={removeBlock}
        />
      }
    />
  );
}
