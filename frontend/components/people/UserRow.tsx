import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Avatar, AVATAR_SIZES } from '@/components/ui/Avatar';
import { Column } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListRow';
import { RowsPlaceholder } from '@/components/ui/Placeholder';
import { Text } from '@/components/ui/Text';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import type { UserListItem, UserSummary } from '@/services/api/generated';
import { radii, spacing } from '@/theme/metrics';
import { joinLabels } from '@/utils/format';

import { FollowButton } from './FollowButton';

type Props = { user: UserSummary; note?: string; action: ReactNode };

export function UserRow({ user, note, action }: Props) {
  const { openProfile } = useAppNavigation();
  return (
    <ListRow
      label={joinLabels(user.display_name, `@${user.handle}`, note)}
      onPress={() => openProfile(user)}
      action={action}
    >
      <Avatar user={user} size="medium" />
      <Column fill style={styles.names}>
        <Text variant="bodyStrong" numberOfLines={1}>
          {user.display_name}
        </Text>
        <Text variant="caption" color="textTertiary" numberOfLines={1}>{`@${user.handle}`}</Text>
        {note !== undefined && (
          <Text variant="caption" color="textSecondary" numberOfLines={2}>
            {note}
          </Text>
        )}
      </Column>
    </ListRow>
  );
}

/** A user with a Follow button. */
export function FollowableUserRow({ user }: { user: UserListItem }) {
  return <UserRow user={user} action={<FollowButton user={user} />} />;
}

export function PeoplePlaceholder({ count }: { count?: number }) {
  return (
    <RowsPlaceholder
      count={count}
      image={{ size: AVATAR_SIZES.medium.diameter, radius: radii.full }}
    />
  );
}

const styles = StyleSheet.create({ names: { marginRight: spacing.sm } });
