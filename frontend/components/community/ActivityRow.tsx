import { View } from 'react-native';

import { FollowButton } from '@/components/people/FollowButton';
import { Artwork } from '@/components/ui/Artwork';
import { Avatar } from '@/components/ui/Avatar';
import { Column, Row } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { TimeAgo } from '@/components/ui/TimeAgo';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import type { ActivityItem } from '@/services/api/generated';
import { radii, spacing } from '@/theme/metrics';
import { createThemedStyles, useStyles } from '@/theme/theme';
import { joinLabels } from '@/utils/format';

export function ActivityRow({ item }: { item: ActivityItem }) {
  const { actor, episode } = item;
  const styles = useStyles(themedStyles);
  const { openEpisode, openProfile } = useAppNavigation();
  const event = episode ? `liked your review of ${episode.title}` : 'started following you';
  return (
    <ListRow
      label={joinLabels(`${actor.handle} ${event}`, item.is_unread && 'new')}
      onPress={() => (episode ? openEpisode(episode) : openProfile(actor))}
      action={!episode && <FollowButton user={actor} />}
    >
      <Avatar user={actor} size="medium" />
      <Column fill>
        <Text color="textSecondary" numberOfLines={3}>
          <Text variant="bodyStrong">{actor.handle}</Text> {event}
        </Text>
        <Row gap="xs">
          {item.is_unread && <View style={styles.unreadDot} />}
          <TimeAgo timestamp={item.created_at} />
        </Row>
      </Column>
      {episode && <Artwork subject={episode} size="compact" />}
    </ListRow>
  );
}

const themedStyles = createThemedStyles((colors) => ({
  unreadDot: {
    width: spacing.sm,
    height: spacing.sm,
    borderRadius: radii.full,
    backgroundColor: colors.chart,
  },
}));
