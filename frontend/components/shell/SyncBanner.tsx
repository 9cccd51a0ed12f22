import { router, useRoute } from 'expo-router';

import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useOutboxEntries } from '@/hooks/account/useOutbox';
import { isRefusal } from '@/services/offline/OutboxTable';
import { useIsOffline } from '@/stores/connectivityStore';
import { ChevronRightIcon, CloudOffIcon } from '@/theme/icons';
import { createThemedStyles, useStyles } from '@/theme/theme';
import { formatQuantity } from '@/utils/format';

/** Says when the app is offline, and links to the logs that have not reached the server. */
export function SyncBanner() {
  const styles = useStyles(themedStyles);
  const isOffline = useIsOffline();
  const unsentEntries = useOutboxEntries().filter((entry) => entry.status !== 'sending');
  const hasLink = useRoute().name !== 'unsent' && unsentEntries.length > 0;
  if (!isOffline && !hasLink) return null;

  const refusedCount = unsentEntries.filter((entry) => isRefusal(entry.status)).length;
  const color = refusedCount > 0 ? 'error' : 'warning';
  const summary =
    refusedCount > 0
      ? `${formatQuantity(refusedCount, 'log')} couldn’t be saved`
      : `${formatQuantity(unsentEntries.length, 'log')} to send`;
  return (
    <Row aria-live="polite" gap="lg" gutter style={styles.banner}>
      {isOffline && (
        <Row gap="sm">
          <Icon icon={CloudOffIcon} size="sm" />
          <Text variant="captionStrong" compact>
            Offline
          </Text>
        </Row>
      )}
      {hasLink && (
        <Touchable
          label={summary}
          onPress={() => router.navigate('/unsent')}
          style={styles.shrinking}
        >
          <Row>
            <Text variant="captionStrong" color={color} compact style={styles.shrinking}>
              {summary}
            </Text>
            <Icon icon={ChevronRightIcon} size="sm" color={color} />
          </Row>
        </Touchable>
      )}
    </Row>
  );
}

const themedStyles = createThemedStyles((colors) => ({
  banner: {
    minHeight: 30,
    justifyContent: 'center',
    backgroundColor: colors.raised,
  },
  shrinking: { flexShrink: 1 },
}));
