import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { Button } from '@/components/ui/Button';
import { useAccount } from '@/hooks/account/useAccount';
import { useFollow } from '@/hooks/queries/follows';
import type { UserListItem } from '@/services/api/generated';

export function FollowButton({
  user,
  isOnFeed,
  style,
}: {
  user: UserListItem;
  isOnFeed?: boolean;
  style?: StyleProp<ViewStyle>;
}) {
  const [{ is_followed }, toggleFollow] = useFollow(user, isOnFeed);
  if (useAccount().userId === user.id) return null;
  const title = is_followed ? 'Unfollow' : 'Follow';
  return (
    <Button
      title={title}
      label={`${title} ${user.handle}`}
      size="small"
      variant={is_followed ? 'secondary' : 'primary'}
      onPress={toggleFollow}
      style={[styles.button, style]}
    />
  );
}

// Wide enough for both titles, so that a tap does not move the row.
const styles = StyleSheet.create({ button: { minWidth: 96 } });
