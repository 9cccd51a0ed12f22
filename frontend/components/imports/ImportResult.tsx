import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Layout';
import { ListItem } from '@/components/ui/ListRow';
import { PagedList } from '@/components/ui/PagedList';
import { RowsPlaceholder } from '@/components/ui/Placeholder';
import { ScreenFooter } from '@/components/ui/ScreenFooter';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { StateMessage } from '@/components/ui/StateMessage';
import { Text } from '@/components/ui/Text';
import { TotalTile } from '@/components/ui/TotalTile';
import { useAccount } from '@/hooks/account/useAccount';
import { useUnmatchedRows } from '@/hooks/queries/imports';
import type { ImportDetail, UnmatchedRow } from '@/services/api/generated';
import { CircleCheckIcon, DownloadIcon, HistoryIcon, SearchXIcon } from '@/theme/icons';
import { spacing } from '@/theme/metrics';
import { joinDetails } from '@/utils/format';

import { getPodcastTitle, UNMATCHED_REASONS } from './importTexts';
import { SkippedRowsNote } from './SkippedRowsNote';

export function ImportResult({ detail }: { detail: ImportDetail }) {
  const { userId } = useAccount();
  return (
    <>
      <PagedList
        result={useUnmatchedRows(detail.id)}
        placeholder={<RowsPlaceholder count={3} />}
        empty={
          <StateMessage
            icon={CircleCheckIcon}
            title="Every episode was matched"
            description="They’re now in your History and Stats."
          />
        }
        header={
          <Column gap="md" gutter>
            <Text role="heading" variant="heading">
              Import finished
            </Text>
            <Row gap="sm" align="stretch">
              <TotalTile icon={DownloadIcon} value={detail.imported_count} label="Imported" />
              <TotalTile
                icon={HistoryIcon}
                value={detail.already_logged_count}
                label="Already logged"
              />
              <TotalTile icon={SearchXIcon} value={detail.unmatched_count} label="Unmatched" />
            </Row>
            <SkippedRowsNote count={detail.skipped_count} />
          </Column>
        }
        renderItem={({ item, index }) => (
          <>
            {index === 0 && <SectionLabel title="Not imported" />}
            <UnmatchedItem row={item} />
          </>
        )}
      />
      <ScreenFooter>
        <Button title="See History" onPress={() => router.navigate(`/user/${userId}/history`)} />
      </ScreenFooter>
    </>
  );
}

function UnmatchedItem({ row }: { row: UnmatchedRow }) {
  return (
    <ListItem style={styles.row}>
      <Text variant="bodyStrong" numberOfLines={2} selectable>
        {row.episode_title || 'Untitled episode'}
      </Text>
      <Text variant="caption" color="textTertiary" numberOfLines={1}>
        {getPodcastTitle({ title: row.podcast_title })}
      </Text>
      <Text variant="caption" color="warning">
        {joinDetails(
          row.row_number !== null && `Row ${row.row_number}`,
          UNMATCHED_REASONS[row.reason],
        )}
      </Text>
    </ListItem>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: spacing.md } });
