import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ModerationMenu } from '@/components/community/ModerationMenu';
import { Row } from '@/components/ui/Layout';
import type { EpisodeReview, LogEntry } from '@/services/api/generated';
import { spacing } from '@/theme/metrics';

import { LikeButton } from './LikeButton';

/** The buttons under another person's log. `children` are further icon buttons. */
export function LogActions({
  log,
  children,
}: {
  log: LogEntry | EpisodeReview;
  children?: ReactNode;
}) {
  const hasReview = log.review !== null;
  return (
    <Row style={styles.row}>
      <Row fill>{hasReview && <LikeButton review={log} />}</Row>
      {children}
      <ModerationMenu
        user={log.user}
        reviewId={hasReview ? log.id : undefined}
        size="md"
        color="textTertiary"
      />
    </Row>
  );
}

// Aligns the last icon, instead of its touch target, with the gutter.
const styles = StyleSheet.create({ row: { marginRight: -spacing.md } });
