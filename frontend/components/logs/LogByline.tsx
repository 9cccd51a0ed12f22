import { StyleSheet } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { TimeAgo } from '@/components/ui/TimeAgo';
import { Touchable } from '@/components/ui/Touchable';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import type { EpisodeReview, LogEntry } from '@/services/api/generated';
import { spacing } from '@/theme/metrics';

import { LogMarks } from './LogMarks';

/** Who logged, when, and their marks. */
export function LogByline({ log }: { log: LogEntry | EpisodeReview }) {
  const { openProfile } = useAppNavigation();
  return (
    <Row gap="sm" style={styles.byline}>
      <Row fill gap="sm">
        <Touchable
          label={log.user.handle}
          accessibilityHint="Opens their profile"
          onPress={() => openProfile(log.user)}
          style={styles.shrinking}
        >
          <Row gap="sm">
            <Avatar user={log.user} size="small" />
            <Text variant="bodyStrong" numberOfLines={1} style={styles.shrinking}>
              {log.user.handle}
            </Text>
          </Row>
        </Touchable>
        <TimeAgo timestamp={log.posted_at ?? log.created_at} />
      </Row>
      <LogMarks log={log} />
    </Row>
  );
}

const styles = StyleSheet.create({
  byline: { marginTop: spacing.xs },
  shrinking: { flexShrink: 1 },
});
