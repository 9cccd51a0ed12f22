import { StyleSheet } from 'react-native';

import { TextButton } from '@/components/ui/TextButton';
import { useImportRemoval } from '@/hooks/queries/imports';
import type { ImportDetail } from '@/services/api/generated';
import { spacing } from '@/theme/metrics';

export function RemoveImportButton({ detail }: { detail: ImportDetail }) {
  const { removeImport, isRemoving } = useImportRemoval(detail);
  return (
    <TextButton
      title={detail.status === 'preview' ? 'Discard' : 'Undo import'}
      color={isRemoving ? 'textTertiary' : 'error'}
      disabled={isRemoving}
      onPress={removeImport}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({ button: { paddingHorizontal: spacing.md } });
