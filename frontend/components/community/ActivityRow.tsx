import { View } from 'react-native';

import { FollowButton } from '@/components/people/FollowButton';
import { Artwork } from '@/components/ui/Artwork';
import { Avatar } from '@/components/ui/Avatar';
import { Column, Row } from '@/components/ui/Layout';
import { ListItem } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { TimeAgo } from '@/components/ui/TimeAgo';
import { Touchable } from '@/components/ui/Touchable';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import type { ActivityItem } from '@/services/api/generated';
import { radii, spacing } from '@/theme/metrics';
import { createThemedStyles, useStyles } from '@/theme/theme';
import { joinLabels } from '@/utils/format';

export function ActivityRow({ item }: { item: ActivityItem }) {
  const { actor, episode } = item;
  const styles = useStyles(themedStyles);
  const { openEpisode, openProfile } = useAppNavigation();
  const event = episode ? `liked your review of “${episode.title}”` : 'started following you';
  return (
    <ListItem>
      <Row gap="md">
        <Touchable
          label={actor.handle}
          accessibilityHint="Opens their profile"
          onPress={() => openProfile(actor)}
        >
          <Avatar user={actor} size="medium" />
        </Touchable>
        <Touchable
          label={joinLabels(`${actor.handle} ${event}`, item.is_unread && 'new')}
          onPress={() => (episode ? openEpisode(episode) : openProfile(actor))}
          style={styles.content}
        >
          <Row gap="md">
            <Column fill>
              <Text variant="bodyStrong" numberOfLines={1}>
                {actor.handle}
              </Text>
              <Text color="textSecondary" numberOfLines={2}>
                {event}
              </Text>
              <Row gap="xs">
                {item.is_unread && <View style={styles.unreadDot} />}
                <TimeAgo timestamp={item.created_at} />
              </Row>
            </Column>
            {episode && <Artwork subject={episode} size="compact" />}
          </Row>
        </Touchable>
        {!episode && <FollowButton user={actor} />}
      </Row>
    </ListItem>
  );
}

const themedStyles = createThemedStyles((colors) => ({
  content: { flex: 1, paddingVertical: spacing.md },
  unreadDot: {
    width: spacing.sm,
    height: spacing.sm,
    borderRadius: radii.full,
    backgroundColor: colors.chart,
  },
}));
