import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { Screen } from '@/components/shell/Screen';
import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Layout';
import { ListItem } from '@/components/ui/ListRow';
import { ICON_TILE_SHAPE, IconTile, MenuRow } from '@/components/ui/MenuRow';
import { Meter } from '@/components/ui/Meter';
import { Notice } from '@/components/ui/Notice';
import { PagedList } from '@/components/ui/PagedList';
import { RowGroup } from '@/components/ui/Panel';
import { RowsPlaceholder } from '@/components/ui/Placeholder';
import { ScreenFooter } from '@/components/ui/ScreenFooter';
import { SectionLabel, SectionLabelPlaceholder } from '@/components/ui/SectionLabel';
import { Text } from '@/components/ui/Text';
import { useImports } from '@/hooks/queries/imports';
import { useImportUpload } from '@/hooks/queries/importUpload';
import type { ImportSummary } from '@/services/api/generated';
import { MAX_IMPORT_EPISODE_COUNT, MAX_UPLOAD_MEGABYTES } from '@/services/api/limits';
import { useToday } from '@/stores/clockStore';
import { CircleAlertIcon, UploadIcon } from '@/theme/icons';
import { spacing } from '@/theme/metrics';
import { formatDay } from '@/utils/dates';
import { formatNumber, joinDetails } from '@/utils/format';

import { IMPORT_SOURCES } from './importTexts';

export function ImportStartScreen() {
  const imports = useImports();
  const { uploadFile, isUploading, sentPercent, errorMessage } = useImportUpload();
  return (
    <Screen title="Import history">
      <PagedList
        // The instructions do not depend on the list, so they show while it loads or has failed.
        result={{ ...imports, items: imports.items ?? [] }}
        header={!imports.items && !imports.error && <PastImportsPlaceholder />}
        empty={<ImportInstructions />}
        footer={
          <>
            <SectionLabel title="New import" />
            <ImportInstructions />
          </>
        }
        renderItem={({ item, index }) => (
          <>
            {index === 0 && <SectionLabel title="Your imports" />}
            <PastImportRow summary={item} />
          </>
        )}
      />
      <ScreenFooter>
        {errorMessage && (
          <Notice icon={CircleAlertIcon} tone="error" message={errorMessage} compact />
        )}
        {sentPercent !== null && <UploadProgress percent={sentPercent} />}
        <Button title="Choose a file" icon={UploadIcon} busy={isUploading} onPress={uploadFile} />
      </ScreenFooter>
    </Screen>
  );
}

function ImportInstructions() {
  return (
    <Column gap="lg" gutter style={styles.instructions}>
      <Text color="textSecondary">
        Bring in what you’ve already heard. You’ll see a preview before anything is logged.
      </Text>
      <RowGroup>
        {Object.values(IMPORT_SOURCES).map(({ name, icon, instructions }) => (
          <Row key={name} gap="md" align="flex-start" style={styles.source}>
            <IconTile icon={icon} />
            <Column fill>
              <Text variant="bodyStrong">{name}</Text>
              <Text color="textSecondary">{instructions}</Text>
            </Column>
          </Row>
        ))}
      </RowGroup>
      <Text variant="caption" color="textTertiary">
        {`A file can have up to ${MAX_UPLOAD_MEGABYTES} MB and ${formatNumber(MAX_IMPORT_EPISODE_COUNT)} played episodes. Only you can see an upload, and it’s deleted after 7 days if you don’t import it.`}
      </Text>
    </Column>
  );
}

function UploadProgress({ percent }: { percent: number }) {
  return (
    <>
      <Text variant="caption" color="textSecondary" tabular>
        {percent < 100 ? `Uploading… ${percent}%` : 'Reading your file…'}
      </Text>
      <Meter label="Upload" value={percent} max={100} />
    </>
  );
}

function PastImportRow({ summary }: { summary: ImportSummary }) {
  const { name, icon } = IMPORT_SOURCES[summary.source];
  const statusTexts = {
    preview: 'Not started',
    running: 'Tap to resume',
    completed: `${formatNumber(summary.imported_count)} imported`,
  };
  return (
    <ListItem>
      <MenuRow
        icon={icon}
        title={name}
        description={joinDetails(
          formatDay(summary.created_at, useToday()),
          statusTexts[summary.status],
        )}
        onPress={() => router.navigate(`/imports/${summary.id}`)}
      />
    </ListItem>
  );
}

function PastImportsPlaceholder() {
  return (
    <>
      <SectionLabelPlaceholder />
      <RowsPlaceholder count={1} image={ICON_TILE_SHAPE} />
      <SectionLabelPlaceholder />
    </>
  );
}

const styles = StyleSheet.create({
  instructions: { paddingTop: spacing.sm },
  source: { paddingVertical: spacing.md },
});
