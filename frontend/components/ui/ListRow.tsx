import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { GUTTER, spacing } from '@/theme/metrics';
import { createThemedStyles, useStyles } from '@/theme/theme';

import { Row } from './Layout';
import { Touchable } from './Touchable';

/** The gutter and divider of a list item. */
export function ListItem({ style, ...props }: ViewProps) {
  const styles = useStyles(themedStyles);
  return <View role="article" style={[styles.item, style]} {...props} />;
}

type Props = {
  label: string;
  onPress: () => void;
  children: ReactNode;
  /** A second control. It stays outside the pressable area, so that a screen reader reaches it. */
  action?: ReactNode;
  footer?: ReactNode;
};

export function ListRow({ label, onPress, children, action, footer }: Props) {
  const styles = useStyles(themedStyles);
  return (
    <ListItem>
      <Row>
        <Touchable
          label={label}
          onPress={onPress}
          style={[styles.content, Boolean(action) && styles.beforeAction]}
        >
          <Row gap="md">{children}</Row>
        </Touchable>
        {action}
      </Row>
      {footer}
    </ListItem>
  );
}

const themedStyles = createThemedStyles((colors) => ({
  item: { marginHorizontal: GUTTER, borderBottomWidth: 1, borderBottomColor: colors.divider },
  beforeAction: { marginRight: spacing.xs },
  content: { flex: 1, paddingVertical: spacing.md },
}));
