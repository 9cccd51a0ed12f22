import { StyleSheet, View } from 'react-native';

import type { LoadState } from '@/hooks/queries/queryHelpers';
import { goBack } from '@/hooks/useAppNavigation';
import { ERROR_DESCRIPTIONS, type ErrorKind, getErrorKind } from '@/services/api/errors';
import {
  CloudOffIcon,
  type IconComponent,
  RefreshCwIcon,
  SearchXIcon,
  TriangleAlertIcon,
} from '@/theme/icons';
import { GUTTER, spacing } from '@/theme/metrics';

import type { Tone } from './Badge';
import { Icon } from './Icon';
import { Notice } from './Notice';
import { Spinner } from './Spinner';
import { StateMessage } from './StateMessage';
import { Touchable } from './Touchable';

type Props = {
  state: LoadState;
  /** The request goes to the catalog, so a timeout or a server error counts as its outage. */
  isCatalog?: boolean;
};

function getFailureKind({ state, isCatalog }: Props): ErrorKind {
  const kind = getErrorKind(state.error);
  return isCatalog && (kind === 'timeout' || kind === 'unexpected') ? 'catalogUnavailable' : kind;
}

function getAppearance(kind: ErrorKind): { icon: IconComponent; tone: Tone } {
  if (kind === 'offline') return { icon: CloudOffIcon, tone: 'neutral' };
  if (kind === 'notFound') return { icon: SearchXIcon, tone: 'neutral' };
  return { icon: TriangleAlertIcon, tone: 'warning' };
}

export function createRetryAction({ refetch, isFetching }: LoadState) {
  return { title: 'Retry', icon: RefreshCwIcon, busy: isFetching, onPress: () => refetch() };
}

/** Fills a screen or a list that has nothing to show because its request failed. */
export function LoadFailure(props: Props) {
  const kind = getFailureKind(props);
  return (
    <StateMessage
      {...getAppearance(kind)}
      {...ERROR_DESCRIPTIONS[kind]}
      action={
        kind === 'notFound' ? { title: 'Go back', onPress: goBack } : createRetryAction(props.state)
      }
    />
  );
}

/** The failure of one section, or of a refresh behind cached content. A tap retries. */
export function LoadFailureNotice(props: Props) {
  const { refetch, isFetching } = props.state;
  const kind = getFailureKind(props);
  const { title } = ERROR_DESCRIPTIONS[kind];
  return (
    <Touchable
      label={title}
      accessibilityHint="Tries again"
      disabled={isFetching}
      onPress={() => refetch()}
      style={styles.notice}
    >
      <Notice
        {...getAppearance(kind)}
        message={title}
        trailing={
          isFetching ? (
            <Spinner color="textSecondary" />
          ) : (
            <Icon icon={RefreshCwIcon} size="md" color="textSecondary" />
          )
        }
      />
    </Touchable>
  );
}

/** Names the part of a usable screen that is missing offline. It loads on reconnect. */
export function OfflineNotice({ message }: { message: string }) {
  return (
    <View style={styles.notice}>
      <Notice {...getAppearance('offline')} message={message} />
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: GUTTER, marginVertical: spacing.sm },
});
