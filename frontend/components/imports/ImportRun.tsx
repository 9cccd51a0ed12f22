import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { List } from '@/components/ui/List';
import { ListItem } from '@/components/ui/ListRow';
import { Meter } from '@/components/ui/Meter';
import { Notice } from '@/components/ui/Notice';
import { ScreenFooter } from '@/components/ui/ScreenFooter';
import { Spinner } from '@/components/ui/Spinner';
import { Text } from '@/components/ui/Text';
import { useImportRunner, usePodcastSkipping } from '@/hooks/queries/imports';
import { getErrorMessage } from '@/services/api/errors';
import type { ImportDetail, ImportPodcast } from '@/services/api/generated';
import { CircleCheckIcon, ClockIcon, TriangleAlertIcon } from '@/theme/icons';
import { spacing } from '@/theme/metrics';
import { formatQuantity, formatNumber } from '@/utils/format';

import { getPodcastTitle } from './importTexts';

export function ImportRun({ detail }: { detail: ImportDetail }) {
  const { podcasts } = detail;
  const { error, resumeImport } = useImportRunner(detail.id);
  const { skipPodcasts, isSkipping } = usePodcastSkipping(detail);
  const completedCount = podcasts.filter((podcast) => podcast.status === 'completed').length;
  const activeId = error ? undefined : podcasts.find((podcast) => podcast.status === 'pending')?.id;
  return (
    <>
      <Column gap="sm" gutter style={styles.summary}>
        <Text role="heading" variant="heading">
          {error ? 'Import paused' : 'Importing…'}
        </Text>
        <Meter label="Podcasts imported" value={completedCount} max={podcasts.length} />
        <Text color="textSecondary">{`${formatNumber(completedCount)} of ${formatQuantity(podcasts.length, 'podcast')}. If you leave, you can resume later.`}</Text>
      </Column>
      <List
        data={podcasts}
        extraData={activeId}
        renderItem={({ item }) => (
          <PodcastProgressRow podcast={item} isActive={item.id === activeId} />
        )}
      />
      {error && (
        <ScreenFooter>
          <Notice
            icon={TriangleAlertIcon}
            tone="warning"
            message={getErrorMessage('Your progress is saved', error)}
            compact
          />
          <Button title="Resume import" disabled={isSkipping} onPress={resumeImport} />
          <Button
            title="Finish without the rest"
            variant="secondary"
            busy={isSkipping}
            onPress={skipPodcasts}
          />
        </ScreenFooter>
      )}
    </>
  );
}

function PodcastProgressRow({ podcast, isActive }: { podcast: ImportPodcast; isActive: boolean }) {
  const isCompleted = podcast.status === 'completed';
  const episodeCount = formatQuantity(podcast.row_count, 'episode');
  return (
    <ListItem>
      <Row gap="md" style={styles.row}>
        <Column fill>
          <Text variant="bodyStrong" numberOfLines={2}>
            {getPodcastTitle(podcast)}
          </Text>
          <Text variant="caption" color="textTertiary">
            {isCompleted
              ? `${formatNumber(podcast.imported_count)} of ${episodeCount} imported`
              : episodeCount}
          </Text>
        </Column>
        {isActive ? (
          <Spinner />
        ) : (
          <Icon
            icon={isCompleted ? CircleCheckIcon : ClockIcon}
            color={isCompleted ? 'accentText' : 'textTertiary'}
          />
        )}
      </Row>
    </ListItem>
  );
}

const styles = StyleSheet.create({
  summary: { paddingTop: spacing.sm },
  row: { paddingVertical: spacing.md },
});
