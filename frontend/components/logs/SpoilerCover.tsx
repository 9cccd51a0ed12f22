import { useState } from 'react';

import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useViewerLog } from '@/hooks/account/useOutbox';
import type { EpisodeListItem } from '@/services/api/generated';
import type { LogValues } from '@/services/logs/logWrites';
import { EyeOffIcon } from '@/theme/icons';
import { radii, spacing } from '@/theme/metrics';
import { createThemedStyles, useStyles } from '@/theme/theme';
import { collapseBlankLines } from '@/utils/text';

/** A spoiler is covered until it is tapped, unless the viewer has logged `episode`. */
export function useSpoilerCover(log: LogValues, episode: EpisodeListItem) {
  const viewerLog = useViewerLog(episode);
  // An id instead of a flag, because a list reuses this component for other logs.
  const [revealedLogId, setRevealedLogId] = useState<string>();
  const isCovered = log.spoiler && !viewerLog && revealedLogId !== log.id;
  return {
    isCovered,
    visibleReview: isCovered || log.review === null ? null : collapseBlankLines(log.review),
    revealReview: () => setRevealedLogId(log.id),
  };
}

export function SpoilerCover({ onReveal }: { onReveal: () => void }) {
  const styles = useStyles(themedStyles);
  return (
    <Touchable label="Contains spoilers. Show review" onPress={onReveal} style={styles.cover}>
      <Row gap="sm">
        <Icon icon={EyeOffIcon} size="sm" color="textSecondary" />
        <Column fill>
          <Text color="textSecondary">Contains spoilers</Text>
        </Column>
        <Text variant="bodyStrong" color="accentText">
          Show
        </Text>
      </Row>
    </Touchable>
  );
}

const themedStyles = createThemedStyles((colors) => ({
  cover: {
    paddingHorizontal: spacing.md,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.panel,
  },
}));
