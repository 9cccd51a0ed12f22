import { ThemeRoot } from '@/components/shell/ThemeRoot';
import { Panel } from '@/components/ui/Panel';
import { Text } from '@/components/ui/Text';
import { darkColors } from '@/theme/colors';
import { radii, spacing } from '@/theme/metrics';
import type { ReactNode } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { create } from 'zustand';

type Dialog = { title: string; content: ReactNode; onDismiss: () => void };

const useDialogStore = create<{ dialog: Dialog | null }>(() => ({ dialog: null }));

/** Resolves to the value that the content passes to `closeDialog`, or to null on dismissal. */
export function showDialog<T>(
  title: string,
  renderContent: (closeDialog: (value: T | null) => void) => ReactNode,
): Promise<T | null> {
  return new Promise((resolve) => {
    function closeDialog(value: T | null) {
      useDialogStore.setState({ dialog: null });
      resolve(value);
    }
    useDialogStore.setState({
      dialog: { title, content: renderContent(closeDialog), onDismiss: () => closeDialog(null) },
    });
  });
}

export function DialogHost() {
  const { dialog } = useDialogStore();
  if (!dialog) return null;
  return (
    <ThemeRoot>
      <Modal transparent aria-label={dialog.title} onRequestClose={dialog.onDismiss}>
        <View style={styles.scrim}>
          <Panel style={styles.dialog}>
            <Text role="heading" variant="heading">
              {dialog.title}
            </Text>
            {dialog.content}
          </Panel>
        </View>
      </Modal>
    </ThemeRoot>
  );
}

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xl,
    backgroundColor: darkColors.scrim,
  },
  dialog: { width: '100%', maxWidth: 340, maxHeight: '85%', borderRadius: radii.xl },
});
