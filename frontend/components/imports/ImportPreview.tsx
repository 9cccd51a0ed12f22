import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { CheckRow } from '@/components/ui/CheckRow';
import { Column, Row } from '@/components/ui/Layout';
import { List } from '@/components/ui/List';
import { ListItem } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { ScreenFooter } from '@/components/ui/ScreenFooter';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { useImportConfirmation } from '@/hooks/queries/imports';
import type { ImportDetail } from '@/services/api/generated';
import { TriangleAlertIcon, UsersIcon } from '@/theme/icons';
import { formatQuantity } from '@/utils/format';

import { getPodcastTitle } from './importTexts';
import { SkippedRowsNote } from './SkippedRowsNote';

export function ImportPreview({ detail }: { detail: ImportDetail }) {
  const { podcasts } = detail;
  const { startImport, isStarting } = useImportConfirmation(detail.id);
  const [excludedIds, setExcludedIds] = useState<ReadonlySet<string>>(new Set());
  const selectedPodcasts = podcasts.filter((podcast) => !excludedIds.has(podcast.id));
  const selectedRowCount = selectedPodcasts.reduce((sum, podcast) => sum + podcast.row_count, 0);
  const areAllSelected = excludedIds.size === 0;

  function togglePodcast(podcastId: string) {
    const nextIds = new Set(excludedIds);
    if (nextIds.has(podcastId)) nextIds.delete(podcastId);
    else nextIds.add(podcastId);
    setExcludedIds(nextIds);
  }

  function toggleAllPodcasts() {
    setExcludedIds(new Set(areAllSelected ? podcasts.map((podcast) => podcast.id) : []));
  }

  return (
    <>
      <List
        data={podcasts}
        extraData={excludedIds}
        ListHeaderComponent={
          <Column gap="sm" gutter>
            <Text
              role="heading"
              variant="heading"
            >{`Found ${formatQuantity(detail.row_count, 'episode')} of ${formatQuantity(podcasts.length, 'podcast')}`}</Text>
            <SkippedRowsNote count={detail.skipped_count} />
            {detail.ignored_columns.length > 0 && (
              <Notice
                icon={TriangleAlertIcon}
                tone="warning"
                message={`Columns that won’t be imported: ${detail.ignored_columns.join(', ')}.`}
              />
            )}
            <Notice
              icon={UsersIcon}
              tone="accent"
              message="Imported logs are visible to other members. Untick any podcast you’d rather keep to yourself."
            />
            <Row spaceBetween>
              <Text variant="label" color="textSecondary">
                Podcasts
              </Text>
              <TextButton
                title={areAllSelected ? 'Untick all' : 'Tick all'}
                onPress={toggleAllPodcasts}
              />
            </Row>
          </Column>
        }
        renderItem={({ item }) => (
          <ListItem>
            <CheckRow
              role="checkbox"
              title={getPodcastTitle(item)}
              description={formatQuantity(item.row_count, 'episode')}
              checked={!excludedIds.has(item.id)}
              onPress={() => togglePodcast(item.id)}
            />
          </ListItem>
        )}
      />
      <ScreenFooter>
        <Button
          title={`Import ${formatQuantity(selectedRowCount, 'episode')}`}
          disabled={selectedRowCount === 0}
          busy={isStarting}
          onPress={() => startImport(selectedPodcasts.map((podcast) => podcast.id))}
        />
      </ScreenFooter>
    </>
  );
}
