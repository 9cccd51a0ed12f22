import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { Panel } from '@/components/ui/Panel';
import { Text } from '@/components/ui/Text';
import { useOutboxEntry, useViewerLog } from '@/hooks/account/useOutbox';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import type { EpisodeListItem } from '@/services/api/generated';
import { isRefusal } from '@/services/offline/OutboxTable';
import { useToday } from '@/stores/clockStore';
import { formatDay } from '@/utils/dates';
import { joinDetails } from '@/utils/format';
import { collapseBlankLines } from '@/utils/text';

import { DraftNote } from './DraftNote';
import { LogMarks } from './LogMarks';
import { UnsentBadge } from './UnsentBadge';
import { UnsentLogCard } from './UnsentLogCard';

/** The viewer's log on Episode. */
export function OwnLogCard({ episode }: { episode: EpisodeListItem }) {
  const { openLogEditor } = useAppNavigation();
  const today = useToday();
  const log = useViewerLog(episode);
  const entry = useOutboxEntry(episode.id);

  if (entry && isRefusal(entry.status)) return <UnsentLogCard entry={entry} />;
  if (!log) return null;
  return (
    <Panel role="region" aria-label="Your log" tone="accent">
      <Row gap="sm" spaceBetween wrap>
        <Text variant="label" color="textSecondary">
          {joinDetails('Your log', formatDay(log.listened_on, today))}
        </Text>
        <LogMarks log={log} />
      </Row>
      {/* A short review shares its line with the button. */}
      <Row gap="sm" wrap>
        {log.review !== null && (
          <Text paragraph style={styles.review}>
            {collapseBlankLines(log.review)}
          </Text>
        )}
        <Row gap="sm" wrap style={styles.controls}>
          <UnsentBadge episodeId={episode.id} />
          <DraftNote episodeId={episode.id} />
          <Button
            title="Edit log"
            size="small"
            onPress={() => openLogEditor(episode)}
            style={styles.editButton}
          />
        </Row>
      </Row>
    </Panel>
  );
}

const styles = StyleSheet.create({
  review: { maxWidth: '100%' },
  controls: { flexGrow: 1, maxWidth: '100%' },
  editButton: { marginLeft: 'auto' },
});
