import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { goBack } from '@/hooks/useAppNavigation';
import { createThemedStyles, useStyles } from '@/theme/theme';

type Props = { title: string; closeTitle?: string; children: ReactNode };

export function ModalScreen({ title, closeTitle = 'Cancel', children }: Props) {
  const styles = useStyles(themedStyles);
  const insets = useSafeAreaInsets();
  // An iOS sheet starts below the status bar. An Android modal fills the screen.
  const paddingTop = Platform.OS === 'ios' ? 0 : insets.top;
  return (
    <View
      style={[styles.screen, { paddingTop, paddingLeft: insets.left, paddingRight: insets.right }]}
    >
      <Row gutter style={styles.topBar}>
        <Column fill align="flex-start">
          <TextButton title={closeTitle} variant="large" color="textSecondary" onPress={goBack} />
        </Column>
        <Text role="heading" variant="rowTitle" compact>
          {title}
        </Text>
        <Column fill />
      </Row>
      {children}
    </View>
  );
}

const themedStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  topBar: { minHeight: 56 },
}));
