import { useLocalSearchParams } from 'expo-router';

import { ImportPreview } from '@/components/imports/ImportPreview';
import { ImportResult } from '@/components/imports/ImportResult';
import { ImportRun } from '@/components/imports/ImportRun';
import { IMPORT_SOURCES } from '@/components/imports/importTexts';
import { RemoveImportButton } from '@/components/imports/RemoveImportButton';
import { Screen } from '@/components/shell/Screen';
import { ScrollArea } from '@/components/ui/List';
import { LoadFailure } from '@/components/ui/LoadFailure';
import { RowsPlaceholder } from '@/components/ui/Placeholder';
import { useImport } from '@/hooks/queries/imports';

export default function ImportRoute() {
  const { importId } = useLocalSearchParams<{ importId: string }>();
  const query = useImport(importId);
  const detail = query.data;
  if (!detail)
    return (
      <Screen title="Import">
        <ScrollArea>{query.error ? <LoadFailure state={query} /> : <RowsPlaceholder />}</ScrollArea>
      </Screen>
    );
  return (
    <Screen
      title={`${IMPORT_SOURCES[detail.source].name} import`}
      actions={<RemoveImportButton detail={detail} />}
    >
      {detail.status === 'preview' && <ImportPreview detail={detail} />}
      {detail.status === 'running' && <ImportRun detail={detail} />}
      {detail.status === 'completed' && <ImportResult detail={detail} />}
    </Screen>
  );
}
