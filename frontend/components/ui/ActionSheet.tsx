import { useRef } from 'react';
import { Modal, Platform, Pressable, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useDoubleTapGuard } from '@/hooks/useDoubleTapGuard';
import { GUTTER, radii, spacing } from '@/theme/metrics';
import { createThemedStyles, useStyles } from '@/theme/theme';

import { Button } from './Button';
import { type MenuItem, MenuRow } from './MenuRow';
import { Text } from './Text';

type Props = { visible: boolean; title: string; actions: MenuItem[]; onClose: () => void };

export function ActionSheet({ visible, title, actions, onClose }: Props) {
  const styles = useStyles(themedStyles);
  const insets = useSafeAreaInsets();
  const selectedAction = useRef<MenuItem>(null);
  const dismissHandlers = useDoubleTapGuard('Dismiss', onClose);

  function selectAction(action: MenuItem) {
    onClose();
    // iOS cannot present an alert or another modal until this one has finished closing.
    if (Platform.OS === 'ios') selectedAction.current = action;
    else action.onPress();
  }

  function runSelectedAction() {
    selectedAction.current?.onPress();
    selectedAction.current = null;
  }

  return (
    <Modal
      visible={visible}
      aria-label={title}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
      onDismiss={runSelectedAction}
    >
      <View onAccessibilityEscape={onClose} style={[styles.scrim, { paddingTop: insets.top }]}>
        <Pressable
          accessible={false}
          tabIndex={-1}
          style={styles.dismissArea}
          {...dismissHandlers}
        />
        <View style={[styles.sheet, { paddingBottom: insets.bottom + spacing.lg }]}>
          <Text role="heading" variant="rowTitle" numberOfLines={2} style={styles.title}>
            {title}
          </Text>
          <ScrollView alwaysBounceVertical={false}>
            {actions.map((action) => (
              <View key={action.title} style={styles.action}>
                <MenuRow {...action} trailing={null} onPress={() => selectAction(action)} />
              </View>
            ))}
          </ScrollView>
          <Button title="Cancel" variant="secondary" onPress={onClose} style={styles.cancel} />
        </View>
      </View>
    </Modal>
  );
}

const themedStyles = createThemedStyles((colors) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  dismissArea: { flex: 1 },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 480,
    alignSelf: 'center',
    paddingHorizontal: GUTTER,
    borderTopLeftRadius: radii.xl,
    borderTopRightRadius: radii.xl,
    backgroundColor: colors.panel,
  },
  title: { marginVertical: spacing.lg },
  action: { borderTopWidth: 1, borderTopColor: colors.divider },
  cancel: { marginTop: spacing.sm },
}));
