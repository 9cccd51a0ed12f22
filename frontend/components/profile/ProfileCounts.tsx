import { type Href, router } from 'expo-router';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useFollow } from '@/hooks/queries/follows';
import type { UserProfile } from '@/services/api/generated';
import { spacing } from '@/theme/metrics';
import { formatNumber, pluralizeNoun } from '@/utils/format';

export function ProfileCounts({ profile }: { profile: UserProfile }) {
  const [{ id, log_count, follower_count, following_count }] = useFollow(profile);
  // Long counts move above their nouns. With enlarged text, even the nouns need several rows.
  const isTextEnlarged = useWindowDimensions().fontScale > 1;
  return (
    <Row wrap={isTextEnlarged} style={styles.counts}>
      <CountLink
        count={log_count}
        noun={pluralizeNoun('log', log_count)}
        href={`/user/${id}/history`}
      />
      <CountLink
        count={follower_count}
        noun={pluralizeNoun('follower', follower_count)}
        href={`/user/${id}/followers`}
      />
      <CountLink count={following_count} noun="following" href={`/user/${id}/following`} />
    </Row>
  );
}

function CountLink({ count, noun, href }: { count: number; noun: string; href: Href }) {
  return (
    <Touchable
      label={`${formatNumber(count)} ${noun}`}
      onPress={() => router.navigate(href)}
      style={styles.count}
    >
      <Text color="textSecondary">
        <Text variant="bodyStrong">{formatNumber(count)}</Text> {noun}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  counts: { marginHorizontal: -spacing.sm },
  // Padding counts toward the minimum touch width. With a gap, that width would pad only "1 log".
  count: { flexShrink: 1, padding: spacing.sm },
});
