import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { goBack } from '@/hooks/useAppNavigation';
import { ChevronLeftIcon } from '@/theme/icons';
import { GUTTER, spacing, TOUCH_TARGET } from '@/theme/metrics';
import { createThemedStyles, useStyles } from '@/theme/theme';

import { SyncBanner } from './SyncBanner';

type Props = {
  title?: string;
  /** The first screen of a tab has a large title and no back button. */
  isTabRoot?: boolean;
  actions?: ReactNode;
  backdrop?: ReactNode;
  /** Controls that stay above the scrolling content. */
  pinned?: ReactNode;
  children: ReactNode;
};

/** The frame of every screen inside the tabs. */
export function Screen({ title, isTabRoot, actions, backdrop, pinned, children }: Props) {
  const styles = useStyles(themedStyles);
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.screen,
        { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      {backdrop}
      <Row style={[styles.topBar, isTabRoot && styles.tabRootBar]}>
        {!isTabRoot && <IconButton icon={ChevronLeftIcon} label="Back" onPress={goBack} />}
        <Column fill style={styles.title}>
          {title !== undefined && (
            <Text
              role="heading"
              variant={isTabRoot ? 'title' : 'rowTitle'}
              numberOfLines={1}
              compact
            >
              {title}
            </Text>
          )}
        </Column>
        {actions}
      </Row>
      <SyncBanner />
      {pinned && (
        <Column gap="sm" style={styles.pinned}>
          {pinned}
        </Column>
      )}
      {children}
    </View>
  );
}

const themedStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  topBar: { minHeight: TOUCH_TARGET, paddingHorizontal: spacing.xs },
  tabRootBar: { paddingLeft: GUTTER },
  title: { marginRight: spacing.md },
  pinned: { paddingTop: spacing.sm },
}));
