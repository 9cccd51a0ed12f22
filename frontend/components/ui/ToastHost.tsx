import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { CircleAlertIcon, CircleCheckIcon } from '@/theme/icons';
import { GUTTER, radii, spacing } from '@/theme/metrics';
import { createThemedStyles, useStyles } from '@/theme/theme';

import { Icon, type IconProps } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

// Clears the tab bar, and the Save button of a modal.
const BOTTOM_OFFSET = 88;

const TOAST_CONFIG: ToastConfig = {
  success: ({ text1, isVisible }) =>
    isVisible && <ToastMessage icon={CircleCheckIcon} color="accentText" message={text1} />,
  error: ({ text1, isVisible }) =>
    isVisible && <ToastMessage icon={CircleAlertIcon} color="error" message={text1} />,
};

export function ToastHost() {
  const insets = useSafeAreaInsets();
  return (
    <Toast
      config={TOAST_CONFIG}
      swipeable={false}
      topOffset={insets.top + spacing.lg}
      bottomOffset={insets.bottom + BOTTOM_OFFSET}
    />
  );
}

function ToastMessage({ message, ...iconProps }: IconProps & { message?: string }) {
  const styles = useStyles(themedStyles);
  return (
    <Row accessible role="alert" gap="sm" style={styles.toast}>
      <Icon size="md" {...iconProps} />
      <Text variant="bodyStrong" style={styles.message}>
        {message}
      </Text>
    </Row>
  );
}

const themedStyles = createThemedStyles((colors) => ({
  toast: {
    // A toast that slides over a control during a tap would cancel the tap.
    pointerEvents: 'none',
    marginHorizontal: GUTTER,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.xl,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.raised,
    boxShadow: `0 6px 20px ${colors.shadow}`,
  },
  message: { flexShrink: 1 },
}));
